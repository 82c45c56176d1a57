import type { RangeSummary } from '@tornante/core/analysis/rangeSummary';
import { getSeriesValue } from '@tornante/core/numeric/evenSeries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import type { ChartChannel } from './chartChannels';
import { SeriesChart, type ChartInteractionProps } from './SeriesChart';
import type { XTick } from './xTicks';

const CHART_HEIGHT = 72;

interface ChannelChartProps extends ChartInteractionProps {
  channel: ChartChannel;
  /** The range whose average the title row shows. */
  rangeSummary: RangeSummary;
  /** The position whose value the title row shows. */
  readoutX?: number;
  xTicks?: XTick[];
}

/** A chart under a title row with its average, and its value at `readoutX` or else its peak. */
export function ChannelChart({
  channel: { name, metric, series, axis, unit, formatValue, formatSummary, findPeak },
  rangeSummary,
  readoutX,
  ...chartProps
}: ChannelChartProps): ReactElement {
  const { t } = useTranslation();
  const color = useTheme().colors.metric[metric];
  const label = t(`activities.charts.channels.${name}`);
  const formatWithUnit = (value: number): string => `${formatValue(value)} ${unit}`;
  const values = series.values.filter(Number.isFinite);
  return (
    <View style={styles.chart}>
      <View style={styles.titleRow}>
        <View style={styles.heading}>
          <AppText variant="label" style={{ color }}>
            {label}
          </AppText>
          {readoutX !== undefined && (
            <AppText variant="label" style={styles.readout}>
              {formatWithUnit(getSeriesValue(series, readoutX))}
            </AppText>
          )}
        </View>
        {findPeak && readoutX === undefined && (
          <AppText variant="detail" color="textTertiary">
            {t('activities.charts.peak', { value: formatValue(findPeak(rangeSummary)) })}
          </AppText>
        )}
        <AppText variant="label" color="textSecondary">
          {t(name === 'elevation' ? 'activities.charts.gain' : 'activities.charts.average', {
            value: formatSummary(rangeSummary),
          })}
        </AppText>
      </View>
      <SeriesChart
        testID={name}
        series={series}
        color={color}
        height={CHART_HEIGHT}
        formatValue={formatValue}
        summary={t('activities.charts.summary', {
          label,
          min: formatWithUnit(Math.min(...values)),
          max: formatWithUnit(Math.max(...values)),
        })}
        {...axis}
        {...chartProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  heading: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  readout: { fontWeight: '800', fontVariant: ['tabular-nums'] },
});
