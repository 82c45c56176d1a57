import { accessCodeSchema, normalizeAccessCode } from '@tornante/core/social/accessCode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptDialog } from '../../components/common/PromptDialog';

interface AccessCodeDialogProps {
  isVisible: boolean;
  title: string;
  /** Receives a well-formed code, after `onClose`. */
  onSubmit: (code: string) => void;
  onClose: () => void;
}

export function AccessCodeDialog({
  isVisible,
  title,
  onSubmit,
  onClose,
}: AccessCodeDialogProps): ReactElement {
  const { t } = useTranslation();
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
      onSubmit={(text) => {
        onClose();
        onSubmit(normalizeAccessCode(text));
      }}
      onCancel={onClose}
    />
  );
}
