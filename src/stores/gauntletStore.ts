import type { Gauntlet, GauntletEntry, GauntletKey } from '@tornante/core/races/gauntlet';
import type { GauntletAttempt } from '@tornante/core/races/raceCallables';

import {
  fetchGauntletAttempts,
  watchGauntlet,
  watchGauntletEntries,
  watchGroupGauntlets,
} from '../services/gauntletService';
import { createLiveResourceStore, createResourceStore } from './resources/resourceStore';

export { cancelGauntlet, createGauntlet, disqualifyEntry } from '../services/gauntletService';

/** By group ID. */
export const groupGauntletsStore = createLiveResourceStore<Gauntlet[], string>({
  name: 'groupGauntlets',
  retention: 'evictable',
  subscribe: (_uid, groupId, observer) => watchGroupGauntlets(groupId, observer),
});

export const gauntletStore = createLiveResourceStore<Gauntlet, GauntletKey>({
  name: 'gauntlet',
  retention: 'evictable',
  subscribe: (_uid, key, observer) => watchGauntlet(key, observer),
});

export const gauntletEntriesStore = createLiveResourceStore<GauntletEntry[], GauntletKey>({
  name: 'gauntletEntries',
  retention: 'evictable',
  subscribe: (_uid, key, observer) => watchGauntletEntries(key, observer),
});

export const gauntletAttemptsStore = createResourceStore<GauntletAttempt[], GauntletKey>({
  name: 'gauntletAttempts',
  retention: 'none',
  load: (_uid, key) => fetchGauntletAttempts(key),
});
