import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import type { IconName } from '../../components/common/Icon';
import { IconDisc } from '../../components/common/IconDisc';
import { ProgressBar } from '../../components/common/ProgressBar';
import { StatGrid } from '../../components/common/StatGrid';
import type { Tone } from '../../components/common/tones';
import { useFormatters } from '../../hooks/useFormatters';
import { i18n } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessage';
import { importStore, type ImportResult, type ImportState } from '../../stores/importStore';
import { SPACING } from '../../theme/tokens';

const RESULT_CATEGORIES = ['imported', 'duplicate', 'failed'] as const;
type ResultCounts = Record<(typeof RESULT_CATEGORIES)[number], number>;

interface StatusDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

function countResults(results: ImportResult[]): ResultCounts {
  const counts = { imported: 0, duplicate: 0, failed: 0 };
  for (const result of results) {
    if ('error' in result) counts.failed++;
    else counts[result.activity.outcome === 'duplicate' ? 'duplicate' : 'imported']++;
  }
  return counts;
}

function describeStatus(state: ImportState, counts: ResultCounts): StatusDescription {
  const { queue, finishedFileCount, pauseError, droppedFileCount } = state;
  if (pauseError) {
    const title = i18n.t('imports.progress.paused');
    return { icon: 'pause', tone: 'warning', title, detail: getErrorMessage(pauseError) };
  }
  if (queue.length > 0) {
    const title = i18n.t('imports.progress.running', {
      number: finishedFileCount + 1,
      total: finishedFileCount + queue.length,
    });
    return { icon: 'cloud-upload', tone: 'primary', title, detail: queue[0].name };
  }
  if (droppedFileCount > 0) {
    const detail = i18n.t('imports.progress.stoppedDescription', { count: droppedFileCount });
    return { icon: 'stop', tone: 'neutral', title: i18n.t('imports.progress.stopped'), detail };
  }
  const detail = i18n.t('imports.progress.fileCount', { count: finishedFileCount });
  return counts.imported + counts.duplicate > 0
    ? { icon: 'checkmark', tone: 'success', title: i18n.t('imports.progress.finished'), detail }
    : { icon: 'alert', tone: 'error', title: i18n.t('imports.progress.nothingImported'), detail };
}

export function ImportProgressCard(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const state = importStore();
  const { queue, finishedFileCount, pauseError, results } = state;
  const counts = useMemo(() => countResults(results), [results]);
  const { icon, tone, title, detail } = describeStatus(state, counts);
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
