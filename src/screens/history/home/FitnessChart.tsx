import { roundFitnessDay, type FitnessDay } from '@tornante/core/history/fitness';
import type { LocalDate } from '@tornante/core/time/localDate';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPointX, IndexedChartFrame } from '../../../components/charts/IndexedChartFrame';
import { TwoLinePlot } from '../../../components/charts/TwoLinePlot';
import { useFormatters } from '../../../hooks/useFormatters';
import { getTint } from '../../../theme/colorUtils';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/useTheme';
import { FormBars } from './FormBars';

const PLOT_HEIGHT = 132;
const FLAT_PLOT_HEIGHT = 72;
const MIN_LOAD_SPAN = 20;
const X_LABEL_INDEXES = [0, 30, 60];

interface FitnessChartProps {
  days: FitnessDay[];
  /** Days with load up to this date are shaded. */
  provisionalEndDate: LocalDate | null;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Fitness and fatigue as lines, over form as bars on the same dates. */
export function FitnessChart({
  days,
  provisionalEndDate,
  selectedIndex,
  onSelect,
}: FitnessChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatDay, formatNumber, formatSignedNumber } = useFormatters();
  const lines = useMemo(
    () => ({
      primary: { values: days.map((day) => day.ctl), color: colors.metric.fitness },
      secondary: { values: days.map((day) => day.atl), color: colors.metric.fatigue },
    }),
    [days, colors],
  );

  const lastIndex = days.length - 1;
  const selectedDay = roundFitnessDay(days[selectedIndex]);
  const isFlat = days.every((day) => Math.round(day.atl) === 0 && Math.round(day.ctl) === 0);
  const provisionalIndexes = days.flatMap(({ date, ctl }, index) =>
    provisionalEndDate !== null && ctl > 0 && date <= provisionalEndDate ? [index] : [],
  );
  const summary = isFlat
    ? t('history.fitness.flatSummary')
    : t('history.fitness.chartSummary', {
        startCtl: formatNumber(days[0].ctl),
        ctl: formatNumber(days[lastIndex].ctl),
      });

  return (
    <IndexedChartFrame
      pointCount={days.length}
      selectedIndex={selectedIndex}
      onSelect={onSelect}
      xLabels={[
        ...X_LABEL_INDEXES.map((index) => ({
          index,
          text: format(parseISO(days[index].date), 'd MMM'),
        })),
        { index: lastIndex, text: t('components.today') },
      ]}
      label={summary}
      valueText={t('history.fitness.dayValue', {
        day: formatDay(selectedDay.date),
        ctl: formatNumber(selectedDay.ctl),
        atl: formatNumber(selectedDay.atl),
        tsb: formatSignedNumber(selectedDay.tsb),
      })}
    >
      {(width) => (
        <>
          {provisionalIndexes.length > 0 && (
            <View
              style={[
                styles.provisional,
                {
                  left: getPointX(provisionalIndexes[0], days.length, width),
                  width: getPointX(provisionalIndexes.length - 1, days.length, width),
                },
              ]}
            />
          )}
          <TwoLinePlot
            lines={lines}
            selectedIndex={selectedIndex}
            minSpan={MIN_LOAD_SPAN}
            width={width}
            height={isFlat ? FLAT_PLOT_HEIGHT : PLOT_HEIGHT}
          />
          {!isFlat && <FormBars days={days} width={width} />}
        </>
      )}
    </IndexedChartFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  provisional: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: getTint(colors.text, 0.05),
  },
}));
