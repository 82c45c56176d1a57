import { useNavigation } from '@react-navigation/native';
import {
  accessCodeSchema,
  findLinkKind,
  normalizeAccessCode,
  type AccessCodeKind,
} from '@tornante/core/social/accessCode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptDialog } from '../../components/common/PromptDialog';

interface AccessCodeDialogProps {
  isVisible: boolean;
  title: string;
  /** How a bare code is read. A pasted link names its own kind. */
  codeKind: AccessCodeKind;
  onClose: () => void;
}

/** Asks for a code or link, and opens its invitation. */
export function AccessCodeDialog({
  isVisible,
  title,
  codeKind,
  onClose,
}: AccessCodeDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openInvitation(text: string): void {
    const code = normalizeAccessCode(text);
    const kind = findLinkKind(text) ?? codeKind;
    onClose();
    if (kind === 'friend') navigation.navigate('AddFriend', { friendCode: code });
    else navigation.navigate('JoinGroup', { inviteCode: code });
  }

  return (
    <PromptDialog
      isVisible={isVisible}
      title={title}
      label={t('social.code.inputLabel')}
      placeholder={t('social.code.placeholder')}
      autoCapitalize="characters"
      autoCorrect={false}
      confirmLabel={t('common.continue')}
      validate={(text) =>
        accessCodeSchema.safeParse(text).success ? undefined : t('social.code.malformed')
      }
      onSubmit={openInvitation}
      onCancel={onClose}
    />
  );
}
