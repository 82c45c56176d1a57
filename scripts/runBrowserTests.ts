import { runWithPreview } from './browser/previewServer';
import { runProgram, runScript } from './runScript';

runScript(() =>
  runWithPreview(() =>
    runProgram('npx', ['jest', '--config', 'jest.browser.config.js', ...process.argv.slice(2)]),
  ),
);
