import type { SourceLink } from '@tornante/core/sources/sourceLink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { LinkAction } from './LinkAction';
import { hasSyncCounts } from './linkStatus';
import { LinkSummary } from './LinkSummary';

interface SyncCardProps {
  link: SourceLink;
  /** Offered once the sync is complete. */
  onDismiss?: () => void;
}

/** The progress or the result of one source's sync. */
export function SyncCard({ link, onDismiss }: SyncCardProps): ReactElement {
  const { t } = useTranslation();
  if (link.status !== 'linked') {
    return (
      <Card padding="compact">
        <LinkSummary link={link} />
        {link.status !== 'syncing' && <LinkAction link={link} />}
      </Card>
    );
  }
  const dismissLabel = t('sources.dismissResult', { name: link.displayName });
  return (
    <Card padding="compact">
      <LinkSummary
        link={link}
        statusText={t(hasSyncCounts(link) ? 'sources.status.complete' : 'sources.status.upToDate')}
        trailing={onDismiss && <IconButton icon="close" label={dismissLabel} onPress={onDismiss} />}
      />
    </Card>
  );
}
