import { useNavigation } from '@react-navigation/native';
import { MAX_ACTIVITY_NAME_LENGTH, type Activity } from '@tornante/core/history/activity';
import {
  MIN_CROP_DURATION_SEC,
  type ActivityChanges,
} from '@tornante/core/history/activityCallables';
import { isFootSport, SPORTS } from '@tornante/core/users/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getActivityTitle } from '../../../components/activities/activityTitle';
import { SPORT_ICONS } from '../../../components/activities/sportIcons';
import { ActionSheet, type SheetAction } from '../../../components/common/ActionSheet';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { IconButton } from '../../../components/common/IconButton';
import { PromptDialog } from '../../../components/common/PromptDialog';
import { useAction } from '../../../hooks/useAction';
import { getWordingContext } from '../../../i18n/sportWording';
import { deleteActivity, updateActivity } from '../../../stores/activityStore';

type Overlay = 'menu' | 'rename' | 'sport' | 'delete';

/** The header button that opens every edit of an activity. */
export function ActivityMenu({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const update = useAction((changes: ActivityChanges) => updateActivity(activity.id, changes), {
    successMessage: t('activities.menu.saved'),
  });
  const deletion = useAction(() => deleteActivity(activity), {
    successMessage: t('activities.menu.deleted'),
  });
  const { sport, isPrivate, edits } = activity;
  const context = getWordingContext(sport);
  const title = getActivityTitle(activity);
  const closeOverlay = (): void => setOverlay(null);

  async function renameActivity(name: string): Promise<void> {
    if (await update.run({ name })) closeOverlay();
  }

  async function confirmDeletion(): Promise<void> {
    const isDeleted = await deletion.run();
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  const canCrop =
    edits.crop !== null ||
    (!activity.recording.isManual && activity.elapsedSec > MIN_CROP_DURATION_SEC);
  const hasPower = activity.npW !== null || (edits.isPowerIgnored && !isFootSport(sport));
  const actions: (SheetAction | false)[] = [
    { icon: 'pencil', label: t('activities.menu.rename'), onPress: () => setOverlay('rename') },
    {
      icon: 'swap-horizontal',
      label: t('activities.menu.changeSport'),
      onPress: () => setOverlay('sport'),
    },
    canCrop && {
      icon: 'crop',
      label: t('activities.menu.crop'),
      description: t('activities.menu.cropDescription'),
      onPress: () => navigation.navigate('CropActivity', { activityId: activity.id }),
    },
    hasPower && {
      icon: edits.isPowerIgnored ? 'flash' : 'flash-off',
      label: t(edits.isPowerIgnored ? 'activities.menu.usePower' : 'activities.menu.ignorePower'),
      description: edits.isPowerIgnored ? undefined : t('activities.menu.ignorePowerDescription'),
      onPress: () => void update.run({ isPowerIgnored: !edits.isPowerIgnored }),
    },
    {
      icon: isPrivate ? 'lock-open' : 'lock-closed',
      label: t(isPrivate ? 'activities.menu.makeVisible' : 'activities.menu.makePrivate'),
      description: isPrivate ? undefined : t('activities.menu.makePrivateDescription'),
      onPress: () => void update.run({ isPrivate: !isPrivate }),
    },
    {
      icon: 'trash',
      label: t('activities.menu.delete', { context }),
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('activities.menu.open')}
        isLoading={update.isPending}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        isVisible={overlay === 'menu'}
        title={title}
        actions={actions.filter((action) => action !== false)}
        onClose={closeOverlay}
      />
      <ActionSheet
        isVisible={overlay === 'sport'}
        title={t('activities.menu.changeSport')}
        actions={SPORTS.map((option) => ({
          icon: SPORT_ICONS[option],
          label: t(`common.sport.${option}`),
          isSelected: option === sport,
          onPress: () => {
            if (option !== sport) void update.run({ sport: option });
          },
        }))}
        onClose={closeOverlay}
      />
      <PromptDialog
        isVisible={overlay === 'rename'}
        title={t('activities.menu.rename')}
        label={t('activities.menu.name')}
        initialValue={title}
        maxLength={MAX_ACTIVITY_NAME_LENGTH}
        isLoading={update.isPending}
        onSubmit={(name) => void renameActivity(name)}
        onCancel={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'delete'}
        title={t('activities.menu.deleteTitle', { context })}
        message={t('activities.menu.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => void confirmDeletion()}
        onCancel={closeOverlay}
      />
    </>
  );
}
