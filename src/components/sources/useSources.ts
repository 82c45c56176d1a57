import { SOURCE_PROVIDERS } from '@tornante/core/history/activity';
import type { ConfiguredSource } from '@tornante/core/sources/sourceCallables';
import type { SourceLink } from '@tornante/core/sources/sourceLink';

import { useResource } from '../../hooks/useResource';
import type { Resource } from '../../stores/resources/resourceStore';
import { configuredSourcesStore, sourceLinksStore } from '../../stores/sourceStore';

export interface SourceEntry extends ConfiguredSource {
  link: SourceLink | undefined;
}

/** The sources that the user can link, and those that are linked, configured or not. */
export function useSources(): Resource<SourceEntry[]> & { refresh: () => void } {
  const configured = useResource(configuredSourcesStore);
  const links = useResource(sourceLinksStore);
  const refresh = (): void => [configured, links].forEach((resource) => resource.refresh());
  if (configured.status !== 'ready') return { ...configured, refresh };
  if (links.status !== 'ready') return { ...links, refresh };

  const data = SOURCE_PROVIDERS.flatMap((provider) => {
    const link = links.data.find((candidate) => candidate.provider === provider);
    const source = configured.data.find((candidate) => candidate.provider === provider) ?? link;
    return source ? [{ provider, displayName: source.displayName, link }] : [];
  });
  return { status: 'ready', data, refresh };
}
