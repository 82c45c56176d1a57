import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { LOOPBACK_HOST, type LocalAddresses } from './localAddresses';

/** A local replacement for an outside service, and the settings that point the functions at it. */
export interface StandIn {
  environment: Record<string, string>;
  secrets: Record<string, string>;
  stop(): Promise<void>;
}

export interface StandInOptions {
  addresses: LocalAddresses;
  /** For files that the stand-in generates or keeps. It persists between runs of `npm run dev`. */
  dataDirectory: string;
}

export function getListenHost({ host }: LocalAddresses): string {
  return host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
}

/** Starts an HTTP server and returns the function that stops it. */
export async function startHttpServer(
  handleRequest: RequestListener,
  port: number,
  listenHost = LOOPBACK_HOST,
): Promise<() => Promise<void>> {
  const server = createServer(handleRequest).listen(port, listenHost);
  await once(server, 'listening');
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
