import type { Activity } from '@tornante/core/history/activity';
import { computePowerRecords, type PowerRecords } from '@tornante/core/history/bests';
import { getRecentPeriodStart } from '@tornante/core/history/fitness';
import {
  HISTORY_STATUS_ID,
  INITIAL_HISTORY_STATUS,
  type HistoryStatus,
} from '@tornante/core/history/historyStatus';
import type { Medal } from '@tornante/core/history/medal';
import type { SummaryRow, TrainingRow } from '@tornante/core/history/summaryRow';
import { decodeYearSummaries, getYear, type YearSummary } from '@tornante/core/history/yearSummary';
import { getUserCollectionPath, getUserDocumentPath } from '@tornante/core/paths';
import { addLocalDays, type LocalDate } from '@tornante/core/time/localDate';
import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore';

import { fetchDocuments } from './documents';
import {
  mapObserver,
  watchDocument,
  watchDocuments,
  type Observer,
  type Unsubscribe,
} from './listeners';

const RECENT_ACTIVITY_COUNT = 5;

/** Training that lies further before the chart's first day adds under 0.02% of its CTL. */
const FITNESS_WARM_UP_DAYS = 365;

export interface TrainingOverview {
  rows: TrainingRow[];
  recentActivities: Activity[];
}

export interface PowerHistory {
  allTime: PowerRecords;
  /** Rows, not records, so that a cached copy still follows today's date. */
  recentRows: SummaryRow[];
}

export function watchHistoryStatus(uid: string, observer: Observer<HistoryStatus>): Unsubscribe {
  return watchDocument<Partial<HistoryStatus>>(
    getUserDocumentPath(uid, 'status', HISTORY_STATUS_ID),
    mapObserver(observer, (status) => ({ ...INITIAL_HISTORY_STATUS, ...status })),
  );
}

export function watchMedals(uid: string, observer: Observer<Medal[]>): Unsubscribe {
  return watchDocuments(getUserCollectionPath(uid, 'medals'), [], observer);
}

async function fetchSummaryRows(
  uid: string,
  constraints: QueryConstraint[] = [],
): Promise<SummaryRow[]> {
  const path = getUserCollectionPath(uid, 'yearSummaries');
  return decodeYearSummaries(await fetchDocuments<YearSummary>(path, constraints));
}

/** Reads two or three year summaries and five activities, however long the history is. */
export async function fetchTrainingOverview(
  uid: string,
  today: LocalDate,
): Promise<TrainingOverview> {
  const firstYear = getYear(addLocalDays(getRecentPeriodStart(today), -FITNESS_WARM_UP_DAYS));
  const [summaryRows, recentActivities] = await Promise.all([
    fetchSummaryRows(uid, [where('year', '>=', firstYear)]),
    fetchDocuments<Activity>(getUserCollectionPath(uid, 'activities'), [
      orderBy('startAt', 'desc'),
      limit(RECENT_ACTIVITY_COUNT),
    ]),
  ]);
  const rows = summaryRows.map(({ localDate, tss, movingSec, distanceM, elevGainM }) => ({
    localDate,
    tss,
    movingSec,
    distanceM,
    elevGainM,
  }));
  return { rows, recentActivities };
}

export async function fetchPowerHistory(uid: string, today: LocalDate): Promise<PowerHistory> {
  const rows = (await fetchSummaryRows(uid)).filter((row) => row.powerCurveW !== null);
  const recentStartDate = getRecentPeriodStart(today);
  return {
    allTime: computePowerRecords(rows),
    recentRows: rows.filter((row) => row.localDate >= recentStartDate),
  };
}
