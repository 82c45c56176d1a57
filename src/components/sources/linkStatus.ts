import type { SourceLink } from '@tornante/core/sources/sourceLink';
import { formatNumber } from '@tornante/core/units/numberFormat';
import { isSameDay } from 'date-fns/isSameDay';

import { i18n } from '../../i18n';
import { formatRelativeTime, formatTime } from '../../i18n/dateFormat';

export function isSyncRunning({ status, pauseReason }: SourceLink): boolean {
  return status === 'syncing' && pauseReason === null;
}

/** A rate limit must run out first, and a revoked link needs relinking. */
export function canRequestSync(link: SourceLink): boolean {
  return link.status !== 'revoked' && link.pauseReason !== 'rateLimited' && !isSyncRunning(link);
}

export function hasSyncCounts({ counts }: SourceLink): boolean {
  return counts.importedCount + counts.skippedCount + counts.failedCount > 0;
}

export function describeSyncCounts({ counts }: SourceLink): string {
  return (['importedCount', 'skippedCount', 'failedCount'] as const)
    .filter((name) => counts[name] > 0)
    .map((name) => i18n.t(`sources.inlineCounts.${name}`, { total: formatNumber(counts[name]) }))
    .join(' · ');
}

/** No pause lasts longer than a day. */
function formatResumeTime(nextSyncAt: string | null, now: Date): string {
  if (nextSyncAt === null || new Date(nextSyncAt) <= now) return i18n.t('sources.resumeTime.soon');
  const day = isSameDay(nextSyncAt, now) ? 'today' : 'tomorrow';
  return i18n.t(`sources.resumeTime.${day}`, { time: formatTime(nextSyncAt) });
}

export function describeLinkStatus(link: SourceLink, now: Date): string {
  const { status, pauseReason, lastSyncAt, nextSyncAt, displayName: name } = link;
  if (status === 'revoked') return i18n.t('sources.status.revoked');
  const delayReason = status === 'error' ? status : pauseReason;
  if (delayReason) {
    return i18n.t(`sources.status.${delayReason}`, {
      name,
      time: formatResumeTime(nextSyncAt, now),
    });
  }
  if (lastSyncAt === null) return i18n.t('sources.status.importing');
  if (status === 'syncing') return i18n.t('sources.status.syncing');
  return i18n.t('sources.status.synced', { time: formatRelativeTime(lastSyncAt, now) });
}
