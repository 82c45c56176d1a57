import path from 'node:path';

import express from 'express';

import type { LocalAddresses } from '../../dev/backend/localAddresses';
import { runWithTestBackend } from '../../dev/backend/localBackend';
import { startHttpServer } from '../../dev/backend/standIn';
import { DEV_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/runner/expoServer';
import { runProgram } from '../runScript';

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'artifacts/preview');

async function exportPreview(): Promise<void> {
  const exitCode = await runProgram(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    },
  );
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

/** Runs `task` while the browser preview is served on the app port of an empty test backend. */
export async function runWithPreview<Result>(
  task: (addresses: LocalAddresses) => Promise<Result>,
): Promise<Result> {
  await exportPreview();
  return runWithTestBackend(async ({ addresses }) => {
    const server = express()
      .use(express.static(OUTPUT_DIRECTORY))
      .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }));
    const stopServer = await startHttpServer(server, addresses.ports.app);
    try {
      return await task(addresses);
    } finally {
      await stopServer();
    }
  });
}
