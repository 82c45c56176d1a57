import type { Activity } from '@tornante/core/history/activity';
import { createStore, type StoreApi } from 'zustand';

import {
  fetchActivitiesAfter,
  watchNewestActivities,
  type ActivityCursor,
  type ActivityFilter,
} from '../services/activityService';
import { getUid } from './accountStore';
import { reportIfUnexpected } from './crashReporting';
import { createLiveResourceStore } from './resources/resourceStore';

export const ACTIVITY_PAGE_SIZE = 30;

/** The newest page of each filter. It is live, and is what the offline cache keeps. */
export const firstActivityPageStore = createLiveResourceStore<Activity[], ActivityFilter>({
  name: 'activityPage',
  retention: 'evictable',
  subscribe: (uid, filter, observer) =>
    watchNewestActivities(uid, filter, ACTIVITY_PAGE_SIZE, observer),
});

export const EMPTY_FILTER: ActivityFilter = { sport: null, startDate: null, endDate: null };

/** The matches within the unfiltered first page, for a filter whose own page is not cached. */
export function listCachedMatches({ sport, startDate, endDate }: ActivityFilter): Activity[] {
  return (firstActivityPageStore.getData(EMPTY_FILTER) ?? []).filter(
    (activity) =>
      (sport === null || activity.sport === sport) &&
      (startDate === null || activity.localDate >= startDate) &&
      (endDate === null || activity.localDate <= endDate),
  );
}

/** Activities that were read for one query stay valid until a field of it changes. */
export interface OlderActivitiesQuery {
  filter: ActivityFilter;
  /** The end of the first page. */
  cursor: ActivityCursor;
  historyRevision: string | null;
}

export interface OlderActivitiesState {
  activities: Activity[];
  hasMore: boolean;
  error: unknown;
  /**
   * Brings the store to `activityCount` activities: by appending if `query` is unchanged, and
   * otherwise by replacing them all at once, so that a list keeps its scroll position.
   */
  loadActivities: (query: OlderActivitiesQuery, activityCount: number) => Promise<void>;
}

/** The pages after the first, for one list. They are kept only while that list is mounted. */
export function createOlderActivitiesStore(): StoreApi<OlderActivitiesState> {
  let loadedQueryJson: string | null = null;
  let latestRequestId = 0;

  return createStore<OlderActivitiesState>((set, get) => ({
    activities: [],
    hasMore: true,
    error: null,
    async loadActivities(query, activityCount) {
      const requestId = ++latestRequestId;
      const queryJson = JSON.stringify(query);
      const isSameQuery = queryJson === loadedQueryJson;
      const keptActivities = isSameQuery ? get().activities : [];
      const missingCount = activityCount - keptActivities.length;
      set({ error: null });
      if (missingCount <= 0 || (isSameQuery && !get().hasMore)) return;

      try {
        const cursor = keptActivities[keptActivities.length - 1] ?? query.cursor;
        const page = await fetchActivitiesAfter(getUid(), query.filter, cursor, missingCount);
        if (requestId !== latestRequestId) return;
        loadedQueryJson = queryJson;
        set({ activities: [...keptActivities, ...page], hasMore: page.length === missingCount });
      } catch (error) {
        reportIfUnexpected(error);
        if (requestId === latestRequestId) set({ error });
      }
    },
  }));
}
