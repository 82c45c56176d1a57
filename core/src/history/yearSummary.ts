import type { LocalDate } from '../time/localDate';
import type { Sport } from '../users/user';
import type { ActivityScore } from './score';
import { compareSummaryRows, type SummaryRow } from './summaryRow';

export const MAX_ACTIVITY_COUNT_PER_YEAR = 1500;

const FORMAT_VERSION = 1;

/** The time span and sport of a recording before the user's edits. It identifies duplicates. */
export interface RecordedSpan {
  sport: Sport;
  startEpochSec: number;
  durationSec: number;
}

export interface StoredSummaryRow extends SummaryRow {
  recordedSpan: RecordedSpan;
  /** The score that the activity document holds, so that the recompute need not read it. */
  storedScore: ActivityScore | null;
}

/** `users/{uid}/yearSummaries/{year}`: the activities whose `localDate` is in `year`. */
export interface YearSummary {
  year: number;
  formatVersion: number;
  /** The history version that last changed an activity of this year. */
  historyVersion: number;
  /** A JSON array of `PackedRow`. One string decodes far faster than nested Firestore values. */
  packedRows: string;
}

type PackedScore = [score: number, load: number, bests: number, climbs: number];

type PackedRow = [
  activityId: string,
  sport: Sport,
  startAt: string,
  localDate: LocalDate,
  movingSec: number,
  elapsedSec: number,
  distanceM: number,
  elevGainM: number,
  tss: number | null,
  climbScoreSum: number,
  maxClimbScore: number,
  powerCurveW: number[] | null,
  weightKg: number,
  isPrivate: boolean,
  isRanked: boolean,
  recordedSpan: [sport: Sport, startEpochSec: number, durationSec: number],
  storedScore: PackedScore | null,
];

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

function packScore({ score, scoreParts }: ActivityScore): PackedScore {
  return [score, scoreParts.load, scoreParts.bests, scoreParts.climbs];
}

function unpackScore([score, load, bests, climbs]: PackedScore): ActivityScore {
  return { score, scoreParts: { load, bests, climbs } };
}

function packRow(row: StoredSummaryRow): PackedRow {
  return [
    row.activityId,
    row.sport,
    row.startAt,
    row.localDate,
    row.movingSec,
    row.elapsedSec,
    row.distanceM,
    row.elevGainM,
    row.tss,
    row.climbScoreSum,
    row.maxClimbScore,
    row.powerCurveW,
    row.weightKg,
    row.isPrivate,
    row.isRanked,
    [row.recordedSpan.sport, row.recordedSpan.startEpochSec, row.recordedSpan.durationSec],
    row.storedScore && packScore(row.storedScore),
  ];
}

function unpackRow(packed: PackedRow): StoredSummaryRow {
  const [sport, startEpochSec, durationSec] = packed[15];
  return {
    activityId: packed[0],
    sport: packed[1],
    startAt: packed[2],
    localDate: packed[3],
    movingSec: packed[4],
    elapsedSec: packed[5],
    distanceM: packed[6],
    elevGainM: packed[7],
    tss: packed[8],
    climbScoreSum: packed[9],
    maxClimbScore: packed[10],
    powerCurveW: packed[11],
    weightKg: packed[12],
    isPrivate: packed[13],
    isRanked: packed[14],
    recordedSpan: { sport, startEpochSec, durationSec },
    storedScore: packed[16] && unpackScore(packed[16]),
  };
}

export function encodeYearSummary(
  year: number,
  rows: StoredSummaryRow[],
  historyVersion: number,
): YearSummary {
  const packedRows = JSON.stringify([...rows].sort(compareSummaryRows).map(packRow));
  return { year, formatVersion: FORMAT_VERSION, historyVersion, packedRows };
}

/** The rows of all `summaries`, ascending by `startAt`. */
export function decodeYearSummaries(summaries: YearSummary[]): StoredSummaryRow[] {
  return summaries
    .flatMap(({ year, formatVersion, packedRows }) => {
      if (formatVersion !== FORMAT_VERSION) {
        throw new RangeError(`The summary of ${year} has unknown formatVersion ${formatVersion}`);
      }
      return (JSON.parse(packedRows) as PackedRow[]).map(unpackRow);
    })
    .sort(compareSummaryRows);
}
