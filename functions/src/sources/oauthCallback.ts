import { SOURCE_LINK_RETURN_URL } from '@tornante/core/appLinks';

const FORWARDED_PARAMETERS = ['code', 'state', 'scope', 'error'];

/**
 * The app link for a source's redirect. The callback is unauthenticated, so it links nothing: the
 * app passes the parameters to `completeSourceLink`, which checks that `state` is the caller's.
 */
export function buildReturnUrl(query: Record<string, unknown>): string {
  const parameters = new URLSearchParams();
  for (const name of FORWARDED_PARAMETERS) {
    const value = query[name];
    if (typeof value === 'string') parameters.set(name, value);
  }
  return `${SOURCE_LINK_RETURN_URL}?${parameters}`;
}
