import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { SOURCE_PROVIDERS, type SourceProvider } from '@tornante/core/history/activity';
import express from 'express';

import {
  getListenHost,
  startHttpServer,
  type StandIn,
  type StandInOptions,
} from '../../backend/standIn';
import { getSourceOrigin, SOURCE_DISPLAY_NAMES } from './controlClient';
import { createControlRouter } from './controlServer';
import { addDemoAccounts } from './generatedHistories';
import { CLIENT_ID, CLIENT_SECRET } from './oauthServer';
import { createSourceARouter } from './sourceAServer';
import { createSourceBRouter } from './sourceBServer';
import type { StandInState } from './standInAccount';

const SOURCES = {
  activitySourceA: { variablePrefix: 'ACTIVITY_SOURCE_A', createRouter: createSourceARouter },
  activitySourceB: { variablePrefix: 'ACTIVITY_SOURCE_B', createRouter: createSourceBRouter },
};

/** Tokens are kept between runs, or every restart would revoke the links in the emulator's data. */
async function loadState(statePath: string): Promise<StandInState> {
  if (existsSync(statePath)) return JSON.parse(await readFile(statePath, 'utf8'));
  const state = { accounts: [], tokenPairs: [] };
  addDemoAccounts(state);
  return state;
}

async function startSource(
  provider: SourceProvider,
  { addresses, dataDirectory }: StandInOptions,
): Promise<Omit<StandIn, 'secrets'>> {
  const { variablePrefix, createRouter } = SOURCES[provider];
  const statePath = path.join(dataDirectory, `${provider}.json`);
  const state = await loadState(statePath);
  const displayName = SOURCE_DISPLAY_NAMES[provider];
  const origin = getSourceOrigin(addresses, provider);
  const callbackUrl = `${addresses.functionsUrl}/sourceCallback`;

  const app = express()
    .disable('etag')
    .use(express.urlencoded())
    .use('/control', createControlRouter(state))
    .use(createRouter({ state, displayName, callbackUrl, origin }));
  const stopServer = await startHttpServer(
    app,
    addresses.ports[provider],
    getListenHost(addresses),
  );

  return {
    environment: {
      SOURCE_CALLBACK_URL: callbackUrl,
      [`${variablePrefix}_DISPLAY_NAME`]: displayName,
      [`${variablePrefix}_OAUTH_URL`]: `${origin}/oauth`,
      [`${variablePrefix}_API_URL`]: `${origin}/api`,
      [`${variablePrefix}_CLIENT_ID`]: CLIENT_ID,
      [`${variablePrefix}_DOWNLOAD_ORIGINS`]: origin,
    },
    async stop() {
      await stopServer();
      await writeFile(statePath, JSON.stringify(state));
    },
  };
}

/** Starts one server for each activity source. */
export async function startSourceStandIn(options: StandInOptions): Promise<StandIn> {
  const sources = await Promise.all(
    SOURCE_PROVIDERS.map((provider) => startSource(provider, options)),
  );
  const secrets = SOURCE_PROVIDERS.map((provider) => [provider, { clientSecret: CLIENT_SECRET }]);
  return {
    environment: Object.assign({}, ...sources.map(({ environment }) => environment)),
    secrets: { SOURCE_SECRETS: JSON.stringify(Object.fromEntries(secrets)) },
    async stop() {
      await Promise.all(sources.map((source) => source.stop()));
    },
  };
}
