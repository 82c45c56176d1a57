import { useNavigation } from '@react-navigation/native';
import { decodePolyline } from '@tornante/core/geometry/polyline';
import type { Activity } from '@tornante/core/history/activity';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityFallback } from '../../components/activities/ActivityFallback';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { MedalCard } from '../../components/medals/MedalCard';
import { useResource } from '../../hooks/useResource';
import { getWordingContext } from '../../i18n/sportWording';
import type { ScreenProps } from '../../navigation/paramLists';
import { activityStore } from '../../stores/activityStore';
import { medalStore } from '../../stores/historyStore';
import { SPACING } from '../../theme/tokens';
import { ActivityHeading } from './detail/ActivityHeading';
import { ActivityMenu } from './detail/ActivityMenu';
import { AnalysisSections } from './detail/AnalysisSections';
import { ScoreCard } from './detail/ScoreCard';
import { SummaryCard } from './detail/SummaryCard';
import { TrainingLoadCard } from './detail/TrainingLoadCard';
import { UnrankedNotice } from './detail/UnrankedNotice';

export function ActivityDetailScreen({ route }: ScreenProps<'ActivityDetail'>): ReactElement {
  const { t } = useTranslation();
  const activity = useResource(activityStore, route.params.activityId);
  if (activity.status !== 'ready') {
    return <ActivityFallback title={t('activities.detail.title')} resource={activity} />;
  }
  return <ActivityDetail key={activity.data.id} activity={activity.data} />;
}

function ActivityDetail({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const medals = useResource(medalStore);
  const coordinates = useMemo(() => decodePolyline(activity.polyline), [activity.polyline]);
  const activityId = activity.id;
  const canReplay = !activity.recording.isManual;

  const actions = (
    <View style={styles.actions}>
      <Button
        label={t(canReplay ? 'activities.detail.share' : 'activities.detail.shareAsStory')}
        accessibilityLabel={t('activities.detail.shareAsStory')}
        icon="share-outline"
        variant="secondary"
        onPress={() => navigation.navigate('StoryPreview', { activityId })}
        style={styles.action}
      />
      {canReplay && (
        <Button
          label={t('activities.detail.replay', { context: getWordingContext(activity.sport) })}
          icon="play"
          onPress={() => navigation.navigate('Replay', { activityId })}
          style={styles.action}
        />
      )}
    </View>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`common.sport.${activity.sport}`)}
          trailing={<ActivityMenu activity={activity} />}
        />
      }
      bottomBar={actions}
    >
      <ActivityHeading activity={activity} coordinates={coordinates} />
      <SummaryCard activity={activity} />
      {activity.unrankedReason && <UnrankedNotice reason={activity.unrankedReason} />}
      <ScoreCard activity={activity} />
      <TrainingLoadCard activity={activity} />
      {medals.status === 'ready' && (
        <MedalCard medals={medals.data.filter((medal) => medal.activityId === activityId)} />
      )}
      <AnalysisSections activity={activity} coordinates={coordinates} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
