import { addSeconds } from 'date-fns/addSeconds';

import { cropStream, findCropIndexes } from '../imports/cropStream';
import { NO_DEVICE_TOTALS, type Recording, type Stream } from '../imports/recording';
import { findMaximum, roundToDecimals, sumValues } from '../numeric/statistics';
import { isFootSport, type Sport, type Thresholds } from '../users/user';
import {
  NO_ANALYSIS_EDITS,
  type ActivityAnalysis,
  type AnalysisEdits,
  type UnrankedReason,
} from './activityAnalysis';
import { detectClimbs } from './climbs';
import { computeNormalizedPower, computePowerCurve, resamplePower } from './power';
import { createRangeSummarizer } from './rangeSummary';
import { computePowerDurationsSec, computeSampleDurationsSec } from './sampleDurations';
import { computeSpeedSeries } from './speed';
import { hasImplausibleSpeed } from './speedClassification';
import { selectTotals } from './totals';
import { buildTrackPolyline } from './trackPolyline';
import { computePowerTss, estimateHrTss } from './trainingStress';
import { computeHrZoneSec, computePaceZoneSec, computePowerZoneSec } from './zones';

type PowerAnalysis = Pick<ActivityAnalysis, 'npW' | 'workKj' | 'powerCurveW' | 'powerZoneSec'>;
type StressAnalysis = Pick<ActivityAnalysis, 'intensityFactor' | 'tss' | 'tssSource'>;

function roundOptional(value: number | null, decimalCount: number): number | null {
  return value === null ? null : roundToDecimals(value, decimalCount);
}

/** The samples behind an activity's numbers: cropped, and without power that does not count. */
export function getAnalyzedStream(recording: Recording, edits: AnalysisEdits): Stream {
  const stream = cropStream(recording.stream, edits.crop);
  const isPowerExcluded =
    isFootSport(edits.sport ?? recording.sport) ||
    recording.isPowerEstimated ||
    edits.isPowerIgnored;
  const hasPower = !isPowerExcluded && stream.powerW?.some((watts) => watts > 0);
  return hasPower ? stream : { ...stream, powerW: null };
}

function analyzePower(
  { tSec, powerW }: Stream,
  powerDurationsSec: Float64Array,
  thresholds: Thresholds,
): PowerAnalysis {
  if (!powerW) return { npW: null, workKj: null, powerCurveW: null, powerZoneSec: null };
  const seriesW = resamplePower(powerW, powerDurationsSec);
  return {
    npW: roundOptional(computeNormalizedPower(seriesW), 1),
    workKj: Math.round(sumValues(seriesW) / 1000),
    powerCurveW: computePowerCurve(tSec, powerW),
    powerZoneSec: computePowerZoneSec(powerW, powerDurationsSec, thresholds),
  };
}

function analyzeStress(
  movingSec: number,
  npW: number | null,
  hrZoneSec: number[] | null,
  { ftpW }: Thresholds,
): StressAnalysis {
  if (npW !== null && ftpW !== null) {
    return {
      intensityFactor: roundToDecimals(npW / ftpW, 3),
      tss: roundToDecimals(computePowerTss(movingSec, npW, ftpW), 1),
      tssSource: 'power',
    };
  }
  if (hrZoneSec === null) return { intensityFactor: null, tss: null, tssSource: null };
  const tss = roundToDecimals(estimateHrTss(hrZoneSec), 1);
  return { intensityFactor: null, tss, tssSource: 'heartRate' };
}

function getUnrankedReason(
  recording: Recording,
  stream: Stream,
  sport: Sport,
  durationsSec: Float64Array,
): UnrankedReason | null {
  if (recording.isManual) return 'manual';
  if (recording.isVirtual) return 'virtual';
  if (recording.isEBike) return 'eBike';
  return hasImplausibleSpeed(stream, sport, durationsSec) ? 'implausibleSpeed' : null;
}

export function analyzeRecording(
  recording: Recording,
  thresholds: Thresholds,
  edits: AnalysisEdits = NO_ANALYSIS_EDITS,
): ActivityAnalysis {
  const sport = edits.sport ?? recording.sport;
  const stream = getAnalyzedStream(recording, edits);
  const { startIdx: cropStartIdx } = findCropIndexes(recording.stream, edits.crop);
  const isCropped = stream.tSec.length < recording.stream.tSec.length;

  const durationsSec = computeSampleDurationsSec(stream);
  const powerDurationsSec = computePowerDurationsSec(stream.tSec, durationsSec);
  const summarizeRange = createRangeSummarizer(stream, durationsSec, powerDurationsSec);
  const summary = summarizeRange(0, stream.tSec.length - 1);
  const totals = selectTotals(
    isCropped ? NO_DEVICE_TOTALS : recording.deviceTotals,
    summary,
    stream,
  );
  const movingSec = Math.round(totals.movingSec);
  const power = analyzePower(stream, powerDurationsSec, thresholds);
  const hrZoneSec =
    stream.hr && summary.avgHr ? computeHrZoneSec(stream.hr, durationsSec, thresholds) : null;
  const footSpeeds = isFootSport(sport) ? computeSpeedSeries(stream) : null;

  return {
    sport,
    startAt: addSeconds(recording.startAt, recording.stream.tSec[cropStartIdx] ?? 0).toISOString(),
    movingSec,
    elapsedSec: Math.max(summary.elapsedSec, movingSec),
    distanceM: roundToDecimals(totals.distanceM, 1),
    elevGainM: Math.round(totals.elevGainM),
    avgPowerW: roundOptional(summary.avgPowerW, 1),
    ...power,
    ...analyzeStress(movingSec, power.npW, hrZoneSec, thresholds),
    avgHr: roundOptional(summary.avgHr, 0),
    peakHr: (stream.hr && findMaximum(stream.hr)) || null,
    avgCadence: roundOptional(summary.avgCadence, 0),
    hrZoneSec,
    paceZoneSec: footSpeeds && computePaceZoneSec(footSpeeds, durationsSec, thresholds),
    climbs: detectClimbs(stream, summarizeRange).map((climb) => ({
      ...climb,
      startIdx: cropStartIdx + climb.startIdx,
      endIdx: cropStartIdx + climb.endIdx,
    })),
    polyline: buildTrackPolyline(stream),
    unrankedReason: getUnrankedReason(recording, stream, sport, durationsSec),
  };
}
