import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import functionsPackage from '../functions/package.json';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Bundles `core` and the pure JavaScript libraries; the package's `dependencies` stay external. */
export function getFunctionsBuildOptions(packageDirectory: string): BuildOptions {
  return {
    entryPoints: [path.join(PROJECT_DIRECTORY, 'functions/src/index.ts')],
    outfile: path.join(packageDirectory, functionsPackage.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(functionsPackage.dependencies),
    logLevel: 'warning',
  };
}
