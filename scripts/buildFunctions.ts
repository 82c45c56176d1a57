import path from 'node:path';

import { buildSync } from 'esbuild';

import { getFunctionsBuildOptions, PROJECT_DIRECTORY } from './functionsBundle';

buildSync(getFunctionsBuildOptions(path.join(PROJECT_DIRECTORY, 'functions')));
