import type { SourceProvider } from '../history/activity';

export type SourceLinkStatus = 'linked' | 'syncing' | 'error' | 'revoked';

export interface SyncCounts {
  importedCount: number;
  /** Duplicates, activities that the user deleted, and other sports. */
  skippedCount: number;
  failedCount: number;
}

export const EMPTY_SYNC_COUNTS: SyncCounts = { importedCount: 0, skippedCount: 0, failedCount: 0 };

export type SyncPauseReason = 'rateLimited' | 'unavailable';

/** `users/{uid}/sourceLinks/{provider}`, written only by the server. */
export interface SourceLink {
  id: SourceProvider;
  /** The owner's uid. */
  userId: string;
  provider: SourceProvider;
  /** The source's configured name when it was linked. */
  displayName: string;
  externalAthleteId: string;
  /** A paused sync is still `syncing`. */
  status: SourceLinkStatus;
  /** When a sync last completed. */
  lastSyncAt: string | null;
  /**
   * When a sync task may next run: the hourly sync, the end of a pause, or the expiry of the
   * running task's lease. Null while revoked.
   */
  nextSyncAt: string | null;
  pauseReason: SyncPauseReason | null;
  /** Of the running sync, or else of the last one. */
  counts: SyncCounts;
}
