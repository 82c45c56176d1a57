import type { RangeSummary } from '@tornante/core/analysis/rangeSummary';
import { computeSpeedSeries } from '@tornante/core/analysis/speed';
import type { IndexRange } from '@tornante/core/imports/cropStream';
import type { Stream } from '@tornante/core/imports/recording';
import { mapSeries, resampleSeries, type EvenSeries } from '@tornante/core/numeric/evenSeries';
import { computePercentile, findMaximum } from '@tornante/core/numeric/statistics';
import {
  convertSpeedToPace,
  toDisplayHeight,
  toDisplayPace,
  toDisplaySpeed,
} from '@tornante/core/units/conversion';
import { secondsInMinute } from 'date-fns/constants';

import type { Formatters } from '../../hooks/useFormatters';
import type { Palette } from '../../theme/palettes';
import { formatCadence, toDisplayCadence } from '../activities/cadence';
import { CHART_POINT_COUNT, type AxisOptions } from './chartGeometry';
import { MIN_ELEVATION_SPAN_M } from './ElevationProfile';

/** A stop would stretch the pace axis without limit, so slower paces are drawn at this bound. */
const MIN_SHARE_OF_MEDIAN_SPEED = 0.6;
const MAX_BAROMETER_DRIFT_M = 20;

/** One measurement of a stream, ready for `SeriesChart`. */
export interface ChartChannel {
  name: 'elevation' | 'power' | 'heartRate' | 'speed' | 'pace' | 'cadence';
  metric: keyof Palette['metric'];
  /** In display units. */
  series: EvenSeries;
  axis: AxisOptions;
  unit: string;
  formatValue: (value: number) => string;
  /** The channel's average over a range, or for elevation its gain. */
  formatSummary: (summary: RangeSummary) => string;
  /** The highest sample of a range, in display units. The drawn line averages such peaks away. */
  findPeak?: (range: IndexRange) => number;
}

function findRangeMaximum(values: Float64Array, { startIdx, endIdx }: IndexRange): number {
  return findMaximum(values.subarray(startIdx, endIdx + 1));
}

/** A device on a trainer records no position, and a nearly constant altitude. */
function isBarometerDrift({ lat, altM }: Stream): boolean {
  if (lat || !altM) return false;
  const firstAltM = altM.find(Number.isFinite) ?? 0;
  return !altM.some((value) => Math.abs(value - firstAltM) > MAX_BAROMETER_DRIFT_M);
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
  const { powerW, hr } = stream;
  const speedsMps = computeSpeedSeries(stream);
  const channels: ChartChannel[] = [];

  if (stream.altM && !isBarometerDrift(stream)) {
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
  if (powerW) {
    channels.push({
      name: 'power',
      metric: 'power',
      series: resampleValues(powerW),
      axis: { startsAtZero: true, minSpan: 100 },
      unit: 'W',
      formatValue: formatNumber,
      formatSummary: ({ avgPowerW }) => formatters.formatPower(avgPowerW).text,
      findPeak: (range) => findRangeMaximum(powerW, range),
    });
  }
  if (hr) {
    channels.push({
      name: 'heartRate',
      metric: 'heartRate',
      series: resampleValues(hr),
      axis: { minSpan: 40 },
      unit: 'bpm',
      formatValue: formatNumber,
      formatSummary: ({ avgHr }) => formatters.formatHeartRate(avgHr).text,
      findPeak: (range) => findRangeMaximum(hr, range),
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
            findPeak: (range) => toDisplaySpeed(findRangeMaximum(speedsMps, range), units),
          },
    );
  }
  if (stream.cadence) {
    // Coasting is a gap in the line, since the average leaves it out too.
    const series = resampleValues(stream.cadence.map((cadence) => cadence || NaN));
    channels.push({
      name: 'cadence',
      metric: 'cadence',
      series: mapSeries(series, (cadence) => toDisplayCadence(cadence, isOnFoot)),
      axis: { minSpan: 40 },
      unit: formatCadence(null, isOnFoot).unit,
      formatValue: formatNumber,
      formatSummary: ({ avgCadence }) => formatCadence(avgCadence, isOnFoot).text,
    });
  }
  return channels.filter((channel) => channel.series.values.some(Number.isFinite));
}
