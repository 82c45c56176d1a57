import { FTP_TEST_DURATION_SEC, type PowerCurvePoint } from '@tornante/core/history/bests';
import { formatEffortDuration } from '@tornante/core/units/numberFormat';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IndexedChartFrame } from '../../../components/charts/IndexedChartFrame';
import { TwoLinePlot } from '../../../components/charts/TwoLinePlot';
import { Card } from '../../../components/common/Card';
import type { Stat } from '../../../components/common/StatBlock';
import { StatGrid } from '../../../components/common/StatGrid';
import { Tag } from '../../../components/common/Tag';
import { useTheme } from '../../../theme/useTheme';
import { formatPowerIn, type PowerUnit } from './powerUnit';

const PLOT_HEIGHT = 168;
const LABELED_DURATIONS_SEC = [5, 60, 300, 1200, 7200];
const MIN_SPANS: Record<PowerUnit, number> = { watts: 100, wattsPerKg: 3 };

interface PowerCurveCardProps {
  /** At least two points, and no fewer than `recentCurve`. */
  allTimeCurve: PowerCurvePoint[];
  recentCurve: PowerCurvePoint[];
  unit: PowerUnit;
}

export function PowerCurveCard({
  allTimeCurve,
  recentCurve,
  unit,
}: PowerCurveCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedSec, setSelectedSec] = useState(FTP_TEST_DURATION_SEC);
  const hasRecentCurve = recentCurve.length > 0;
  const primaryCurve = hasRecentCurve ? recentCurve : allTimeCurve;
  const lines = useMemo(
    () => ({
      primary: { values: primaryCurve.map((point) => point[unit]), color: colors.metric.power },
      secondary: { values: allTimeCurve.map((point) => point[unit]), color: colors.textSecondary },
    }),
    [allTimeCurve, primaryCurve, unit, colors],
  );

  const selectedIndex = allTimeCurve.filter((point) => point.durationSec <= selectedSec).length - 1;
  const duration = formatEffortDuration(allTimeCurve[selectedIndex].durationSec);
  const allTime = formatPowerIn(unit, allTimeCurve[selectedIndex]);
  const recent = formatPowerIn(unit, recentCurve.at(selectedIndex));
  const allTimeStat: Stat = { label: t('history.powerBests.allTime'), ...allTime };
  const recentStat: Stat = {
    label: t('history.powerBests.recent'),
    ...(selectedIndex < recentCurve.length
      ? { ...recent, color: colors.metric.power }
      : { value: recent.value, color: colors.textTertiary }),
  };
  const xLabels = allTimeCurve.flatMap(({ durationSec }, index) =>
    LABELED_DURATIONS_SEC.includes(durationSec)
      ? [{ index, text: formatEffortDuration(durationSec) }]
      : [],
  );

  return (
    <Card
      title={t('history.powerBests.curveTitle')}
      trailing={<Tag icon="stopwatch-outline" tone="neutral" label={duration} />}
    >
      <StatGrid
        columnCount={2}
        size="large"
        stats={hasRecentCurve ? [allTimeStat, recentStat] : [allTimeStat]}
      />
      <IndexedChartFrame
        pointCount={allTimeCurve.length}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedSec(allTimeCurve[index].durationSec)}
        xLabels={xLabels}
        label={t('history.powerBests.curveTitle')}
        valueText={t('history.powerBests.pointValue', {
          duration,
          allTime: allTime.text,
          recent: recent.text,
        })}
      >
        {(width) => (
          <TwoLinePlot
            lines={lines}
            selectedIndex={selectedIndex}
            minSpan={MIN_SPANS[unit]}
            width={width}
            height={PLOT_HEIGHT}
          />
        )}
      </IndexedChartFrame>
    </Card>
  );
}
