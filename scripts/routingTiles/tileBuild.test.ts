import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildTiles, type TileBuildOptions } from './tileBuild';
import { writeOsmFile } from './writeOsmFile';

let directory: string;
let options: TileBuildOptions;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'tornante-build-'));
  options = {
    osmPath: path.join(directory, 'region.osm'),
    elevationDirectory: directory,
    outputDirectory: path.join(directory, 'tiles'),
  };
  await writeOsmFile(options.osmPath, [
    { type: 'node', id: 1, lat: 45.5, lon: 10.99 },
    { type: 'node', id: 2, lat: 45.5, lon: 11.01 },
    { type: 'node', id: 3, lat: 50, lon: 20, tags: { natural: 'peak' } },
    { type: 'way', id: 1, refs: [1, 2], tags: { highway: 'primary' } },
  ]);
});

afterEach(() => rm(directory, { recursive: true }));

test('names every cell that has roads and no elevation file', async () => {
  await expect(buildTiles(options)).rejects.toThrow(/no SRTM file for N45E010, N45E011$/);
});

test('names an elevation archive that cannot be read', async () => {
  await writeFile(path.join(directory, 'N45E010.hgt.zip'), '<html>Sign in</html>');
  await writeFile(path.join(directory, 'N45E011.hgt.zip'), '<html>Sign in</html>');

  await expect(buildTiles(options)).rejects.toThrow(/Cannot read .*N45E010\.hgt\.zip/);
});

test('refuses an extract without roads', async () => {
  await writeOsmFile(options.osmPath, []);

  await expect(buildTiles(options)).rejects.toThrow('holds no roads or paths');
});

test('a failed build leaves the previous tiles', async () => {
  await mkdir(path.join(options.outputDirectory, '2'), { recursive: true });

  await expect(buildTiles(options)).rejects.toThrow();

  expect(await readdir(options.outputDirectory)).toEqual(['2']);
});

test('refuses to replace a directory that holds other files', async () => {
  await expect(buildTiles({ ...options, outputDirectory: directory })).rejects.toThrow(
    'holds other files than tiles',
  );
});
