import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { LOOPBACK_HOST } from '../../../../dev/backend/localAddresses';
import { buildDailyRides } from '../../../../dev/standIns/sources/generatedHistories';
import { CLIENT_ID, CLIENT_SECRET } from '../../../../dev/standIns/sources/oauthServer';
import { createSourceARouter } from '../../../../dev/standIns/sources/sourceAServer';
import { createSourceBRouter } from '../../../../dev/standIns/sources/sourceBServer';
import {
  addAccount,
  type StandInActivity,
  type StandInState,
} from '../../../../dev/standIns/sources/standInAccount';
import type { SourceConfig } from '../sourceConfig';
import * as sourceAClient from './sourceAClient';
import * as sourceBClient from './sourceBClient';
import type { AccessTokenRunner } from './sourceClient';

const SOURCE_A = {
  name: 'A',
  createClient: sourceAClient.createSourceAClient,
  createRouter: createSourceARouter,
};
const SOURCE_B = {
  name: 'B',
  createClient: sourceBClient.createSourceBClient,
  createRouter: createSourceBRouter,
};
const TOKENS = {
  accessToken: 'access',
  refreshToken: 'refresh',
  expiresAt: '2100-01-01T00:00:00.000Z',
};
const runWithAccessToken: AccessTokenRunner = (request) => request(TOKENS.accessToken);

let server: Server | undefined;
afterEach(() => {
  server?.close().closeAllConnections();
  server = undefined;
});

/** A client for a stand-in in this process, whose one account has authorized `TOKENS`. */
async function connectClient(
  { createClient, createRouter }: typeof SOURCE_A,
  activities: StandInActivity[] = [],
  configOverrides: Partial<SourceConfig> = {},
) {
  const state: StandInState = { accounts: [], tokenPairs: [] };
  const account = addAccount(state, activities);
  const pair = {
    ...TOKENS,
    accountId: account.id,
    expiresAtMs: Infinity,
    scope: '',
    parentRefreshToken: null,
  };
  state.tokenPairs.push(pair);

  const app = express().use(express.urlencoded());
  server = app.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const origin = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  const settings = { displayName: 'Source', callbackUrl: `${origin}/callback` };
  app.use(createRouter({ ...settings, state, origin }));
  const client = createClient({
    ...settings,
    oauthUrl: `${origin}/oauth`,
    apiUrl: `${origin}/api`,
    clientId: CLIENT_ID,
    clientSecret: CLIENT_SECRET,
    downloadOrigins: [origin],
    ...configOverrides,
  });
  const fetchNewestRecordings = async () =>
    (await client.listActivities(runWithAccessToken, null)).activities[0].fetchRecordings();
  return { client, account, pair, fetchNewestRecordings };
}

describe.each([SOURCE_A, SOURCE_B])('source $name', (source) => {
  test('paging reaches every activity, also where two share a start across pages', async () => {
    const rides = buildDailyRides(205);
    rides[200].startAt = rides[199].startAt;
    const { client } = await connectClient(source, rides);

    const externalIds = new Set<string>();
    let cursor: number | null = null;
    do {
      const page = await client.listActivities(runWithAccessToken, cursor);
      for (const { externalId } of page.activities) externalIds.add(externalId);
      cursor = page.nextCursor;
    } while (cursor !== null);

    expect([...externalIds]).toEqual(rides.map(({ id }) => String(id)));
  });

  describe('a list entry with an invalid ID', () => {
    const [firstRide, secondRide] = buildDailyRides(2);
    const rides = [{ ...firstRide, id: NaN }, secondRide];

    test('does not fail its page', async () => {
      const { client } = await connectClient(source, rides);
      const { activities } = await client.listActivities(runWithAccessToken, null);
      expect(activities.at(-1)?.externalId).toBe(String(secondRide.id));
    });

    test('is an unreadable activity', async () => {
      const { fetchNewestRecordings } = await connectClient(source, rides);
      await expect(fetchNewestRecordings()).rejects.toMatchObject({ kind: 'unreadable' });
    });
  });

  test('a ride arrives with its name, start and samples', async () => {
    const [ride] = buildDailyRides(1);
    const { fetchNewestRecordings } = await connectClient(source, [ride]);
    const [{ name, startAt, stream }] = await fetchNewestRecordings();
    expect({ name, startAt, distanceKm: Math.round(stream.distanceM!.at(-1)! / 1000) }).toEqual({
      name: 'Lap of the lake',
      startAt: ride.startAt,
      distanceKm: 19,
    });
  });

  test('a manual activity needs no download', async () => {
    const { account, fetchNewestRecordings } = await connectClient(source, [
      { ...buildDailyRides(1)[0], variant: 'manual' },
    ]);
    expect(await fetchNewestRecordings()).toMatchObject([{ isManual: true }]);
    expect(account.counters.downloadCount).toBe(0);
  });

  test('an unknown refresh token is a rejected grant', async () => {
    const { client } = await connectClient(source);
    await expect(client.refreshTokens('unknown')).rejects.toMatchObject({ kind: 'grantRejected' });
  });

  test('a wrong client secret is not a rejected grant', async () => {
    const { client } = await connectClient(source, [], { clientSecret: 'wrong' });
    await expect(client.refreshTokens(TOKENS.refreshToken)).rejects.toMatchObject({
      kind: 'unavailable',
    });
  });

  test('a refused connection is an outage', async () => {
    const { client } = await connectClient(source);
    await once(server!.close(), 'close');
    await expect(client.listActivities(runWithAccessToken, null)).rejects.toMatchObject({
      kind: 'unavailable',
    });
  });

  test('revocation works after the access token has expired', async () => {
    const { client, account, pair } = await connectClient(source);
    pair.expiresAtMs = 0;
    await client.revokeTokens(TOKENS);
    expect(account.counters.revocationCount).toBe(1);
  });
});

