import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from './localAddresses';

/** A problem with the developer's machine: reported in one line, without a stack trace. */
export class SetupError extends Error {}

export function findExecutable(name: string): string | null {
  const { status, stdout } = spawnSync('which', [name], { encoding: 'utf8' });
  return status === 0 ? stdout.trim() : null;
}

export function checkPrerequisites(): void {
  if (!findExecutable('java')) throw new SetupError('java is not on PATH: install Java 17.');
  if (!findExecutable('firebase')) {
    throw new SetupError('firebase is not on PATH: run `npm install --global firebase-tools@14`.');
  }
}

export async function checkPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new SetupError(`Port ${port} is in use: free it, or set TORNANTE_BASE_PORT.`);
  }
  await once(server.close(), 'close');
}
