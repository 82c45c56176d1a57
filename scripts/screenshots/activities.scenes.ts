import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import { createActivityOpener, type ActivityPredicate } from './activityOpener';
import {
  clickControl,
  openScreen,
  openTab,
  waitForText,
  type Scene,
  type SceneContext,
} from './scene';

const hasClimb: ActivityPredicate = (activity) => activity.climbs.length > 0;

function waitForCharts({ page }: SceneContext): Promise<void> {
  return waitForText(page, /Drag across a chart/);
}

async function dragAcrossChart(context: SceneContext): Promise<void> {
  const { page } = context;
  await waitForCharts(context);
  await page
    .getByTestId('elevation-plot')
    .evaluate((plot) => plot.scrollIntoView({ block: 'center' }));
  const box = await page.getByTestId('power-plot').boundingBox();
  if (!box) throw new Error('The power chart is not visible');
  await page.mouse.move(box.x + box.width * 0.2, box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * 0.45, box.y + box.height / 2, { steps: 8 });
  await page.mouse.up();
}

async function openCustomDates({ page }: SceneContext): Promise<void> {
  await clickControl(page, 'Any time');
  await clickControl(page, 'Choose dates', 'radio');
}

function defineDetailScene(name: string, buttonNames: (string | RegExp)[]): Scene {
  return {
    name,
    email: DEMO_EMAILS.rider,
    open: createActivityOpener('rider', hasClimb),
    async prepare({ page }) {
      for (const buttonName of buttonNames) await clickControl(page, buttonName);
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'activities',
    email: DEMO_EMAILS.rider,
    hasAllStates: true,
    open: ({ page }) => openTab(page, 'Activities'),
    prepare: ({ page }) => page.getByLabel('Your activities').waitFor(),
  },
  {
    name: 'activities-empty',
    email: DEMO_EMAILS.newcomer,
    open: ({ page }) => openTab(page, 'Activities'),
    prepare: ({ page }) => waitForText(page, /appear here/),
  },
  {
    name: 'activities-no-match',
    email: DEMO_EMAILS.newcomer,
    open: ({ page }) => openTab(page, 'Activities'),
    prepare: ({ page }) => clickControl(page, 'Walks'),
  },
  {
    name: 'activities-dates',
    email: DEMO_EMAILS.runner,
    open: ({ page }) => openTab(page, 'Activities'),
    prepare: ({ page }) => clickControl(page, 'Any time'),
  },
  {
    name: 'activities-custom-dates',
    email: DEMO_EMAILS.runner,
    open: ({ page }) => openTab(page, 'Activities'),
    prepare: openCustomDates,
  },
  {
    name: 'activity-ride',
    email: DEMO_EMAILS.rider,
    hasAllStates: true,
    fullHeight: 3300,
    open: createActivityOpener('rider', hasClimb),
    prepare: waitForCharts,
  },
  {
    name: 'activity-run',
    email: DEMO_EMAILS.runner,
    fullHeight: 2700,
    open: createActivityOpener('runner', (activity) => activity.sport === 'run'),
    prepare: waitForCharts,
  },
  {
    name: 'activity-indoor',
    email: DEMO_EMAILS.rider,
    fullHeight: 2400,
    open: createActivityOpener('rider', (activity) => activity.polyline === ''),
    prepare: waitForCharts,
  },
  {
    name: 'activity-range',
    email: DEMO_EMAILS.rider,
    open: createActivityOpener('rider', hasClimb),
    prepare: dragAcrossChart,
  },
  {
    name: 'activity-crop',
    email: DEMO_EMAILS.rider,
    open: createActivityOpener('rider', hasClimb, 'CropActivity'),
    prepare: ({ page }) => page.getByLabel('End earlier').click({ clickCount: 60 }),
  },
  {
    name: 'activity-gone',
    email: DEMO_EMAILS.rider,
    open: ({ page }) => openScreen(page, 'ActivityDetail', { activityId: 'deleted' }),
    prepare: ({ page }) => waitForText(page, 'This activity is gone'),
  },
  defineDetailScene('activity-crop-discard', ['More actions', 'Crop', 'End earlier', 'Back']),
  defineDetailScene('activity-sport', ['More actions', 'Correct the sport']),
  defineDetailScene('activity-map', ['Open the full map']),
  defineDetailScene('activity-metric', [/^TSS/]),
  defineDetailScene('activity-menu', ['More actions']),
  defineDetailScene('activity-rename', ['More actions', 'Rename']),
  defineDetailScene('activity-delete', ['More actions', 'Delete ride']),
];
