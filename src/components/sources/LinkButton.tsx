import type { ConfiguredSource } from '@tornante/core/sources/sourceCallables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../stores/networkStore';
import { linkSource } from '../../stores/sourceStore';
import { Button, type ButtonProps } from '../common/Button';

interface LinkButtonProps extends Omit<ButtonProps, 'onPress'> {
  source: ConfiguredSource;
  onLinked?: () => void;
}

/** Opens the source's consent page, to link or relink it. */
export function LinkButton({ source, onLinked, ...buttonProps }: LinkButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const link = useAction(async () => {
    if (!(await linkSource(source.provider))) return;
    showToast('success', t('sources.linked', { name: source.displayName }));
    onLinked?.();
  });
  return (
    <Button onPress={link.run} isLoading={link.isPending} isDisabled={isOffline} {...buttonProps} />
  );
}
