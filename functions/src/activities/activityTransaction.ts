import { AppError } from '@tornante/core/api/AppError';
import type { StreamDocument } from '@tornante/core/history/streamDocument';
import {
  decodeYearSummaries,
  encodeYearSummary,
  getYear,
  MAX_ACTIVITY_COUNT_PER_YEAR,
  type StoredSummaryRow,
  type YearSummary,
} from '@tornante/core/history/yearSummary';
import type { Stream } from '@tornante/core/imports/recording';
import { decodeStream } from '@tornante/core/imports/streamCodec';
import { getUserDocumentPath, type UserCollection } from '@tornante/core/paths';
import type { User } from '@tornante/core/users/user';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { runUserTransaction, type UserIdentity } from '../common/users';
import { readHistoryVersion, writeHistoryVersion } from '../history/historyVersion';
import { readActivity, readStream, type StoredActivity } from './activityDocuments';
import { buildSummaryRow } from './buildSummaryRow';
import { buildTombstone } from './tombstones';

/**
 * Changes activities together with their summary rows. Firestore allows no read after a write in a
 * transaction, so changes are buffered until `flush`, and reads see the buffered changes.
 */
export class ActivityTransaction {
  private readonly rowsByYear = new Map<number, Map<string, StoredSummaryRow>>();
  private readonly changedYears = new Set<number>();
  private readonly savedActivities = new Map<string, StoredActivity>();
  private readonly savedStreams = new Map<string, StreamDocument<Uint8Array>>();
  private readonly deletedActivities: StoredActivity[] = [];

  constructor(
    readonly transaction: Transaction,
    /** As of this transaction, so a concurrent change of thresholds cannot be missed. */
    readonly user: User,
  ) {}

  async readActivity(activityId: string): Promise<StoredActivity | null> {
    return (
      this.savedActivities.get(activityId) ??
      readActivity(this.user.authSubject, activityId, this.transaction)
    );
  }

  async readStream(activityId: string): Promise<Stream> {
    const savedStream = this.savedStreams.get(activityId);
    if (savedStream) return decodeStream(savedStream.data);
    const stream = await readStream(this.user.authSubject, activityId, this.transaction);
    if (!stream) throw new AppError('notFound', `Activity ${activityId} has no stream`);
    return stream;
  }

  /** The year's rows by activity ID. */
  async readRows(year: number): Promise<Map<string, StoredSummaryRow>> {
    let rows = this.rowsByYear.get(year);
    if (!rows) {
      const { path } = this.getReference('yearSummaries', String(year));
      const summary = await readDocument<YearSummary>(path, this.transaction);
      const storedRows = decodeYearSummaries(summary ? [summary] : []);
      rows = new Map(storedRows.map((row) => [row.activityId, row]));
      this.rowsByYear.set(year, rows);
    }
    return rows;
  }

  /** `previous` is null for a new activity. Fails with `yearLimitReached`, changing nothing. */
  async saveActivity(activity: StoredActivity, previous: StoredActivity | null): Promise<void> {
    const year = getYear(activity.localDate);
    const rows = await this.readRows(year);
    if (!rows.has(activity.id) && rows.size >= MAX_ACTIVITY_COUNT_PER_YEAR) {
      throw new AppError('yearLimitReached', `Year ${year} already holds ${rows.size} activities`, {
        year,
        maxCount: MAX_ACTIVITY_COUNT_PER_YEAR,
      });
    }
    if (previous) await this.removeRow(previous);
    rows.set(activity.id, buildSummaryRow(activity));
    this.changedYears.add(year);
    this.savedActivities.set(activity.id, activity);
  }

  saveStream({ id, streamVersion }: StoredActivity, data: Uint8Array): void {
    this.savedStreams.set(id, { streamVersion, data });
  }

  async deleteActivity(activity: StoredActivity): Promise<void> {
    await this.removeRow(activity);
    this.deletedActivities.push(activity);
  }

  /** Writes the buffered changes, and returns the IDs of the changed activities. */
  flush(historyVersion: number): string[] {
    const { transaction } = this;
    for (const [id, activity] of this.savedActivities) {
      transaction.set(this.getReference('activities', id), activity);
    }
    for (const [id, stream] of this.savedStreams) {
      transaction.set(this.getReference('streams', id), stream);
    }
    for (const activity of this.deletedActivities) {
      transaction.delete(this.getReference('activities', activity.id));
      transaction.delete(this.getReference('streams', activity.id));
      transaction.set(this.getReference('tombstones', activity.id), buildTombstone(activity));
    }
    for (const [year, rows] of this.rowsByYear) {
      if (!this.changedYears.has(year)) continue;
      const summary = encodeYearSummary(year, [...rows.values()], historyVersion);
      transaction.set(this.getReference('yearSummaries', String(year)), summary);
    }
    return [...this.savedActivities.keys(), ...this.deletedActivities.map(({ id }) => id)];
  }

  private async removeRow({ id, localDate }: StoredActivity): Promise<void> {
    const year = getYear(localDate);
    (await this.readRows(year)).delete(id);
    this.changedYears.add(year);
  }

  private getReference(collection: UserCollection, documentId: string): DocumentReference {
    return firestore.doc(getUserDocumentPath(this.user.authSubject, collection, documentId));
  }
}

/** Runs `update`, and writes the user's next history version if it changed any activity. */
export function runActivityTransaction<Result>(
  user: UserIdentity,
  update: (activities: ActivityTransaction) => Promise<Result>,
  { isSettlementDeferred = false } = {},
): Promise<Result> {
  return runUserTransaction(user, async (transaction, currentUser) => {
    const version = (await readHistoryVersion(user.authSubject, transaction)) + 1;
    const activities = new ActivityTransaction(transaction, currentUser);
    const result = await update(activities);
    const activityIds = activities.flush(version);
    if (activityIds.length > 0) {
      writeHistoryVersion(transaction, user, { version, activityIds, isSettlementDeferred });
    }
    return result;
  });
}
