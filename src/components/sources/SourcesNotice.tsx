import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../common/Notice';

/** Takes the place of the list of sources if it failed to load (with `onRetry`) or is empty. */
export function SourcesNotice({ onRetry }: { onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();
  if (!onRetry) return <Notice message={t('sources.noneConfigured')} />;
  return (
    <Notice
      icon="cloud-offline"
      message={t('sources.loadFailed')}
      action={{ label: t('sources.reload'), onPress: onRetry }}
    />
  );
}
