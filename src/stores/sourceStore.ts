import { SOURCE_LINK_RETURN_URL } from '@tornante/core/appLinks';
import type { SourceProvider } from '@tornante/core/history/activity';
import { parseReturnUrl } from '@tornante/core/sources/returnUrl';
import type { ConfiguredSource } from '@tornante/core/sources/sourceCallables';
import type { SourceLink } from '@tornante/core/sources/sourceLink';

import { getAdapters } from '../adapters/adapters';
import {
  completeSourceLink,
  fetchAuthorizationUrl,
  fetchConfiguredSources,
  removeSourceLink,
  requestSourceSync,
  watchSourceLinks,
} from '../services/sourceService';
import { createAccountScopedStore } from './accountStore';
import { createLiveResourceStore, createResourceStore } from './resources/resourceStore';

export const configuredSourcesStore = createResourceStore<ConfiguredSource[]>({
  name: 'configuredSources',
  retention: 'evictable',
  load: fetchConfiguredSources,
});

export const sourceLinksStore = createLiveResourceStore<SourceLink[]>({
  name: 'sourceLinks',
  retention: 'evictable',
  subscribe: (uid, _key, observer) => watchSourceLinks(uid, observer),
});

/**
 * The syncs that the user started, each with the link's `lastSyncAt` at that moment. Unlike an
 * hourly sync, these show their result.
 */
export const requestedSyncsStore = createAccountScopedStore<
  Partial<Record<SourceProvider, { previousSyncAt: string | null }>>
>(() => ({}));

function markSyncRequested(provider: SourceProvider): void {
  const link = sourceLinksStore.getData()?.find(({ id }) => id === provider);
  requestedSyncsStore.setState({ [provider]: { previousSyncAt: link?.lastSyncAt ?? null } });
}

export function dismissSyncResult(provider: SourceProvider): void {
  requestedSyncsStore.setState({ [provider]: undefined });
}

/** Shows the source's consent page and links the source. Resolves with false if the user declines. */
export async function linkSource(provider: SourceProvider): Promise<boolean> {
  const authorizationUrl = await fetchAuthorizationUrl(provider);
  const { sourceAuthorization } = getAdapters();
  const returnUrl = await sourceAuthorization.authorize(authorizationUrl, SOURCE_LINK_RETURN_URL);
  const response = returnUrl === null ? null : parseReturnUrl(returnUrl);
  if (!response) return false;
  markSyncRequested(provider);
  await completeSourceLink(response);
  return true;
}

export function syncSource(provider: SourceProvider): Promise<void> {
  markSyncRequested(provider);
  return requestSourceSync(provider);
}

export function unlinkSource(provider: SourceProvider): Promise<void> {
  dismissSyncResult(provider);
  return removeSourceLink(provider);
}
