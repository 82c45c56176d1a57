import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK_HOST } from '../../../../dev/backend/localAddresses';
import { sendRequest } from './httpRequests';

const MAX_BYTE_COUNT = 20 * 1024 * 1024;

let server: Server;

/** Returns the server's URL. */
async function startServer(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}

/** Returns the function that makes the next request's timeout expire. */
function mockTimeout() {
  const controller = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(controller.signal);
  return () => controller.abort(new DOMException('Timed out', 'TimeoutError'));
}

afterEach(() => {
  jest.restoreAllMocks();
  server.close().closeAllConnections();
});

describe('the timeout', () => {
  const expectedError = { kind: 'unavailable', message: expect.stringContaining('TimeoutError') };

  test('is 20 s', async () => {
    mockTimeout();

    await sendRequest(await startServer((_request, response) => response.end()));

    expect(AbortSignal.timeout).toHaveBeenCalledWith(20_000);
  });

  test('ends a request that gets no response', async () => {
    const url = await startServer(mockTimeout());

    await expect(sendRequest(url)).rejects.toMatchObject(expectedError);
  });

  test('ends a response whose body stalls', async () => {
    const expireTimeout = mockTimeout();
    // More than the socket buffers hold, so the write finishes only once the client is reading.
    const url = await startServer((_request, response) =>
      response.write(Buffer.alloc(MAX_BYTE_COUNT), expireTimeout),
    );

    await expect(sendRequest(url)).rejects.toMatchObject(expectedError);
  });
});

test('a response of 20 MB is read whole', async () => {
  const url = await startServer((_request, response) => response.end(Buffer.alloc(MAX_BYTE_COUNT)));

  expect((await sendRequest(url)).body.length).toBe(MAX_BYTE_COUNT);
});

test('a response over 20 MB is refused before it ends', async () => {
  const url = await startServer((_request, response) =>
    response.write(Buffer.alloc(MAX_BYTE_COUNT + 1)),
  );

  await expect(sendRequest(url)).rejects.toMatchObject({ kind: 'unreadable' });
});

test('a redirect is not followed', async () => {
  const url = await startServer((_request, response) =>
    response.writeHead(302, { Location: '/other' }).end(),
  );

  expect((await sendRequest(url)).status).toBe(302);
});
