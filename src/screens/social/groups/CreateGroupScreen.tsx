import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import {
  groupSettingsSchema,
  MAX_GROUP_NAME_LENGTH,
  MIN_GROUP_NAME_LENGTH,
  type GroupSettings,
} from '@tornante/core/social/group';
import { SPORTS } from '@tornante/core/users/user';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { DiscardGuard } from '../../../components/common/DiscardGuard';
import { FieldFrame } from '../../../components/common/FieldFrame';
import { FormTextField } from '../../../components/common/FormTextField';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { useAction } from '../../../hooks/useAction';
import { createGroup } from '../../../stores/groupStore';
import { useUser } from '../../../stores/sessionStore';

export function CreateGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm<GroupSettings>({
    resolver: zodResolver(groupSettingsSchema),
    defaultValues: { name: '', sport: useUser().sport, private: true },
  });
  const sport = useController({ control, name: 'sport' }).field;
  const isPrivate = useController({ control, name: 'private' }).field;
  const [groupId, setGroupId] = useState<string | null>(null);
  const create = useAction(async (settings: GroupSettings) => {
    setGroupId(await createGroup(settings));
  });

  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (groupId !== null) navigation.dispatch(StackActions.replace('Group', { groupId }));
  }, [groupId, navigation]);

  return (
    <Screen
      header={<ScreenHeader title={t('social.groups.createTitle')} />}
      bottomBar={
        <Button
          label={t('social.groups.createSubmit')}
          isLoading={create.isPending}
          onPress={() => void handleSubmit((settings) => create.run(settings))()}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('social.groups.name')}
        placeholder={t('social.groups.namePlaceholder')}
        errorMessage={t('social.groups.nameInvalid', {
          min: MIN_GROUP_NAME_LENGTH,
          max: MAX_GROUP_NAME_LENGTH,
        })}
        maxLength={MAX_GROUP_NAME_LENGTH}
        hasCounter
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FieldFrame label={t('social.groups.sport')} hint={t('social.groups.sportHint')}>
        <SegmentedControl
          label={t('social.groups.sport')}
          options={SPORTS.map((value) => ({ value, label: t(`social.sport.${value}`) }))}
          value={sport.value}
          onChange={sport.onChange}
        />
      </FieldFrame>
      <FieldFrame label={t('social.groups.access')} hint={t('social.groups.sharing')}>
        <ListGroup>
          <ListRow
            icon="lock-closed"
            title={t('social.groups.private')}
            description={t('social.groups.privateHint')}
            isSelected={isPrivate.value}
            onPress={() => isPrivate.onChange(true)}
          />
          <ListRow
            icon="earth"
            title={t('social.groups.public')}
            description={t('social.groups.publicHint')}
            isSelected={!isPrivate.value}
            onPress={() => isPrivate.onChange(false)}
          />
        </ListGroup>
      </FieldFrame>
      <DiscardGuard
        hasChanges={formState.dirtyFields.name === true && groupId === null}
        title={t('social.groups.discardTitle')}
      />
    </Screen>
  );
}
