import type { SourceProvider } from '@tornante/core/history/activity';
import { getUserCollectionPath } from '@tornante/core/paths';
import {
  BEGIN_SOURCE_LINK,
  COMPLETE_SOURCE_LINK,
  LIST_SOURCES,
  SYNC_SOURCE,
  UNLINK_SOURCE,
  type AuthorizationResponse,
  type ConfiguredSource,
} from '@tornante/core/sources/sourceCallables';
import type { SourceLink } from '@tornante/core/sources/sourceLink';

import { callFunction } from './callFunction';
import { watchDocuments, type Observer, type Unsubscribe } from './listeners';

export function fetchConfiguredSources(): Promise<ConfiguredSource[]> {
  return callFunction(LIST_SOURCES, {});
}

export function watchSourceLinks(uid: string, observer: Observer<SourceLink[]>): Unsubscribe {
  return watchDocuments(getUserCollectionPath(uid, 'sourceLinks'), [], observer);
}

export async function fetchAuthorizationUrl(provider: SourceProvider): Promise<string> {
  return (await callFunction(BEGIN_SOURCE_LINK, { provider })).authorizationUrl;
}

export function completeSourceLink(response: AuthorizationResponse): Promise<void> {
  return callFunction(COMPLETE_SOURCE_LINK, response);
}

export function removeSourceLink(provider: SourceProvider): Promise<void> {
  return callFunction(UNLINK_SOURCE, { provider });
}

export function requestSourceSync(provider: SourceProvider): Promise<void> {
  return callFunction(SYNC_SOURCE, { provider });
}
