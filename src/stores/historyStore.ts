import { getHistoryRevision, type HistoryStatus } from '@tornante/core/history/historyStatus';
import type { Medal } from '@tornante/core/history/medal';
import { getDeviceDate } from '@tornante/core/time/localDate';

import {
  fetchPowerHistory,
  fetchTrainingOverview,
  watchHistoryStatus,
  watchMedals,
} from '../services/historyService';
import { updateUserThresholds } from '../services/userService';
import { createLiveResourceStore, type ResourceStore } from './resources/resourceStore';

/** A store that loads once per history revision: reopening an unchanged screen costs one read. */
function createHistoryStore<Data extends object>(
  name: string,
  load: (uid: string) => Promise<Data>,
): ResourceStore<Data & { revision: string }> {
  const store: ResourceStore<Data & { revision: string }> = createLiveResourceStore({
    name,
    retention: 'evictable',
    subscribe(uid, _key, observer) {
      let latestRevision: string | null = null;

      async function loadRevision(revision: string): Promise<void> {
        latestRevision = revision;
        try {
          const stored = store.getData();
          const data = stored?.revision === revision ? stored : { ...(await load(uid)), revision };
          if (latestRevision === revision) observer.onData(data);
        } catch (error) {
          if (latestRevision === revision) observer.onError(error);
        }
      }

      const stopWatching = watchHistoryStatus(uid, {
        onData: (status) => void loadRevision(getHistoryRevision(status)),
        onError: observer.onError,
      });
      return () => {
        latestRevision = null;
        stopWatching();
      };
    },
  });
  return store;
}

export const historyStatusStore = createLiveResourceStore<HistoryStatus>({
  name: 'historyStatus',
  retention: 'evictable',
  subscribe: (uid, _key, observer) => watchHistoryStatus(uid, observer),
});

export const medalStore = createLiveResourceStore<Medal[]>({
  name: 'medals',
  retention: 'evictable',
  subscribe: (uid, _key, observer) => watchMedals(uid, observer),
});

export const trainingOverviewStore = createHistoryStore('trainingOverview', (uid) =>
  fetchTrainingOverview(uid, getDeviceDate(new Date())),
);

export const powerHistoryStore = createHistoryStore('powerHistory', (uid) =>
  fetchPowerHistory(uid, getDeviceDate(new Date())),
);

export function acceptSuggestedFtp(ftpW: number): Promise<void> {
  const today = getDeviceDate(new Date());
  return updateUserThresholds({ changes: { ftpW }, today, appliesTo: 'fromToday' });
}
