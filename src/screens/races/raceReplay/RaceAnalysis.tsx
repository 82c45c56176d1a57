import { findDecidingStretch, type DecidingStretch } from '@tornante/core/replay/decidingStretch';
import { buildRaceTimeline, computeCheckpointGapsSec } from '@tornante/core/replay/raceTimeline';
import type { Segment } from '@tornante/core/segments/segment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CursorValue } from '../../../components/charts/ChartCursor';
import { AppText } from '../../../components/common/AppText';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { describeStretch } from './describeStretch';
import { GapChart } from './GapChart';
import type { Racer } from './racer';

export interface Comparison {
  reference: Racer;
  rival: Racer;
  lengthM: number;
  gapsSec: number[];
  stretch: DecidingStretch | null;
}

/** The result is elapsed time, so the comparison ignores any head start. */
export function compareRacers(segment: Segment, reference: Racer, rival: Racer): Comparison {
  const gapsSec = computeCheckpointGapsSec(
    buildRaceTimeline(segment, reference, [rival], 'together'),
    1,
  );
  return {
    reference,
    rival,
    lengthM: segment.lengthM,
    gapsSec,
    stretch: findDecidingStretch(segment, gapsSec),
  };
}

interface RaceAnalysisProps {
  comparison: Comparison;
  cursorM: CursorValue;
}

/** "Where it was won or lost": one sentence over the gap chart. */
export function RaceAnalysis({ comparison, cursorM }: RaceAnalysisProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const { reference, rival, lengthM, gapsSec, stretch } = comparison;
  const outcome = stretch ? (stretch.gainSec > 0 ? 'won' : 'lost') : 'tied';
  const sentence = stretch
    ? describeStretch(stretch, reference.label, formatters)
    : t('races.analysis.sameTime', { time: formatters.formatClock(reference.elapsedSec) });

  return (
    <View style={styles.analysis}>
      <View style={styles.titleRow}>
        {stretch && !stretch.isWholeSegment && <View style={styles.swatch} />}
        <AppText role="heading" variant="overline" color="textTertiary">
          {t(`races.analysis.${outcome}`)}
        </AppText>
        <AppText
          variant="detail"
          color="textSecondary"
          align="right"
          numberOfLines={1}
          style={styles.rival}
        >
          {t('races.analysis.versus', { name: rival.label })}
        </AppText>
      </View>
      <AppText variant="heading">{sentence}</AppText>
      <GapChart
        gapsSec={gapsSec}
        lengthM={lengthM}
        stretch={stretch}
        cursorM={cursorM}
        summary={t('races.analysis.chartSummary', { name: rival.label, sentence })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  analysis: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: 3, backgroundColor: colors.map.highlight },
  rival: { flex: 1 },
}));
