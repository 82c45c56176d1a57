import {
  getBlockPath,
  getOverviewPath,
  type TerritoryArea,
  type TerritoryBlock,
  type TerritoryOverview,
} from '@tornante/core/territories/territory';

import { fetchDocument } from './documents';
import { watchDocument, type Observer, type Unsubscribe } from './listeners';

export function watchTerritoryOverview(
  groupId: string,
  observer: Observer<TerritoryOverview | null>,
): Unsubscribe {
  return watchDocument(getOverviewPath(groupId), observer);
}

export function fetchTerritoryBlock(
  groupId: string,
  area: TerritoryArea,
): Promise<TerritoryBlock | null> {
  return fetchDocument(getBlockPath(groupId, area));
}
