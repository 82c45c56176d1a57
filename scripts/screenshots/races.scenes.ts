import type { Activity } from '@tornante/core/history/activity';
import { getGroupCollectionPath, getUserCollectionPath } from '@tornante/core/paths';
import type { Page } from 'playwright-core';

import type { LocalUser } from '../../dev/backend/localUser';
import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import { clickControl, openScreen, waitForText, type Scene, type SceneContext } from './scene';

// Server code may load only once the backend runs, so these import it when they are called.

async function findClubRideId(user: LocalUser): Promise<string> {
  const { findClubRide } = await import('../../dev/demo/seedRaces');
  return (await findClubRide(user)).id;
}

async function findDocumentId(
  collectionPath: string,
  field: string,
  value: unknown,
): Promise<string> {
  const { firestore } = await import('../../functions/src/common/firebaseApp');
  return (await firestore.collection(collectionPath).where(field, '==', value).limit(1).get())
    .docs[0].id;
}

function createReplayOpener(
  athlete: 'rider' | 'runner',
  field: keyof Activity,
  value: unknown,
): Scene['open'] {
  return async ({ page, demo }) => {
    const activityId = await findDocumentId(
      getUserCollectionPath(demo[athlete].uid, 'activities'),
      field,
      value,
    );
    await openScreen(page, 'Replay', { activityId });
  };
}

function createGauntletOpener(screenName: string, status: string): Scene['open'] {
  return async ({ page, demo: { groupId } }) => {
    const gauntletId = await findDocumentId(
      getGroupCollectionPath(groupId, 'gauntlets'),
      'status',
      status,
    );
    await openScreen(page, screenName, { groupId, gauntletId });
  };
}

function createFriendReplayOpener(friend: 'rider' | 'subscriber'): Scene['open'] {
  return async ({ page, demo }) =>
    openScreen(page, 'FriendReplay', {
      friendUid: demo[friend].uid,
      activityId: await findClubRideId(demo[friend]),
    });
}

async function openClimbRace({ page, demo }: SceneContext): Promise<void> {
  await openScreen(page, 'ClimbRace', {
    activityId: await findClubRideId(demo.rider),
    climbIndex: 0,
  });
}

function openCreation({ page, demo }: SceneContext): Promise<void> {
  return openScreen(page, 'CreateGauntlet', { groupId: demo.groupId });
}

async function scrubTo(page: Page, fraction: number): Promise<void> {
  const slider = page.getByRole('slider', { name: 'Replay position' });
  const box = await slider.boundingBox();
  if (!box) throw new Error('The scrubber is not visible');
  await slider.click({ position: { x: box.width * fraction, y: box.height / 2 } });
}

async function prepareRace({ page }: SceneContext): Promise<void> {
  await waitForText(page, /Where it was/);
  await scrubTo(page, 0.6);
}

const prepareReplay: Scene['prepare'] = ({ page }) => scrubTo(page, 0.4);
const { rider, runner, subscriber } = DEMO_EMAILS;

export const scenes: Scene[] = [
  {
    name: 'races-replay',
    email: rider,
    hasAllStates: true,
    open: createReplayOpener('rider', 'name', 'Saturday club ride'),
    prepare: prepareReplay,
  },
  {
    name: 'races-replay-run',
    email: runner,
    open: createReplayOpener('runner', 'sport', 'run'),
    prepare: prepareReplay,
  },
  {
    name: 'races-replay-indoor',
    email: rider,
    open: createReplayOpener('rider', 'polyline', ''),
    prepare: prepareReplay,
  },
  {
    name: 'races-friend-replay',
    email: subscriber,
    open: createFriendReplayOpener('rider'),
    prepare: prepareReplay,
  },
  {
    name: 'races-friend-replay-offer',
    email: rider,
    open: createFriendReplayOpener('subscriber'),
    prepare: ({ page }) => waitForText(page, 'See Premium'),
  },
  {
    name: 'races-climb',
    email: rider,
    hasAllStates: true,
    fullHeight: 1300,
    open: openClimbRace,
    prepare: prepareRace,
  },
  {
    name: 'races-climb-rivals',
    email: rider,
    open: openClimbRace,
    prepare: ({ page }) => clickControl(page, 'Choose rivals'),
  },
  {
    name: 'races-gauntlet',
    email: rider,
    hasAllStates: true,
    fullHeight: 1900,
    open: createGauntletOpener('Gauntlet', 'open'),
    prepare: ({ page }) => waitForText(page, 'Standings'),
  },
  {
    name: 'races-gauntlet-closed',
    email: subscriber,
    open: createGauntletOpener('Gauntlet', 'closed'),
    prepare: ({ page }) => waitForText(page, /winner/i),
  },
  {
    name: 'races-gauntlet-attempts',
    email: rider,
    open: createGauntletOpener('Gauntlet', 'open'),
    async prepare({ page }: SceneContext): Promise<void> {
      await clickControl(page, /Why isn’t my ride/);
      await waitForText(page, 'Counted');
    },
  },
  {
    name: 'races-gauntlet-gone',
    email: rider,
    open: ({ page, demo }) =>
      openScreen(page, 'Gauntlet', { groupId: demo.groupId, gauntletId: 'cancelled' }),
    prepare: ({ page }) => waitForText(page, 'This Gauntlet is gone'),
  },
  {
    name: 'races-gauntlet-replay',
    email: rider,
    open: createGauntletOpener('GauntletReplay', 'closed'),
    prepare: prepareRace,
  },
  {
    name: 'races-create-activity',
    email: rider,
    open: openCreation,
    prepare: ({ page }) => waitForText(page, 'Saturday club ride'),
  },
  {
    name: 'races-create-empty',
    email: DEMO_EMAILS.newcomer,
    open: openCreation,
    prepare: ({ page }) => waitForText(page, 'No track to cut from'),
  },
  {
    name: 'races-create-segment',
    email: rider,
    open: openCreation,
    async prepare({ page }: SceneContext): Promise<void> {
      await clickControl(page, /Saturday club ride/);
      await waitForText(page, 'Move start');
    },
  },
  {
    name: 'races-create-details',
    email: rider,
    open: openCreation,
    async prepare({ page }: SceneContext): Promise<void> {
      await clickControl(page, /Saturday club ride/);
      await clickControl(page, 'Continue');
    },
  },
];
