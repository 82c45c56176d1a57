import { screen, waitFor } from '@testing-library/react-native';
import { SOURCE_PROVIDERS, type SourceProvider } from '@tornante/core/history/activity';

import { buildDailyRides } from '../../dev/standIns/sources/generatedHistories';
import { pressControl, pressTab, renderApp } from '../support/renderApp';
import { linkAndSyncTestSource, listActivities, runTestSync } from '../support/sourceFixtures';
import { createTestUser } from '../support/testBackend';

const SCORED_RIDE_LABEL = /^Lap of the lake, .*\d+ TSS, .*Score \d+$/;

/** Linking syncs at once, so the rides reach the source only afterwards. */
async function createUserWithUnsyncedRides(provider: SourceProvider) {
  const user = await createTestUser();
  const account = await linkAndSyncTestSource(user, provider, []);
  await account.setActivities(buildDailyRides(3));
  return user;
}

test.each(SOURCE_PROVIDERS)(
  'acceptance 2: Sync brings three rides from %s, each with TSS and score',
  async (provider) => {
    await renderApp({ user: await createUserWithUnsyncedRides(provider) });
    await pressTab('Activities');

    await pressControl('Sync');

    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: SCORED_RIDE_LABEL })).toHaveLength(3),
    );
  },
);

test.each(SOURCE_PROVIDERS)('acceptance 2: a repeat sync of %s adds none', async (provider) => {
  const user = await createUserWithUnsyncedRides(provider);
  await runTestSync(user, provider);
  await renderApp({ user });
  await pressTab('Activities');

  await pressControl('Sync');

  expect(await screen.findByText('Up to date. No new activities.')).toBeOnTheScreen();
  expect(await listActivities(user)).toHaveLength(3);
});
