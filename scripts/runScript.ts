import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { SetupError } from '../dev/backend/prerequisites';
import { PROJECT_DIRECTORY } from './functionsBundle';

/** Runs a script's main function and exits with the code that it returns. */
export function runScript(main: () => Promise<number | void>): void {
  main().then(
    (exitCode) => process.exit(exitCode ?? 0),
    (error: unknown) => {
      console.error(error instanceof SetupError ? error.message : error);
      process.exit(1);
    },
  );
}

/** Runs a program in the project directory with inherited output, and returns its exit code. */
export async function runProgram(
  program: string,
  programArguments: string[],
  options: SpawnOptions = {},
): Promise<number> {
  const child = spawn(program, programArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
