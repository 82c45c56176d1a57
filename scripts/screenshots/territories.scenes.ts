import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import { clickControl, openScreen, waitForText, type Scene, type SceneContext } from './scene';

function openTerritories({ page }: SceneContext): Promise<void> {
  return openScreen(page, 'Territories');
}

/** The runner has no rides, so a ride group of theirs has no tiles. */
async function openGroupWithoutTiles({ page, demo }: SceneContext): Promise<void> {
  const { createOwnedGroup } = await import('../../functions/src/social/groups');
  const groupId = await createOwnedGroup(demo.runner.profile, {
    name: 'Recovery Spins',
    sport: 'ride',
    private: true,
    inviteCode: 'SPNS2468',
  });
  await openScreen(page, 'Territories', { groupId });
}

export const scenes: Scene[] = [
  {
    name: 'territories',
    email: DEMO_EMAILS.rider,
    hasAllStates: true,
    open: openTerritories,
    prepare: ({ page }) => page.getByTestId('map-polygon').first().waitFor(),
  },
  {
    name: 'territories-tile',
    email: DEMO_EMAILS.rider,
    open: openTerritories,
    prepare: ({ page }) => page.getByTestId('map-polygon').nth(20).dispatchEvent('click'),
  },
  {
    name: 'territories-ranking',
    email: DEMO_EMAILS.rider,
    open: openTerritories,
    prepare: ({ page }) => clickControl(page, 'Ranking'),
  },
  {
    name: 'territories-rules',
    email: DEMO_EMAILS.runner,
    open: openTerritories,
    prepare: ({ page }) => clickControl(page, 'How territories work'),
  },
  {
    name: 'territories-empty',
    email: DEMO_EMAILS.newcomer,
    open: openTerritories,
    prepare: ({ page }) => waitForText(page, 'Territories are played in groups'),
  },
  {
    name: 'territories-unclaimed',
    email: DEMO_EMAILS.runner,
    open: openGroupWithoutTiles,
    prepare: ({ page }) => waitForText(page, 'The map is wide open'),
  },
];
