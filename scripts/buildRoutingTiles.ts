import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { SetupError } from '../dev/backend/prerequisites';
import { PROJECT_DIRECTORY } from './functionsBundle';
import { buildTiles } from './routingTiles/tileBuild';
import { runScript } from './runScript';

const USAGE =
  'Usage: npm run build:routing-tiles -- OSM_FILE ELEVATION_DIRECTORY [--output DIRECTORY]';
const DEFAULT_OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'functions/routing-tiles');

/** npm runs scripts in the project directory, and names the caller's in INIT_CWD. */
function resolveArgument(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

async function measureTileBytes(directory: string): Promise<number> {
  const filePaths = await readdir(directory, { recursive: true });
  const tilePaths = filePaths.filter((filePath) => filePath.endsWith('.gph'));
  const stats = await Promise.all(tilePaths.map((tile) => stat(path.join(directory, tile))));
  return stats.reduce((byteCount, { size }) => byteCount + size, 0);
}

runScript(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY } },
  });
  if (positionals.length !== 2) throw new SetupError(USAGE);
  const [osmPath, elevationDirectory] = positionals.map(resolveArgument);
  const outputDirectory = resolveArgument(values.output);

  const { bounds } = await buildTiles({ osmPath, elevationDirectory, outputDirectory });

  const sizeMb = ((await measureTileBytes(outputDirectory)) / 1e6).toFixed(1);
  const [south, west, north, east] = [bounds.south, bounds.west, bounds.north, bounds.east].map(
    (degrees) => degrees.toFixed(3),
  );
  console.log(`Wrote ${sizeMb} MB of tiles to ${outputDirectory}`);
  console.log(`They cover latitudes ${south} to ${north} and longitudes ${west} to ${east}`);
});
