import { getUserCollectionPath } from '@tornante/core/paths';

import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import { createActivityOpener } from './activityOpener';
import {
  clickControl,
  openScreen,
  openTab,
  waitForText,
  type Scene,
  type SceneContext,
} from './scene';

async function openFeed({ page }: SceneContext): Promise<void> {
  await openTab(page, 'Social');
  await openTab(page, 'Stories');
}

function waitForPreview({ page }: SceneContext): Promise<void> {
  return waitForText(page, 'Your friends');
}

async function openPrivatePreview({ page, demo: { rider } }: SceneContext): Promise<void> {
  const { firestore } = await import('../../functions/src/common/firebaseApp');
  const { editActivity } = await import('../../functions/src/activities/activityEdits');
  const activities = firestore.collection(getUserCollectionPath(rider.uid, 'activities'));
  const [{ id: activityId }] = (await activities.orderBy('startAt').limit(1).get()).docs;
  await editActivity(rider.profile, activityId, { isPrivate: true });
  await openScreen(page, 'StoryPreview', { activityId });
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
    prepare: ({ page }) => waitForText(page, 'Avg power'),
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
  {
    name: 'story-preview-private',
    email: DEMO_EMAILS.rider,
    open: openPrivatePreview,
    prepare: ({ page }) => waitForText(page, 'This activity is private'),
  },
];
