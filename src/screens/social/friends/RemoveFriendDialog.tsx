import type { Friendship } from '@tornante/core/social/friendship';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { useAction } from '../../../hooks/useAction';
import { removeFriendship } from '../../../stores/friendStore';

interface RemoveFriendDialogProps {
  /** Null hides the dialog. */
  friend: Pick<Friendship, 'friendId' | 'friendName'> | null;
  onClose: () => void;
}

export function RemoveFriendDialog({
  friend,
  onClose,
}: RemoveFriendDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const remove = useAction(async (friendId: string) => {
    await removeFriendship(friendId);
    onClose();
  });
  return (
    friend && (
      <ConfirmDialog
        isVisible
        isDestructive
        title={t('social.friends.removeTitle', { name: friend.friendName })}
        message={t('social.friends.removeMessage')}
        confirmLabel={t('social.remove')}
        isLoading={remove.isPending}
        onConfirm={() => void remove.run(friend.friendId)}
        onCancel={onClose}
      />
    )
  );
}
