import { StackActions, useNavigation } from '@react-navigation/native';
import type { Activity } from '@tornante/core/history/activity';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '../../components/common/DiscardGuard';
import { useActivityStream } from '../../hooks/useActivityStream';
import type { ScreenProps } from '../../navigation/paramLists';
import { ActivityStep } from './createGauntlet/ActivityStep';
import { useGauntletForm } from './createGauntlet/gauntletForm';
import { SegmentEditor } from './createGauntlet/SegmentEditor';
import { FullMapFallback } from './FullMapFallback';

export function CreateGauntletScreen({ route }: ScreenProps<'CreateGauntlet'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId } = route.params;
  const form = useGauntletForm();
  const [activity, setActivity] = useState<Activity | null>(null);
  const [createdId, setCreatedId] = useState<string | null>(null);
  const stream = useActivityStream(activity);
  const clearActivity = (): void => setActivity(null);

  // After the render that lifts the discard guard, which would otherwise hold this back.
  useEffect(() => {
    if (createdId !== null)
      navigation.dispatch(StackActions.replace('Gauntlet', { groupId, gauntletId: createdId }));
  }, [createdId, groupId, navigation]);

  function renderStep(): ReactElement {
    if (!activity) return <ActivityStep onSelect={setActivity} />;
    if (stream.status !== 'ready')
      return (
        <FullMapFallback title={t('races.create.title')} resource={stream} onBack={clearActivity} />
      );
    return (
      <SegmentEditor
        groupId={groupId}
        activity={activity}
        stream={stream.data}
        form={form}
        onBack={clearActivity}
        onCreated={setCreatedId}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <DiscardGuard
        hasChanges={form.formState.isDirty && createdId === null}
        title={t('races.create.discardTitle')}
      />
    </>
  );
}
