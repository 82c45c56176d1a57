import { runWithTestBackend } from '../dev/backend/localBackend';
import { runProgram, runScript } from './runScript';

runScript(() =>
  runWithTestBackend(async ({ logPath }) => {
    const exitCode = await runProgram('npx', ['jest', ...process.argv.slice(2)]);
    if (exitCode !== 0) console.error(`Function logs: ${logPath}`);
    return exitCode;
  }),
);
