import { BEST_DURATIONS_SEC, type BestDurationSec } from '../analysis/activityAnalysis';
import { countDaysBetween, type LocalDate } from '../time/localDate';
import { SPORTS, type Sport } from '../users/user';
import { findRecords, getMeanMaxPowerW, type RecordEntry } from './bests';
import type { SummaryRow } from './summaryRow';

/** In display order. */
export const MEDAL_KINDS = ['gauntletWin', 'powerBest', 'distanceBest', 'climbBest'] as const;
export type MedalKind = (typeof MEDAL_KINDS)[number];

const NEW_MEDAL_PERIOD_DAYS = 30;

interface MedalBase {
  id: string;
  activityId: string;
  sport: Sport;
  /** The activity's `startAt`, so that it does not depend on when the activity was imported. */
  createdAt: string;
  localDate: LocalDate;
}

export interface PowerBestMedal extends MedalBase {
  kind: 'powerBest';
  durationSec: BestDurationSec;
  /** Watts. */
  value: number;
  previousValue: number | null;
}

export interface SportBestMedal extends MedalBase {
  kind: 'distanceBest' | 'climbBest';
  /** Metres, or climb score. */
  value: number;
  previousValue: number | null;
}

export interface GauntletWinMedal extends MedalBase {
  kind: 'gauntletWin';
  groupId: string;
  gauntletId: string;
  gauntletName: string;
  elapsedSec: number;
}

/** `users/{uid}/medals/{id}`. */
export type Medal = PowerBestMedal | SportBestMedal | GauntletWinMedal;

/** The medals of one activity, in display order. */
export interface MedalGroup extends Omit<MedalBase, 'id'> {
  medals: Medal[];
}

function describeRecord({ row, value, previousValue }: RecordEntry) {
  const { activityId, sport, startAt, localDate } = row;
  return { activityId, sport, createdAt: startAt, localDate, value, previousValue };
}

function computePowerMedals(rows: SummaryRow[], durationSec: BestDurationSec): PowerBestMedal[] {
  return findRecords(rows, (row) => getMeanMaxPowerW(row, durationSec)).map((record) => ({
    id: `${record.row.activityId}_powerBest_${durationSec}`,
    kind: 'powerBest',
    durationSec,
    ...describeRecord(record),
  }));
}

function computeSportMedals(rows: SummaryRow[], sport: Sport): SportBestMedal[] {
  const rankedRows = rows.filter((row) => row.sport === sport && row.isRanked);
  const computeKind = (kind: SportBestMedal['kind'], field: 'distanceM' | 'maxClimbScore') =>
    findRecords(rankedRows, (row) => row[field])
      .filter((record) => record.previousValue !== null)
      .map((record) => ({
        id: `${record.row.activityId}_${kind}`,
        kind,
        ...describeRecord(record),
      }));
  return [
    ...computeKind('distanceBest', 'distanceM'),
    ...computeKind('climbBest', 'maxClimbScore'),
  ];
}

/** Every medal but `gauntletWin`. `rows` must be ascending by `startAt`. */
export function computeMedals(rows: SummaryRow[]): Medal[] {
  return [
    ...BEST_DURATIONS_SEC.flatMap((durationSec) => computePowerMedals(rows, durationSec)),
    ...SPORTS.flatMap((sport) => computeSportMedals(rows, sport)),
  ];
}

function compareMedals(a: Medal, b: Medal): number {
  if (a.createdAt !== b.createdAt) return a.createdAt > b.createdAt ? -1 : 1;
  if (a.kind === 'powerBest' && b.kind === 'powerBest') return a.durationSec - b.durationSec;
  return MEDAL_KINDS.indexOf(a.kind) - MEDAL_KINDS.indexOf(b.kind);
}

/** One group per activity, newest first. */
export function groupMedalsByActivity(medals: Medal[]): MedalGroup[] {
  const groupsByActivityId = new Map<string, MedalGroup>();
  for (const medal of [...medals].sort(compareMedals)) {
    const { activityId, sport, createdAt, localDate } = medal;
    const group = groupsByActivityId.get(activityId);
    if (group) group.medals.push(medal);
    else
      groupsByActivityId.set(activityId, {
        activityId,
        sport,
        createdAt,
        localDate,
        medals: [medal],
      });
  }
  return [...groupsByActivityId.values()];
}

export function isNewMedal({ localDate }: Pick<Medal, 'localDate'>, today: LocalDate): boolean {
  return countDaysBetween(localDate, today) < NEW_MEDAL_PERIOD_DAYS;
}
