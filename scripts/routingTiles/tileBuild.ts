import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { SetupError } from '../../dev/backend/prerequisites';
import {
  MANIFEST_FILE_NAME,
  type TileManifest,
} from '../../functions/src/routes/engine/tileManifest';
import { buildValhallaConfig } from '../../functions/src/routes/engine/valhallaConfig';
import { PROJECT_DIRECTORY } from '../functionsBundle';
import { prepareElevation } from './elevationFiles';
import { extractRoadNetwork } from './roadNetwork';

const executeFile = promisify(execFile);

const VALHALLA_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/valhalla');

export interface TileBuildOptions {
  osmPath: string;
  elevationDirectory: string;
  outputDirectory: string;
}

/** The package's CLI exits with 0 when a signal kills the builder, so the builder is run directly. */
async function runTileBuilder(configPath: string, osmPath: string): Promise<void> {
  const { stdout: binaryDirectory } = await executeFile(VALHALLA_CLI_PATH, ['print_bin_path']);
  const { stderr: log } = await executeFile(
    path.join(binaryDirectory.trim(), 'valhalla_build_tiles'),
    ['--config', configPath, osmPath],
    { maxBuffer: Infinity },
  );
  // The builder only warns about unusable elevation, and then stores every road at -500 m.
  const elevationWarning = /.*Corrupt elevation.*/.exec(log);
  if (elevationWarning) throw new SetupError(`valhalla_build_tiles: ${elevationWarning[0]}`);
}

async function checkPaths(options: TileBuildOptions): Promise<void> {
  const { osmPath, elevationDirectory, outputDirectory } = options;
  for (const inputPath of [osmPath, elevationDirectory]) {
    if (!existsSync(inputPath)) throw new SetupError(`${inputPath} does not exist`);
  }
  const fileNames = existsSync(outputDirectory) ? await readdir(outputDirectory) : [];
  const holdsOnlyTiles = fileNames.every((name) =>
    [MANIFEST_FILE_NAME, '0', '1', '2'].includes(name),
  );
  if (!holdsOnlyTiles) {
    throw new SetupError(`${outputDirectory} holds other files than tiles and would be replaced`);
  }
}

/** Builds the tiles of a region. It replaces `outputDirectory` only once the build has succeeded. */
export async function buildTiles(options: TileBuildOptions): Promise<TileManifest> {
  const { osmPath, elevationDirectory, outputDirectory } = options;
  await checkPaths(options);
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'tornante-tile-build-'));
  try {
    const roadsPath = path.join(workDirectory, 'roads.osm');
    const { bounds, cellNames } = await extractRoadNetwork(osmPath, roadsPath);
    const preparedElevationDirectory = path.join(workDirectory, 'elevation');
    await prepareElevation(cellNames, elevationDirectory, preparedElevationDirectory);

    const tileDirectory = path.join(workDirectory, 'tiles');
    const configPath = path.join(workDirectory, 'valhalla.json');
    const config = {
      ...buildValhallaConfig(tileDirectory),
      additional_data: { elevation: preparedElevationDirectory },
      logging: { type: 'std_err', color: false },
    };
    await writeFile(configPath, JSON.stringify(config));
    await runTileBuilder(configPath, roadsPath);

    await rm(outputDirectory, { recursive: true, force: true });
    await cp(tileDirectory, outputDirectory, { recursive: true });
    // Written last: a directory with a manifest is complete.
    const manifest: TileManifest = { bounds };
    await writeFile(path.join(outputDirectory, MANIFEST_FILE_NAME), JSON.stringify(manifest));
    return manifest;
  } finally {
    await rm(workDirectory, { recursive: true, force: true });
  }
}
