import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  BEST_DURATIONS_SEC,
  type ActivityAnalysis,
} from '@tornante/core/analysis/activityAnalysis';
import { getMeanMaxPowerW } from '@tornante/core/history/bests';
import { computePercentile } from '@tornante/core/numeric/statistics';

import { buildThresholds } from '../../dev/recordings/buildThresholds';
import { analyzeFile } from './analyzeFile';
import {
  expectedActivitySchema,
  isException,
  type ExpectedActivity,
  type SummaryField,
} from './expectedActivities';

const MAX_MEDIAN_NP_ERROR_PCT = 1;

interface Comparison {
  name: string;
  actual: number | null;
  /** Nothing is compared if the corpus has no value. */
  expected: number | null | undefined;
  /** The larger of the two tolerances applies. */
  tolerancePct?: number;
  absoluteTolerance?: number;
}

function getReferenceValue(expected: ExpectedActivity, field: SummaryField) {
  return isException(expected, field) ? null : (expected[field] ?? expected.computed?.[field]);
}

function listSummaryComparisons(
  actual: ActivityAnalysis,
  expected: ExpectedActivity,
): Comparison[] {
  const isGpx = /\.gpx(\.gz)?$/i.test(expected.file);
  const compareField = (field: SummaryField, value: number | null) => ({
    name: field,
    actual: value,
    expected: getReferenceValue(expected, field),
  });
  return [
    {
      name: 'startAt',
      actual: Date.parse(actual.startAt),
      expected: Date.parse(expected.startAt ?? expected.computed?.firstRecordAt ?? actual.startAt),
      absoluteTolerance: 60_000,
    },
    { ...compareField('distanceM', actual.distanceM), tolerancePct: isGpx ? 3 : 1 },
    { ...compareField('timerSec', actual.movingSec), tolerancePct: 2, absoluteTolerance: 1 },
    { ...compareField('elevGainM', actual.elevGainM), tolerancePct: 30, absoluteTolerance: 25 },
    { ...compareField('avgHr', actual.avgHr), tolerancePct: 2 },
  ];
}

function listPowerComparisons(actual: ActivityAnalysis, expected: ExpectedActivity): Comparison[] {
  if (actual.sport !== 'ride') return [];
  const { avgPowerW, npW, tss } = actual;
  const expectedTss = expected.ftpW && !isException(expected, 'tss') ? expected.tss : null;
  return [
    {
      name: 'avgPowerW',
      actual: avgPowerW,
      expected: getReferenceValue(expected, 'avgPowerW'),
      tolerancePct: 2,
    },
    { name: 'npW', actual: npW, expected: getReferenceValue(expected, 'npW'), tolerancePct: 5 },
    { name: 'tss', actual: tss, expected: expectedTss, tolerancePct: 8 },
    ...BEST_DURATIONS_SEC.map((durationSec) => ({
      name: `best ${durationSec} s`,
      actual: getMeanMaxPowerW(actual, durationSec),
      expected: expected.bests?.[durationSec],
      absoluteTolerance: 1,
    })),
  ];
}

function listClimbComparisons(actual: ActivityAnalysis, expected: ExpectedActivity): Comparison[] {
  const expectedClimbs = expected.computed?.climbs;
  const climbCount = actual.climbs.length;
  if (climbCount !== expectedClimbs?.length) {
    return [{ name: 'climb count', actual: climbCount, expected: expectedClimbs?.length }];
  }
  return expectedClimbs.flatMap(({ startM, lengthM, gainM }, index) => {
    const climb = actual.climbs[index];
    const name = `climb ${index + 1}`;
    return [
      {
        name: `${name} start`,
        actual: climb.startDistanceM,
        expected: startM,
        absoluteTolerance: 200,
      },
      { name: `${name} length`, actual: climb.lengthM, expected: lengthM, absoluteTolerance: 200 },
      {
        name: `${name} gain`,
        actual: climb.gainM,
        expected: gainM,
        tolerancePct: 10,
        absoluteTolerance: 5,
      },
    ];
  });
}

function isWithinTolerance(comparison: Comparison): boolean {
  const { actual, expected, tolerancePct = 0, absoluteTolerance = 0 } = comparison;
  if (expected === null || expected === undefined) return true;
  const tolerance = Math.max(absoluteTolerance, (expected * tolerancePct) / 100);
  return actual !== null && Math.abs(actual - expected) <= tolerance;
}

function findMismatches(actual: ActivityAnalysis, expected: ExpectedActivity): string[] {
  if (actual.sport !== expected.sport) return [`sport is ${actual.sport}, not ${expected.sport}`];
  return [listSummaryComparisons, listPowerComparisons, listClimbComparisons]
    .flatMap((listComparisons) => listComparisons(actual, expected))
    .filter((comparison) => !isWithinTolerance(comparison))
    .map((mismatch) => `${mismatch.name} is ${mismatch.actual}, not ${mismatch.expected}`);
}

/** Imports each file that `directory/expected.json` lists, and returns the failure messages. */
export function checkActivityData(directory: string): string[] {
  const expectedJson = readFileSync(path.join(directory, 'expected.json'), 'utf8');
  const failures: string[] = [];
  const npErrorsPct: number[] = [];
  for (const expected of expectedActivitySchema.array().parse(JSON.parse(expectedJson))) {
    const bytes = readFileSync(path.join(directory, expected.file));
    const result = analyzeFile(bytes, buildThresholds({ ftpW: expected.ftpW ?? null }));
    const outcome = result.outcome === 'rejected' ? `rejected (${result.error.code})` : 'imported';
    const mismatches: string[] = [];
    if (result.outcome !== expected.outcome) {
      mismatches.push(`outcome is ${outcome}, not ${expected.outcome}`);
    } else if (result.outcome === 'imported') {
      mismatches.push(...findMismatches(result.analysis, expected));
      const { npW } = result.analysis;
      if (npW !== null && expected.npW && !isException(expected, 'npW')) {
        npErrorsPct.push(100 * Math.abs(npW / expected.npW - 1));
      }
    }
    console.log(`${mismatches.length === 0 ? 'ok  ' : 'FAIL'} ${expected.file}: ${outcome}`);
    failures.push(...mismatches.map((mismatch) => `${expected.file}: ${mismatch}`));
  }
  if (npErrorsPct.length > 0) {
    const medianPct = computePercentile(npErrorsPct, 50);
    const summary = `Median NP error against ${npErrorsPct.length} devices: ${medianPct.toFixed(2)}%`;
    console.log(summary);
    if (medianPct > MAX_MEDIAN_NP_ERROR_PCT) failures.push(summary);
  }
  return failures;
}
