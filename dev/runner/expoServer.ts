import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import { LOOPBACK_HOST, type LocalAddresses } from '../backend/localAddresses';

export const DEV_DIRECTORY = path.resolve(__dirname, '..');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo, downloading its debugger or writing a tsconfig.json. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Serves the dev entry to phones and to the browser preview. */
export function startExpoServer({ host, ports }: LocalAddresses): ChildProcess {
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', hostOption, '--port', String(ports.app)],
    {
      cwd: DEV_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...process.env, ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
  );
}
