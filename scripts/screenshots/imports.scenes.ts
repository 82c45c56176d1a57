import { zipSync } from 'fflate';
import type { Page, Route } from 'playwright-core';

import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import { encodeFitActivity } from '../../dev/recordings/encodeFitActivity';
import { encodeGpxActivity } from '../../dev/recordings/encodeGpxActivity';
import { COURSES } from '../../dev/region/courses';
import { simulateRecording } from '../../dev/region/simulateRecording';
import { clickControl, openScreen, waitForText, type Scene, type SceneContext } from './scene';

/** Later requests pass, since the scenes that follow use the same page. */
async function interceptNextImport(
  page: Page,
  handleRoute: (route: Route) => unknown,
): Promise<void> {
  let requestCount = 0;
  await page.route('**/importActivityFile', (route) =>
    ++requestCount === 1 ? handleRoute(route) : route.fallback(),
  );
}

/** Long before the demo history, so that importing it changes no recent figure. */
function simulateOldRide(day: number) {
  const startAt = new Date(Date.UTC(2021, 5, day, 8)).toISOString();
  return simulateRecording({ course: COURSES.lakeLoop, startAt, seed: day, intensity: 0.5 });
}

async function chooseFiles(page: Page, bytesByName: Record<string, Uint8Array>): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickControl(page, 'Choose files'),
  ]);
  await chooser.setFiles(
    Object.entries(bytesByName).map(([name, bytes]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

function chooseArchive(page: Page): Promise<void> {
  const fit = encodeFitActivity(simulateOldRide(1));
  const entries = Array.from({ length: 24 }, (_, index) => [
    `activities/${8231001 + index}.fit`,
    fit,
  ]);
  return chooseFiles(page, {
    'notes.txt': Buffer.from('notes'),
    'export.zip': zipSync(Object.fromEntries(entries)),
  });
}

/** The request is left unanswered, which holds the import at its second file. */
async function startStalledImport(page: Page): Promise<void> {
  await interceptNextImport(page, () => {});
  await chooseArchive(page);
  await waitForText(page, 'Importing 2 of 25');
}

const importScreen = {
  email: DEMO_EMAILS.subscriber,
  open: ({ page }: SceneContext) => openScreen(page, 'ImportFiles'),
};

export const scenes: Scene[] = [
  {
    ...importScreen,
    name: 'import',
    hasAllStates: true,
    prepare: ({ page }) => waitForText(page, 'Bring in your rides'),
  },
  {
    ...importScreen,
    name: 'import-running',
    prepare: ({ page }) => startStalledImport(page),
  },
  {
    ...importScreen,
    name: 'import-paused',
    prepare: async ({ page }: SceneContext): Promise<void> => {
      await interceptNextImport(page, (route) => route.abort());
      await chooseArchive(page);
      await waitForText(page, 'Import paused');
    },
  },
  {
    ...importScreen,
    name: 'import-on-home',
    prepare: async ({ page }: SceneContext): Promise<void> => {
      await startStalledImport(page);
      await clickControl(page, 'Back');
      await waitForText(page, 'Fitness curve');
    },
  },
  {
    ...importScreen,
    name: 'import-finished',
    prepare: async ({ page }: SceneContext): Promise<void> => {
      await chooseFiles(page, {
        'Race poster.pdf': Buffer.from('%PDF-1.7'),
        'Lake_loop.gpx': encodeGpxActivity({ ...simulateOldRide(2), name: 'Lake loop with Jonas' }),
        '2021-06-02-10-00-00.fit': encodeFitActivity(simulateOldRide(2)),
        '2021-06-02-10-00-00 copy.fit': encodeFitActivity(simulateOldRide(2)),
        '2021-06-05-10-00-00.fit': encodeFitActivity(simulateOldRide(5)),
      });
      await waitForText(page, 'Import finished');
    },
  },
];
