import { isFootSport, type Sport } from '@tornante/core/users/user';

export type WordingContext = 'ride' | 'run';

/** The i18next `context` that selects between a key's `_ride` and `_run` variants. */
export function getWordingContext(sport: Sport): WordingContext {
  return isFootSport(sport) ? 'run' : 'ride';
}
