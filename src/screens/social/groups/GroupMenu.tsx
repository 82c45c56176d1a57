import { useNavigation } from '@react-navigation/native';
import type { JoinedGroup } from '@tornante/core/social/group';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../../components/common/ActionSheet';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { IconButton } from '../../../components/common/IconButton';
import { showToast } from '../../../hooks/toasts';
import { useAction } from '../../../hooks/useAction';
import { deleteGroup, leaveGroup } from '../../../stores/groupStore';

type ExitKind = 'leave' | 'delete';

const EXIT_ACTIONS = { leave: leaveGroup, delete: deleteGroup };

/** Leaving the group and, for its owner, deleting it. */
export function GroupMenu({ group }: { group: JoinedGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = group.role === 'owner';
  const [isOpen, setIsOpen] = useState(false);
  const [exitKind, setExitKind] = useState<ExitKind | null>(null);
  const exit = useAction(async (kind: ExitKind) => {
    await EXIT_ACTIONS[kind](group.groupId);
    showToast('success', t(`social.group.${kind}.done`, { name: group.name }));
    if (navigation.isFocused()) navigation.goBack();
  });

  const actions: SheetAction[] = [
    {
      label: t('social.group.leave.label'),
      icon: 'exit-outline',
      onPress: () => setExitKind('leave'),
    },
  ];
  if (isOwner) {
    actions.push({
      label: t('social.group.delete.label'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setExitKind('delete'),
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('social.group.menu')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={group.name}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
      {exitKind && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t(`social.group.${exitKind}.title`, { name: group.name })}
          message={t(
            exitKind === 'leave' && isOwner
              ? 'social.group.leave.ownerMessage'
              : `social.group.${exitKind}.message`,
          )}
          confirmLabel={t(`social.group.${exitKind}.confirm`)}
          isLoading={exit.isPending}
          onConfirm={() => void exit.run(exitKind)}
          onCancel={() => setExitKind(null)}
        />
      )}
    </>
  );
}
