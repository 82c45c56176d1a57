import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { context } from 'esbuild';

import { getFunctionsBuildOptions, PROJECT_DIRECTORY } from '../../scripts/functionsBundle';
import { startBillingStandIn } from '../standIns/billing/startBillingStandIn';
import { startLanguageModelStandIn } from '../standIns/coach/startLanguageModelStandIn';
import { startRoutingStandIn } from '../standIns/routing/startRoutingStandIn';
import { startSourceStandIn } from '../standIns/sources/startSourceStandIn';
import { getAdminEnvironment, getMetadataEnvironment } from './adminEnvironment';
import { getTestBasePort } from './basePort';
import { startEmulatorProcess } from './emulatorProcess';
import { writeEmulatorProject } from './emulatorProject';
import { getLocalAddresses, type LocalAddresses } from './localAddresses';
import { checkPortIsFree, checkPrerequisites, SetupError } from './prerequisites';
import type { StandInOptions } from './standIn';
import { waitForStopSignal } from './stopSignal';

const STAND_IN_STARTERS = [
  startSourceStandIn,
  startLanguageModelStandIn,
  startBillingStandIn,
  startRoutingStandIn,
];

export interface LocalBackendOptions extends StandInOptions {
  /** Keeps emulator data in `dataDirectory` between runs, and rebuilds the functions on change. */
  isDevelopment: boolean;
  /** Discards what `dataDirectory` holds. */
  isEmpty: boolean;
}

export interface LocalBackend {
  addresses: LocalAddresses;
  logPath: string;
  stop(): Promise<void>;
}

/**
 * Starts the stand-ins and the emulators. It also sets this process's environment as the functions
 * have it, so server code that is imported afterwards, here or in a child, uses this backend.
 */
export async function startLocalBackend(options: LocalBackendOptions): Promise<LocalBackend> {
  const { addresses, dataDirectory, isDevelopment, isEmpty } = options;
  checkPrerequisites();
  await Promise.all(Object.values(addresses.ports).map(checkPortIsFree));
  if (isEmpty) await rm(dataDirectory, { recursive: true, force: true });
  await mkdir(dataDirectory, { recursive: true });

  const standIns = await Promise.all(
    STAND_IN_STARTERS.map((startStandIn) => startStandIn(options)),
  );
  const environment = Object.assign(
    getMetadataEnvironment(addresses),
    ...standIns.map((standIn) => standIn.environment),
  );
  const secrets = Object.assign({}, ...standIns.map((standIn) => standIn.secrets));

  const directory = path.join(PROJECT_DIRECTORY, 'artifacts/emulators', addresses.projectId);
  await writeEmulatorProject(directory, addresses, { environment, secrets });
  const bundler = await context(getFunctionsBuildOptions(path.join(directory, 'functions')));
  await bundler.rebuild();
  if (isDevelopment) await bundler.watch();

  const exportDirectory = path.join(dataDirectory, 'emulators');
  await mkdir(exportDirectory, { recursive: true });
  const emulators = await startEmulatorProcess(
    directory,
    addresses,
    isDevelopment ? ['--import', exportDirectory, '--export-on-exit'] : [],
  );
  Object.assign(process.env, environment, secrets, getAdminEnvironment(addresses));

  return {
    addresses,
    logPath: emulators.logPath,
    async stop() {
      await emulators.stop();
      await Promise.all([bundler.dispose(), ...standIns.map((standIn) => standIn.stop())]);
    },
  };
}

/** Runs `task` against an empty backend on the test ports, and stops the backend afterwards. */
export async function runWithTestBackend<Result>(
  task: (backend: LocalBackend) => Promise<Result>,
): Promise<Result> {
  const addresses = getLocalAddresses(getTestBasePort());
  const dataDirectory = path.join(PROJECT_DIRECTORY, 'artifacts/stand-ins', addresses.projectId);
  const stopRequest = waitForStopSignal();
  const backend = await startLocalBackend({
    addresses,
    dataDirectory,
    isDevelopment: false,
    isEmpty: true,
  });
  try {
    return await Promise.race([
      task(backend),
      stopRequest.then((signal) => Promise.reject(new SetupError(`Stopped by ${signal}.`))),
    ]);
  } finally {
    await backend.stop();
  }
}
