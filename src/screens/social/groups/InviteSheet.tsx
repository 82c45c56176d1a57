import { buildGroupInviteLink } from '@tornante/core/appLinks';
import type { JoinedGroup } from '@tornante/core/social/group';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { useAction } from '../../../hooks/useAction';
import { useResource } from '../../../hooks/useResource';
import { inviteCodeStore, renewInviteCode } from '../../../stores/groupStore';
import { AccessCodePanel } from '../AccessCodePanel';

interface InviteSheetProps {
  group: JoinedGroup;
  isVisible: boolean;
  onClose: () => void;
}

export function InviteSheet({ group, isVisible, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const inviteCode = useResource(inviteCodeStore, group.groupId);
  const [isConfirming, setIsConfirming] = useState(false);
  const renew = useAction(
    async () => {
      await renewInviteCode(group.groupId);
      setIsConfirming(false);
    },
    { successMessage: t('social.invite.renewed') },
  );
  return (
    <>
      <BottomSheet
        isVisible={isVisible && !isConfirming}
        title={t('social.invite.title')}
        onClose={onClose}
      >
        <AppText color="textSecondary">
          {t('social.invite.description', { name: group.name })}
        </AppText>
        <AccessCodePanel
          code={inviteCode}
          onRetry={inviteCode.refresh}
          buildInvitation={(code) =>
            t('social.invite.message', { name: group.name, code, link: buildGroupInviteLink(code) })
          }
        />
        {group.role === 'owner' && (
          <Button
            size="small"
            variant="text"
            icon="refresh"
            label={t('social.invite.renew')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </BottomSheet>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('social.invite.renewTitle')}
        message={t('social.invite.renewMessage')}
        confirmLabel={t('social.invite.renewConfirm')}
        isLoading={renew.isPending}
        onConfirm={() => void renew.run()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