describe('source A', () => {
  const now = new Date('2026-05-02T08:20:00Z');

  test.each([
    ['the next quarter hour', '101,500', '2026-05-02T08:30:00Z'],
    ['midnight UTC once the daily limit is reached', '40,1000', '2026-05-03T00:00:00Z'],
  ])('a rate limit resets at %s', (_description, usage, expectedTime) => {
    const headers = new Headers({
      'X-ReadRateLimit-Limit': '100,1000',
      'X-ReadRateLimit-Usage': usage,
    });
    expect(sourceAClient.readRetryTime(headers, now)).toEqual(new Date(expectedTime));
  });

  test('a rate limit without headers resets at the next quarter hour', () => {
    expect(sourceAClient.readRetryTime(new Headers(), now)).toEqual(
      new Date('2026-05-02T08:30:00Z'),
    );
  });

  test('an activity whose streams are not found imports its totals', async () => {
    const { client, account } = await connectClient(SOURCE_A, buildDailyRides(1));
    const { activities } = await client.listActivities(runWithAccessToken, null);
    account.activities = [];
    expect(await activities[0].fetchRecordings()).toMatchObject([{ isManual: true }]);
  });
});

describe('source B', () => {
  test('a rate limit resets after the seconds in its header', () => {
    const retryAt = sourceBClient.readRetryTime(
      new Headers({ 'X-RateLimit-Reset': '90' }),
      new Date('2026-05-02T08:20:00Z'),
    );
    expect(retryAt).toEqual(new Date('2026-05-02T08:21:30Z'));
  });

  test('a rate limit resets within a day, whatever its header says', () => {
    const headers = new Headers({ 'X-RateLimit-Reset': '1777708800' });
    expect(sourceBClient.readRetryTime(headers, new Date('2026-05-02T08:00:00Z'))).toEqual(
      new Date('2026-05-03T08:00:00Z'),
    );
  });

  test('a planned workout is not listed', async () => {
    const { client } = await connectClient(SOURCE_B, [
      { ...buildDailyRides(1)[0], variant: 'planned' },
    ]);
    expect((await client.listActivities(runWithAccessToken, null)).activities).toEqual([]);
  });

  test('a file download carries no access token', async () => {
    const { account, fetchNewestRecordings } = await connectClient(SOURCE_B, buildDailyRides(1));
    await fetchNewestRecordings();
    expect(account.counters).toMatchObject({ downloadCount: 1, authorizedDownloadCount: 0 });
  });

  test('a file on an origin that is not configured is not requested', async () => {
    const { account, fetchNewestRecordings } = await connectClient(SOURCE_B, buildDailyRides(1), {
      downloadOrigins: [],
    });
    await expect(fetchNewestRecordings()).rejects.toThrow('downloadOrigins does not include');
    expect(account.counters.downloadCount).toBe(0);
  });
});
