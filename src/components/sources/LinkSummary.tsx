import type { SourceLink } from '@tornante/core/sources/sourceLink';
import { formatNumber } from '@tornante/core/units/numberFormat';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/IconDisc';
import { StatGrid } from '../common/StatGrid';
import { describeLinkStatus, describeSyncCounts, hasSyncCounts, isSyncRunning } from './linkStatus';

const DISC_SIZE = 36;

function StatusDisc({ link }: { link: SourceLink }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  if (isSyncRunning(link))
    return <ActivityIndicator color={colors.primary} style={styles.spinner} />;
  if (link.status === 'linked')
    return <IconDisc icon="checkmark" tone="success" size={DISC_SIZE} />;
  if (link.status === 'syncing') return <IconDisc icon="pause" tone="warning" size={DISC_SIZE} />;
  return <IconDisc icon="alert" tone="error" size={DISC_SIZE} />;
}

function SyncCounts({ link: { counts, displayName } }: { link: SourceLink }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const hints = [
    counts.skippedCount > 0 && t('sources.skippedHint'),
    counts.failedCount > 0 && t('sources.failedHint', { name: displayName }),
  ].filter(Boolean);
  return (
    <View style={styles.counts}>
      <StatGrid
        stats={[
          { label: t('sources.counts.imported'), value: formatNumber(counts.importedCount) },
          { label: t('sources.counts.skipped'), value: formatNumber(counts.skippedCount) },
          {
            label: t('sources.counts.failed'),
            value: formatNumber(counts.failedCount),
            color: counts.failedCount > 0 ? colors.error : undefined,
          },
        ]}
      />
      {hints.length > 0 && (
        <AppText variant="caption" color="textSecondary" align="center">
          {hints.join('\n')}
        </AppText>
      )}
    </View>
  );
}

interface LinkSummaryProps {
  link: SourceLink;
  /** Replaces the description of the link's status. */
  statusText?: string;
  trailing?: ReactNode;
  /** Shows the counts as one line of text. */
  isCompact?: boolean;
}

/** A linked source's name and status, with the counts of its running or last sync. */
export function LinkSummary({
  link,
  statusText,
  trailing,
  isCompact = false,
}: LinkSummaryProps): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const isCountVisible = hasSyncCounts(link) && link.status !== 'revoked';
  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <StatusDisc link={link} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{link.displayName}</AppText>
          <AppText variant="detail" color="textSecondary" aria-live="polite">
            {statusText ?? describeLinkStatus(link, now)}
          </AppText>
          {isCountVisible && isCompact && (
            <AppText variant="label">{describeSyncCounts(link)}</AppText>
          )}
        </View>
        {trailing}
      </View>
      {isCountVisible && !isCompact && <SyncCounts link={link} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  summary: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  spinner: { width: DISC_SIZE, height: DISC_SIZE },
  counts: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
}));
