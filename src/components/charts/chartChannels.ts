import type { RangeSummary } from '@tornante/core/analysis/rangeSummary';
import { computeSpeedSeries } from '@tornante/core/analysis/speed';
import type { Stream } from '@tornante/core/imports/recording';
import { mapSeries, resampleSeries, type EvenSeries } from '@tornante/core/numeric/evenSeries';
import { computePercentile } from '@tornante/core/numeric/statistics';
import {
  convertSpeedToPace,
  toDisplayHeight,
  toDisplayPace,
  toDisplaySpeed,
} from '@tornante/core/units/conversion';
import { secondsInMinute } from 'date-fns/constants';

import { CHART_POINT_COUNT, type AxisOptions } from './chartGeometry';
import { MIN_ELEVATION_SPAN_M } from './ElevationProfile';
import type { Formatters } from '../../hooks/useFormatters';
import type { Palette } from '../../theme/palettes';

/** A stop would stretch the pace axis without limit, so slower paces are drawn at this bound. */
const MIN_SHARE_OF_MEDIAN_SPEED = 0.6;

/** One measurement of a stream, ready for `SeriesChart`. */
export interface ChartChannel {
  name: 'elevation' | 'power' | 'heartRate' | 'speed' | 'pace';
  metric: keyof Palette['metric'];
  /** In display units. */
  series: EvenSeries;
  axis: AxisOptions;
  unit: string;
  formatValue: (value: number) => string;
  /** The channel's average over a range, or for elevation its gain. */
  formatSummary: (summary: RangeSummary) => string;
}

function buildPaceChannel(speedsMps: EvenSeries, formatters: Formatters): ChartChannel {
  const minSpeedMps = computePercentile(speedsMps.values, 50) * MIN_SHARE_OF_MEDIAN_SPEED;
  const toPaceMinutes = (speedMps: number): number =>
    toDisplayPace(convertSpeedToPace(Math.max(minSpeedMps, speedMps)), formatters.units) /
    secondsInMinute;
  return {
    name: 'pace',
    metric: 'speed',
    series: mapSeries(speedsMps, toPaceMinutes),
    axis: { isInverted: true, minSpan: 1.5 },
    unit: formatters.unitLabels.pace,
    formatValue: (paceMinutes) => formatters.formatClock(paceMinutes * secondsInMinute),
    formatSummary: ({ avgSpeedMPerSec }) => formatters.formatSpeedAsPace(avgSpeedMPerSec ?? 0).text,
  };
}

/** The channels that `stream` recorded, against `xs`: its distance or its time. */
export function buildChartChannels(
  stream: Stream,
  xs: Float64Array,
  isOnFoot: boolean,
  formatters: Formatters,
): ChartChannel[] {
  const { units, unitLabels, formatNumber } = formatters;
  const resampleValues = (values: Float64Array): EvenSeries =>
    resampleSeries(xs, values, CHART_POINT_COUNT);
  const speedsMps = computeSpeedSeries(stream);
  const channels: ChartChannel[] = [];

  if (stream.altM) {
    channels.push({
      name: 'elevation',
      metric: 'elevation',
      series: mapSeries(resampleValues(stream.altM), (altM) => toDisplayHeight(altM, units)),
      axis: { minSpan: toDisplayHeight(MIN_ELEVATION_SPAN_M, units) },
      unit: unitLabels.height,
      formatValue: formatNumber,
      formatSummary: ({ elevGainM }) => formatters.formatHeight(elevGainM).text,
    });
  }
  if (stream.powerW) {
    channels.push({
      name: 'power',
      metric: 'power',
      series: resampleValues(stream.powerW),
      axis: { startsAtZero: true, minSpan: 100 },
      unit: 'W',
      formatValue: formatNumber,
      formatSummary: ({ avgPowerW }) => formatters.formatPower(avgPowerW).text,
    });
  }
  if (stream.hr) {
    channels.push({
      name: 'heartRate',
      metric: 'heartRate',
      series: resampleValues(stream.hr),
      axis: { minSpan: 40 },
      unit: 'bpm',
      formatValue: formatNumber,
      formatSummary: ({ avgHr }) => formatters.formatHeartRate(avgHr).text,
    });
  }
  if (speedsMps?.some((speedMps) => speedMps > 0)) {
    const series = resampleValues(speedsMps);
    channels.push(
      isOnFoot
        ? buildPaceChannel(series, formatters)
        : {
            name: 'speed',
            metric: 'speed',
            series: mapSeries(series, (speedMps) => toDisplaySpeed(speedMps, units)),
            axis: { startsAtZero: true, minSpan: 10 },
            unit: unitLabels.speed,
            formatValue: formatNumber,
            formatSummary: ({ avgSpeedMPerSec }) =>
              formatters.formatSpeed(avgSpeedMPerSec ?? 0).text,
          },
    );
  }
  return channels.filter((channel) => channel.series.values.some(Number.isFinite));
}
