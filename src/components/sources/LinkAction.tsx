import type { SourceLink } from '@tornante/core/sources/sourceLink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../stores/networkStore';
import { syncSource } from '../../stores/sourceStore';
import { Button, type ButtonProps } from '../common/Button';
import { LinkButton } from './LinkButton';
import { canRequestSync } from './linkStatus';

interface LinkActionProps extends Pick<ButtonProps, 'style'> {
  link: SourceLink;
}

/** Relink for a revoked link, and otherwise Sync. */
export function LinkAction({ link, style }: LinkActionProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const sync = useAction(() => syncSource(link.provider));
  const name = link.displayName;

  if (link.status === 'revoked') {
    return (
      <LinkButton
        source={link}
        size="small"
        label={t('sources.relink')}
        accessibilityLabel={t('sources.relinkSource', { name })}
        style={style}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      size="small"
      icon="sync"
      label={t('sources.sync')}
      accessibilityLabel={t('sources.syncSource', { name })}
      onPress={sync.run}
      isLoading={sync.isPending}
      isDisabled={isOffline || !canRequestSync(link)}
      style={style}
    />
  );
}
