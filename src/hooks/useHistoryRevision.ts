import { getHistoryRevision } from '@tornante/core/history/historyStatus';

import { historyStatusStore } from '../stores/historyStore';
import { useResource } from './useResource';

/** Changes whenever one of the user's activities, scores or medals does. Null until it is known. */
export function useHistoryRevision(): string | null {
  const status = useResource(historyStatusStore);
  return status.status === 'ready' ? getHistoryRevision(status.data) : null;
}
