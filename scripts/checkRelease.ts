import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../dev/runner/expoServer';
import { PROJECT_DIRECTORY } from './functionsBundle';
import { runProgram, runScript } from './runScript';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'artifacts/release');
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/(dev|test|scripts|functions)\/|node_modules\/(h3-js|htmlparser2)\//;

async function checkBundle(platform: string): Promise<boolean> {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const [mapName] = (await readdir(directory)).filter((name) => name.endsWith('.map'));
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(path.join(directory, mapName), 'utf8'),
  );
  const { size } = await stat(path.join(directory, path.basename(mapName, '.map')));
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB`);
  for (const source of forbiddenSources) console.error(`${platform} bundle contains ${source}`);
  return sources.includes('/src/App.tsx') && forbiddenSources.length === 0;
}

// Exports the release entry for both phones, and checks that it holds no dev, test or server code.
runScript(async () => {
  const exitCode = await runProgram(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
      ...process.argv.slice(2),
    ],
    { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
  if (exitCode !== 0) return exitCode;
  const results = await Promise.all(PLATFORMS.map(checkBundle));
  return results.every(Boolean) ? 0 : 1;
});
