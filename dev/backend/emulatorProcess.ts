import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { getMetadataEnvironment } from './adminEnvironment';
import { CLI_CONFIG_DIRECTORY } from './emulatorProject';
import type { LocalAddresses } from './localAddresses';
import { SetupError } from './prerequisites';

const FUNCTION_DISCOVERY_TIMEOUT_SEC = 120;

export interface EmulatorProcess {
  logPath: string;
  stop(): Promise<void>;
}

/** Starts the Auth, Firestore and Functions emulators of the project in `directory`. */
export async function startEmulatorProcess(
  directory: string,
  addresses: LocalAddresses,
  extraArguments: string[],
): Promise<EmulatorProcess> {
  const logPath = path.join(directory, 'emulators.log');
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      addresses.projectId,
      ...extraArguments,
    ],
    {
      cwd: directory,
      // A process group of its own: Ctrl-C must reach the CLI once, or it skips the data export.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        ...getMetadataEnvironment(addresses),
        XDG_CONFIG_HOME: path.join(directory, CLI_CONFIG_DIRECTORY),
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTION_DISCOVERY_TIMEOUT_SEC),
      },
    },
  );
  const log = createWriteStream(logPath);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  const exit = once(child, 'exit');

  async function stopEmulators(): Promise<void> {
    child.kill('SIGINT');
    await exit;
  }

  const isReady = await new Promise<boolean>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve(true);
      if (line.includes('Failed to load function definition')) resolve(false);
    });
    child.once('exit', () => resolve(false));
  });
  if (!isReady) {
    await stopEmulators();
    throw new SetupError(`The Firebase emulators did not start: see ${logPath}`);
  }
  return { logPath, stop: stopEmulators };
}
