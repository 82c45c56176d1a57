import { getGroupCollectionPath } from '@tornante/core/paths';
import type { GauntletStatus } from '@tornante/core/races/gauntlet';
import { subDays } from 'date-fns';
import type { Page } from 'playwright-core';

import type { LocalUser } from '../../dev/backend/localUser';
import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import { findClubRide } from '../../dev/demo/seedRaces';
import { firestore } from '../../functions/src/common/firebaseApp';
import { storeTestActivity } from '../../test/support/storeTestRecordings';
import { createActivityOpener } from './activityOpener';
import { clickControl, openScreen, waitForText, type Scene, type SceneContext } from './scene';

async function findClubRideId(user: LocalUser): Promise<string> {
  return (await findClubRide(user)).id;
}

async function findGauntlet(groupId: string, status: GauntletStatus) {
  const gauntlets = firestore.collection(getGroupCollectionPath(groupId, 'gauntlets'));
  const { docs } = await gauntlets.orderBy('endsAt', 'desc').get();
  return docs.filter((document) => document.get('status') === status)[0];
}

function createGauntletOpener(screenName: string, status: GauntletStatus): Scene['open'] {
  return async ({ page, demo: { groupId } }) => {
    const { id: gauntletId } = await findGauntlet(groupId, status);
    await openScreen(page, screenName, { groupId, gauntletId });
  };
}

/** Opens an older copy of the closed Gauntlet, as it is once its creator has deleted their data. */
function createErasedCourseOpener(screenName: string): Scene['open'] {
  return async ({ page, demo: { groupId } }) => {
    const original = await findGauntlet(groupId, 'closed');
    const copy = original.ref.parent.doc('erasedCourse');
    await copy.set({
      ...original.data(),
      id: copy.id,
      name: 'Autumn classic',
      segmentPolyline: '',
      altitudesM: null,
      startsAt: subDays(original.get('startsAt'), 60).toISOString(),
      endsAt: subDays(original.get('endsAt'), 60).toISOString(),
    });
    const { docs: entries } = await original.ref.collection('entries').get();
    await Promise.all(
      entries.map((entry) => copy.collection('entries').doc(entry.id).set(entry.data())),
    );
    await openScreen(page, screenName, { groupId, gauntletId: copy.id });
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

/** The run is older than the demo history, which keeps it out of the other scenes. */
async function openUncontestedClimb({ page, demo }: SceneContext): Promise<void> {
  const { id: activityId } = await storeTestActivity(demo.runner, {
    sport: 'run',
    startAt: subDays(new Date(), 400).toISOString(),
    durationSec: 600,
    gradePct: (distanceM) => 4 + distanceM / 200,
  });
  await openScreen(page, 'ClimbRace', { activityId, climbIndex: 0 });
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

async function removeRivals(page: Page, rivalCount: number): Promise<void> {
  await waitForText(page, /Where it was/);
  await clickControl(page, 'Choose rivals');
  for (let index = 0; index < rivalCount; index++) {
    await page.getByRole('checkbox', { checked: true }).last().click();
  }
  await clickControl(page, 'Done');
  await scrubTo(page, 0.6);
}

const prepareReplay: Scene['prepare'] = ({ page }) => scrubTo(page, 0.4);
const { rider, runner, subscriber } = DEMO_EMAILS;

export const scenes: Scene[] = [
  {
    name: 'races-replay',
    email: rider,
    hasAllStates: true,
    open: createActivityOpener('rider', ({ name }) => name === 'Saturday club ride', 'Replay'),
    prepare: prepareReplay,
  },
  {
    name: 'races-replay-run',
    email: runner,
    open: createActivityOpener('runner', ({ sport }) => sport === 'run', 'Replay'),
    prepare: prepareReplay,
  },
  {
    name: 'races-replay-indoor',
    email: rider,
    open: createActivityOpener('rider', ({ polyline }) => polyline === '', 'Replay'),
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
    name: 'races-climb-start',
    email: rider,
    open: openClimbRace,
    prepare: ({ page }) => clickControl(page, 'How the race starts'),
  },
  {
    name: 'races-climb-one-rival',
    email: rider,
    open: openClimbRace,
    prepare: ({ page }) => removeRivals(page, 3),
  },
  {
    name: 'races-climb-alone',
    email: rider,
    open: openClimbRace,
    prepare: ({ page }) => removeRivals(page, 4),
  },
  {
    name: 'races-climb-run',
    email: runner,
    open: openUncontestedClimb,
    prepare: ({ page }) => waitForText(page, 'No rivals here yet'),
  },
  {
    name: 'races-climb-refused',
    email: rider,
    open: createActivityOpener('rider', ({ polyline }) => polyline === '', 'ClimbRace', {
      climbIndex: 0,
    }),
    prepare: ({ page }) => waitForText(page, 'Not available'),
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
    name: 'races-gauntlet-upcoming',
    email: rider,
    fullHeight: 1400,
    open: createGauntletOpener('Gauntlet', 'upcoming'),
    prepare: ({ page }) => waitForText(page, 'Not open yet'),
  },
  {
    name: 'races-gauntlet-cancel',
    email: rider,
    open: createGauntletOpener('Gauntlet', 'open'),
    prepare: ({ page }) => clickControl(page, 'Cancel Gauntlet'),
  },
  {
    name: 'races-gauntlet-standings',
    email: rider,
    hasAllStates: true,
    open: createGauntletOpener('GauntletStandings', 'open'),
    prepare: ({ page }) => waitForText(page, /entrants/),
  },
  {
    name: 'races-gauntlet-entry',
    email: rider,
    open: createGauntletOpener('GauntletStandings', 'open'),
    prepare: ({ page }) => clickControl(page, /Luca/),
  },
  {
    name: 'races-gauntlet-erased',
    email: rider,
    open: createErasedCourseOpener('Gauntlet'),
    prepare: ({ page }) => waitForText(page, /course was removed/),
  },
  {
    name: 'races-gauntlet-erased-replay',
    email: rider,
    open: createErasedCourseOpener('GauntletReplay'),
    prepare: prepareRace,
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
