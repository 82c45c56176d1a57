import type { Activity } from '@tornante/core/history/activity';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useHistoryRevision } from './useHistoryRevision';
import type { ActivityFilter } from '../services/activityService';
import { ACTIVITY_PAGE_SIZE, createOlderActivitiesStore } from '../stores/activityListStore';
import { useIsOffline } from '../stores/networkStore';

export interface ActivityPages {
  activities: Activity[];
  hasMore: boolean;
  error: unknown;
  loadMore: () => void;
  retry: () => void;
}

/**
 * Extends the live first page with older pages, and reads those again whenever the history changes.
 * `filter` must stay the same while the caller is mounted.
 */
export function useActivityPages(filter: ActivityFilter, firstPage: Activity[]): ActivityPages {
  const historyRevision = useHistoryRevision();
  const isOffline = useIsOffline();
  const [olderStore] = useState(createOlderActivitiesStore);
  const older = useStore(olderStore);
  const [requestedCount, setRequestedCount] = useState(0);
  const lastOfFullPage: Activity | undefined = firstPage[ACTIVITY_PAGE_SIZE - 1];
  const isExtended = lastOfFullPage !== undefined && requestedCount > 0;

  const loadRequestedActivities = useCallback(() => {
    if (!isExtended) return;
    const { localDate, startAt, id } = lastOfFullPage;
    const query = { filter, cursor: { localDate, startAt, id }, historyRevision };
    void olderStore.getState().loadActivities(query, requestedCount);
  }, [olderStore, isExtended, lastOfFullPage, filter, historyRevision, requestedCount]);

  // `isOffline` repeats a failed request when the connection returns.
  useEffect(loadRequestedActivities, [loadRequestedActivities, isOffline]);

  const activities = useMemo(() => {
    if (!isExtended) return firstPage;
    // After a deletion the first page overlaps the older ones, until those are read again.
    const firstPageIds = new Set(firstPage.map((activity) => activity.id));
    return [...firstPage, ...older.activities.filter(({ id }) => !firstPageIds.has(id))];
  }, [isExtended, firstPage, older.activities]);

  const hasMore = lastOfFullPage !== undefined && (!isExtended || older.hasMore);
  return {
    activities,
    hasMore,
    error: isExtended ? older.error : null,
    loadMore: () => {
      if (hasMore) setRequestedCount(older.activities.length + ACTIVITY_PAGE_SIZE);
    },
    retry: loadRequestedActivities,
  };
}
