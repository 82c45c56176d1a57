import type { SourceLink } from '@tornante/core/sources/sourceLink';
import type { ReactElement, ReactNode } from 'react';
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
  const isComplete = link.status === 'linked';
  const resultText = t(hasSyncCounts(link) ? 'sources.status.complete' : 'sources.status.upToDate');

  function renderAction(): ReactNode {
    if (link.status === 'revoked') return <LinkAction link={link} />;
    const label = t('sources.dismissResult', { name: link.displayName });
    return isComplete && onDismiss && <IconButton icon="close" label={label} onPress={onDismiss} />;
  }

  return (
    <Card padding="compact">
      <LinkSummary
        link={link}
        isCompact
        statusText={isComplete ? resultText : undefined}
        trailing={renderAction()}
      />
    </Card>
  );
}
