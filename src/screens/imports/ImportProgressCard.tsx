import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconDisc } from '../../components/common/IconDisc';
import { ProgressBar } from '../../components/common/ProgressBar';
import { StatGrid } from '../../components/common/StatGrid';
import { describeImport } from '../../components/imports/describeImport';
import { useFormatters } from '../../hooks/useFormatters';
import { importStore, type ImportResult } from '../../stores/importStore';
import { SPACING } from '../../theme/tokens';

const RESULT_CATEGORIES = ['imported', 'duplicate', 'failed'] as const;
type ResultCounts = Record<(typeof RESULT_CATEGORIES)[number], number>;

function countResults(results: ImportResult[]): ResultCounts {
  const counts = { imported: 0, duplicate: 0, failed: 0 };
  for (const result of results) {
    if ('error' in result) counts.failed++;
    else counts[result.activity.outcome === 'created' ? 'imported' : 'duplicate']++;
  }
  return counts;
}

export function ImportProgressCard(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const state = importStore();
  const { queue, finishedFileCount, pauseError, results } = state;
  const counts = useMemo(() => countResults(results), [results]);
  const { icon, tone, title, detail } = describeImport(state);
  const totalFileCount = finishedFileCount + queue.length;
  return (
    <Card>
      <View style={styles.status}>
        <IconDisc icon={icon} tone={tone} size={48} />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" aria-live={queue.length > 0 ? 'off' : 'polite'}>
            {title}
          </AppText>
          <AppText
            variant="detail"
            color="textSecondary"
            numberOfLines={pauseError ? undefined : 1}
          >
            {detail}
          </AppText>
        </View>
      </View>
      {queue.length > 0 && (
        <View style={styles.progress}>
          {/* The current file counts as half done, so that the bar of a single file moves. */}
          <ProgressBar
            progress={(finishedFileCount + 0.5) / totalFileCount}
            label={t('imports.progress.label')}
          />
          <AppText variant="detail" color="textSecondary">
            {pauseError
              ? t('imports.progress.remaining', { count: queue.length, fileName: queue[0].name })
              : t('imports.progress.keepOpen')}
          </AppText>
        </View>
      )}
      {totalFileCount > 1 && (
        <StatGrid
          stats={RESULT_CATEGORIES.map((category) => ({
            label: t(`imports.counts.${category}`),
            value: formatNumber(counts[category]),
          }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
  progress: { gap: SPACING.sm },
});
