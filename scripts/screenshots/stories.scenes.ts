import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import { createActivityOpener } from './activityOpener';
import { clickControl, openTab, waitForText, type Scene, type SceneContext } from './scene';

async function openFeed({ page }: SceneContext): Promise<void> {
  await openTab(page, 'Social');
  await openTab(page, 'Stories');
}

function waitForPreview({ page }: SceneContext): Promise<void> {
  return waitForText(page, 'Your friends');
}

export const scenes: Scene[] = [
  {
    name: 'story-preview',
    email: DEMO_EMAILS.rider,
    hasAllStates: true,
    fullHeight: 1000,
    open: createActivityOpener('rider', ({ climbs }) => climbs.length > 0, 'StoryPreview'),
    prepare: waitForPreview,
  },
  {
    name: 'story-preview-indoor',
    email: DEMO_EMAILS.rider,
    open: createActivityOpener('rider', ({ polyline }) => polyline === '', 'StoryPreview'),
    prepare: waitForPreview,
  },
  {
    name: 'story-preview-run',
    email: DEMO_EMAILS.runner,
    open: createActivityOpener('runner', ({ sport }) => sport === 'run', 'StoryPreview'),
    prepare: waitForPreview,
  },
  {
    name: 'story-feed',
    email: DEMO_EMAILS.rider,
    hasAllStates: true,
    fullHeight: 1900,
    open: openFeed,
    prepare: ({ page }) => waitForText(page, 'Ascent'),
  },
  {
    name: 'story-feed-empty',
    email: DEMO_EMAILS.newcomer,
    open: openFeed,
    prepare: ({ page }) => waitForText(page, 'No stories yet'),
  },
  {
    name: 'story-deletion',
    email: DEMO_EMAILS.runner,
    open: openFeed,
    prepare: ({ page }) => clickControl(page, 'Delete story'),
  },
];
