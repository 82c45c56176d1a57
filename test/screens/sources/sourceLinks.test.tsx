import { screen } from '@testing-library/react-native';
import { COMPLETE_SOURCE_LINK, UNLINK_SOURCE } from '@tornante/core/sources/sourceCallables';

import type { LocalUser } from '../../../dev/backend/localUser';
import type { ConsentDecision, SourceAccount } from '../../../dev/standIns/sources/controlClient';
import { buildDailyRides } from '../../../dev/standIns/sources/generatedHistories';
import { createFakeSourceAuthorization } from '../../support/fakeSourceAuthorization';
import { dropNextRequest, dropNextResponse } from '../../support/networkFaults';
import { openScreen, pressControl, pressTab, renderApp } from '../../support/renderApp';
import {
  createTestSourceAccount,
  linkAndSyncTestSource,
  linkTestSource,
  runTestSync,
} from '../../support/sourceFixtures';
import { createTestUser } from '../../support/testBackend';

const PROVIDER = 'activitySourceA';

function renderWithConsent(user: LocalUser, account: SourceAccount, decision?: ConsentDecision) {
  const sourceAuthorization = createFakeSourceAuthorization(account, decision);
  return renderApp({ user, adapters: { sourceAuthorization } });
}

test('Sync without a link offers to link a source, and then shows its result', async () => {
  const account = await createTestSourceAccount(PROVIDER, buildDailyRides(2));
  await renderWithConsent(await createTestUser(), account);
  await pressTab('Activities');

  await pressControl('Sync');
  await pressControl('Link Ridelog');

  expect(await screen.findByText('2 imported')).toBeOnTheScreen();
});

test('linking without access to activities says which permission is needed', async () => {
  const account = await createTestSourceAccount(PROVIDER, []);
  await renderWithConsent(await createTestUser(), account, 'allowWithoutActivities');
  await openScreen('Settings');

  await pressControl('Link Ridelog');

  expect(await screen.findByText(/^Tornante needs to see your activities/)).toBeOnTheScreen();
});

test('a rate-limited sync says when it resumes', async () => {
  const user = await createTestUser();
  await linkTestSource(user, PROVIDER, [], { apiRequestLimit: 0 });
  await renderApp({ user });

  await pressTab('Activities');

  expect(
    await screen.findByText(/^Paused: Ridelog is limiting requests. Resumes /),
  ).toBeOnTheScreen();
});

test('Relink restores a revoked source', async () => {
  const user = await createTestUser();
  const account = await linkAndSyncTestSource(user, PROVIDER, []);
  await account.revokeAccess();
  await runTestSync(user, PROVIDER);
  await renderWithConsent(user, account);
  await openScreen('Settings');

  await pressControl('Relink Ridelog');

  expect(await screen.findByText(/^Last sync: /)).toBeOnTheScreen();
});

test('a confirmed unlink offers the source for linking again', async () => {
  const user = await createTestUser();
  await linkAndSyncTestSource(user, PROVIDER, []);
  await renderApp({ user });
  await openScreen('Settings');

  await pressControl('Unlink Ridelog');
  await pressControl('Yes, unlink');

  expect(await screen.findByRole('button', { name: 'Link Ridelog' })).toBeOnTheScreen();
});

test('a link whose response is lost still shows as linked', async () => {
  await renderWithConsent(await createTestUser(), await createTestSourceAccount(PROVIDER, []));
  await openScreen('Settings');
  dropNextResponse(COMPLETE_SOURCE_LINK);

  await pressControl('Link Ridelog');

  expect(await screen.findByRole('button', { name: 'Unlink Ridelog' })).toBeOnTheScreen();
});

test('an unlink whose request is lost says so and can be confirmed again', async () => {
  const user = await createTestUser();
  await linkAndSyncTestSource(user, PROVIDER, []);
  await renderApp({ user });
  await openScreen('Settings');
  await pressControl('Unlink Ridelog');
  dropNextRequest(UNLINK_SOURCE);

  await pressControl('Yes, unlink');

  expect(await screen.findByText(/^We couldn’t reach Tornante/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Yes, unlink' })).not.toBeBusy();
});
