import {
  getBlockCollectionPath,
  getOverviewPath,
  type TerritoryArea,
  type TerritoryBlock,
  type TerritoryOverview,
} from '@tornante/core/territories/territory';
import { documentId, where } from 'firebase/firestore';

import { fetchDocuments } from './documents';
import { watchDocument, type Observer, type Unsubscribe } from './listeners';

/** Firestore's limit for an `in` filter. */
const MAX_IN_VALUE_COUNT = 30;

export function watchTerritoryOverview(
  groupId: string,
  observer: Observer<TerritoryOverview | null>,
): Unsubscribe {
  return watchDocument(getOverviewPath(groupId), observer);
}

/** `areas` must share one resolution. */
export async function fetchTerritoryBlocks(
  groupId: string,
  areas: TerritoryArea[],
): Promise<TerritoryBlock[]> {
  const requests: Promise<TerritoryBlock[]>[] = [];
  for (let startIndex = 0; startIndex < areas.length; startIndex += MAX_IN_VALUE_COUNT) {
    const hexIds = areas
      .slice(startIndex, startIndex + MAX_IN_VALUE_COUNT)
      .map(({ hexId }) => hexId);
    const collectionPath = getBlockCollectionPath(groupId, areas[0].resolution);
    requests.push(fetchDocuments(collectionPath, [where(documentId(), 'in', hexIds)]));
  }
  return (await Promise.all(requests)).flat();
}
