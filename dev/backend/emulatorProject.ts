import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import firebaseConfig from '../../firebase.json';
import { PROJECT_DIRECTORY } from '../../scripts/functionsBundle';
import { LOOPBACK_HOST, type LocalAddresses } from './localAddresses';
import { getListenHost, type StandIn } from './standIn';

export const CLI_CONFIG_DIRECTORY = 'config';

/**
 * The CLI gets a configuration of its own. It holds no login, so the emulators cannot reach a real
 * project, and it marks the message of the day as fetched, so the CLI does not request it.
 */
async function writeCliConfig(directory: string): Promise<void> {
  const storeDirectory = path.join(directory, CLI_CONFIG_DIRECTORY, 'configstore');
  await mkdir(storeDirectory, { recursive: true });
  const config = { motd: { fetched: Date.now() } };
  await writeFile(path.join(storeDirectory, 'firebase-tools.json'), JSON.stringify(config));
}

function formatDotenv(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

function buildEmulatorConfig(addresses: LocalAddresses): object {
  const { ports } = addresses;
  const host = getListenHost(addresses);
  return {
    firestore: { rules: firebaseConfig.firestore.rules },
    functions: { source: 'functions', runtime: firebaseConfig.functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/**
 * Writes a Firebase project for the emulators into `directory`, so that local ports and stand-in
 * secrets never sit beside the deployable functions package.
 */
export async function writeEmulatorProject(
  directory: string,
  addresses: LocalAddresses,
  { environment, secrets }: Omit<StandIn, 'stop'>,
): Promise<void> {
  await rm(directory, { recursive: true, force: true });
  await mkdir(path.join(directory, 'functions'), { recursive: true });
  await writeCliConfig(directory);
  for (const file of [firebaseConfig.firestore.rules, 'functions/package.json']) {
    await copyFile(path.join(PROJECT_DIRECTORY, file), path.join(directory, file));
  }
  await writeFile(
    path.join(directory, 'firebase.json'),
    JSON.stringify(buildEmulatorConfig(addresses)),
  );
  await writeFile(path.join(directory, 'functions/.env.local'), formatDotenv(environment));
  await writeFile(path.join(directory, 'functions/.secret.local'), formatDotenv(secrets));
}
