import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { gunzipSync, unzipSync } from 'fflate';

import { SetupError } from '../../dev/backend/prerequisites';
import {
  decodeHgt,
  encodeHgt,
  fillVoids,
  ONE_ARC_SECOND_SIZE,
  resampleGrid,
} from './elevationCell';

/** Matches `N42E001.hgt`, `N42E001.SRTMGL1.hgt.zip`, `n42e001.hgt.gz` and `N42E001.zip`. */
const CELL_FILE_PATTERN = /^([NS]\d\d[EW]\d{3})(\.\w+)?\.(hgt|zip|hgt\.zip|hgt\.gz)$/i;

function getFileCellName(filePath: string): string | undefined {
  return CELL_FILE_PATTERN.exec(path.basename(filePath))?.[1].toUpperCase();
}

function decompressHgt(bytes: Uint8Array, filePath: string): Uint8Array {
  if (/\.gz$/i.test(filePath)) return gunzipSync(bytes);
  if (!/\.zip$/i.test(filePath)) return bytes;
  const [entry] = Object.values(
    unzipSync(bytes, { filter: ({ name }) => getFileCellName(name) === getFileCellName(filePath) }),
  );
  if (!entry) throw new Error(`the archive holds no ${getFileCellName(filePath)}.hgt`);
  return entry;
}

async function readHgtBytes(filePath: string): Promise<Uint8Array> {
  try {
    return decompressHgt(await readFile(filePath), filePath);
  } catch (error) {
    throw new SetupError(`Cannot read ${filePath}: ${(error as Error).message}`);
  }
}

/** Writes each cell as Valhalla reads it: 1 arc-second, without voids, at `N42/N42E001.hgt`. */
export async function prepareElevation(
  cellNames: string[],
  sourceDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const filePaths = await readdir(sourceDirectory, { recursive: true });
  const pathByCell = new Map(filePaths.map((filePath) => [getFileCellName(filePath), filePath]));
  const missingCells = cellNames.filter((cellName) => !pathByCell.has(cellName));
  if (missingCells.length > 0) {
    throw new SetupError(`${sourceDirectory} has no SRTM file for ${missingCells.join(', ')}`);
  }
  for (const [cellName, relativePath] of pathByCell) {
    if (!cellName || !cellNames.includes(cellName)) continue;
    const filePath = path.join(sourceDirectory, relativePath);
    const grid = decodeHgt(await readHgtBytes(filePath), filePath);
    fillVoids(grid);
    const latitudeDirectory = path.join(outputDirectory, cellName.slice(0, 3));
    await mkdir(latitudeDirectory, { recursive: true });
    await writeFile(
      path.join(latitudeDirectory, `${cellName}.hgt`),
      encodeHgt(grid.size === ONE_ARC_SECOND_SIZE ? grid : resampleGrid(grid, ONE_ARC_SECOND_SIZE)),
    );
  }
}
