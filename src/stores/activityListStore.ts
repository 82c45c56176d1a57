import type { Activity } from '@tornante/core/history/activity';

import {
  fetchActivitiesAfter,
  watchNewestActivities,
  type ActivityCursor,
  type ActivityFilter,
} from '../services/activityService';
import { createAccountScopedStore, getUid } from './accountStore';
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

/** Activities that were read for one query stay valid until a field of it changes. */
export interface OlderActivitiesQuery {
  filter: ActivityFilter;
  /** The end of the first page. */
  cursor: ActivityCursor;
  historyRevision: string | null;
}

interface OlderActivitiesState {
  query: OlderActivitiesQuery | null;
  activities: Activity[];
  hasMore: boolean;
  error: unknown;
  /** Identifies the newest request; the response to any other is dropped. */
  requestToken: symbol | null;
}

/** The pages after the first, for the filter on screen. */
export const olderActivitiesStore = createAccountScopedStore<OlderActivitiesState>(() => ({
  query: null,
  activities: [],
  hasMore: true,
  error: null,
  requestToken: null,
}));

/**
 * Brings the store to `activityCount` activities: by appending if `query` is the stored one, and
 * otherwise by replacing them all, so that the list keeps its scroll position. Never rejects.
 */
export async function loadOlderActivities(
  query: OlderActivitiesQuery,
  activityCount: number,
): Promise<void> {
  const state = olderActivitiesStore.getState();
  const isSameQuery = JSON.stringify(state.query) === JSON.stringify(query);
  const keptActivities = isSameQuery ? state.activities : [];
  const missingCount = activityCount - keptActivities.length;
  const requestToken = Symbol();
  olderActivitiesStore.setState({ requestToken, error: null });
  if (missingCount <= 0 || (isSameQuery && !state.hasMore)) return;

  const isCurrent = (): boolean => olderActivitiesStore.getState().requestToken === requestToken;
  try {
    const cursor = keptActivities[keptActivities.length - 1] ?? query.cursor;
    const page = await fetchActivitiesAfter(getUid(), query.filter, cursor, missingCount);
    if (!isCurrent()) return;
    olderActivitiesStore.setState({
      query,
      activities: [...keptActivities, ...page],
      hasMore: page.length === missingCount,
    });
  } catch (error) {
    reportIfUnexpected(error);
    if (isCurrent()) olderActivitiesStore.setState({ error });
  }
}

export function clearOlderActivities(): void {
  olderActivitiesStore.setState(olderActivitiesStore.getInitialState(), true);
}
