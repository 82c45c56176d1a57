import type { CallableContract } from '@tornante/core/api/callableContract';
import type { z } from 'zod';

type Callable = Pick<CallableContract<z.ZodType, unknown>, 'name'>;

const connectedFetch = globalThis.fetch;

function restoreFetch() {
  globalThis.fetch = connectedFetch;
}

afterEach(restoreFetch);

function failNextCall({ name }: Callable, { reachesServer }: { reachesServer: boolean }) {
  globalThis.fetch = async (resource, options) => {
    if (!String(resource).endsWith(`/${name}`)) return connectedFetch(resource, options);
    restoreFetch();
    if (reachesServer) await connectedFetch(resource, options);
    throw new TypeError('Network request failed');
  };
}

/** The next call of `callable` fails before it reaches the server. */
export function dropNextRequest(callable: Callable) {
  failNextCall(callable, { reachesServer: false });
}

/** The server completes the next call of `callable`, but the response never arrives. */
export function dropNextResponse(callable: Callable) {
  failNextCall(callable, { reachesServer: true });
}
