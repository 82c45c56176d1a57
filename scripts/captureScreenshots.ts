import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium, openPreviewPage } from './browser/chromium';
import { runWithPreview } from './browser/previewServer';
import { runScript } from './runScript';
import { RESERVED_ID } from './screenshots/backendFaults';
import { captureScene, SCREENSHOT_DIRECTORY } from './screenshots/captureScene';
import type { Scene } from './screenshots/scene';

const SCENE_DIRECTORY = path.join(__dirname, 'screenshots');

async function loadScenes(namePattern: RegExp): Promise<Scene[]> {
  const fileNames = (await readdir(SCENE_DIRECTORY)).filter((name) => name.endsWith('.scenes.ts'));
  const modules: { scenes: Scene[] }[] = await Promise.all(
    fileNames.map((name) => import(path.join(SCENE_DIRECTORY, name))),
  );
  return modules.flatMap(({ scenes }) => scenes).filter(({ name }) => namePattern.test(name));
}

function logUnexpectedCrash(message: string): void {
  if (message.startsWith('Crash report') && !message.includes(RESERVED_ID)) console.error(message);
}

// Usage: npm run screenshots -- [SCENE_NAME_PATTERN]
runScript(() =>
  runWithPreview(async (addresses) => {
    const { seedDemoData } = await import('../dev/demo/seedDemoData');
    const demo = await seedDemoData(addresses);
    const browser = await launchChromium();
    const page = await openPreviewPage(browser, addresses);
    page.on('pageerror', (error) => console.error(error));
    page.on('console', (message) => logUnexpectedCrash(message.text()));

    let failureCount = 0;
    for (const scene of await loadScenes(new RegExp(process.argv[2] ?? ''))) {
      try {
        await captureScene(scene, { page, demo, addresses });
        console.log(`captured ${scene.name}`);
      } catch (error) {
        failureCount += 1;
        console.error(`FAILED ${scene.name}: ${error}`);
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, `${scene.name}-FAILED.png`),
        });
      }
    }
    await browser.close();
    console.log(`Screenshots are in ${SCREENSHOT_DIRECTORY}`);
    return failureCount === 0 ? 0 : 1;
  }),
);
