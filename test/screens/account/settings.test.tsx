import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { DELETE_MY_DATA } from '@tornante/core/account/accountCallables';
import { getUserPath } from '@tornante/core/paths';
import { UPDATE_THRESHOLDS } from '@tornante/core/users/thresholdCallables';

import { dropNextRequest, dropNextResponse } from '../../support/networkFaults';
import { fillField, openScreen, pressControl, renderApp } from '../../support/renderApp';
import { createTestUser, readAsAdmin } from '../../support/testBackend';

async function openSettings() {
  const user = await createTestUser();
  const device = await renderApp({ user });
  await openScreen('Settings');
  return { user, ...device };
}

test('a new FTP is shown after saving', async () => {
  await openSettings();

  await pressControl('FTP: 250 W');
  await fillField('FTP', '275');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'FTP: 275 W' })).toBeOnTheScreen();
});

test('an FTP whose request is lost stays in its field', async () => {
  await openSettings();
  await pressControl('FTP: 250 W');
  await fillField('FTP', '275');
  dropNextRequest(UPDATE_THRESHOLDS);

  await pressControl('Save');

  expect(await screen.findByText(/^We couldn’t reach Tornante/)).toBeOnTheScreen();
  expect(screen.getByLabelText('FTP')).toHaveDisplayValue('275');
});

test('leaving with an unsaved value asks first', async () => {
  await openSettings();
  await pressControl('FTP: 250 W');
  await fillField('FTP', '275');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('edited zone bounds are stored', async () => {
  const { user } = await openSettings();

  await pressControl('Zones');
  await fillField('Heart-rate zones: end of zone 2', '72');
  await pressControl('Save');

  await screen.findByText('Saved');
  expect(await readAsAdmin(getUserPath(user.uid))).toMatchObject({
    hrZoneBoundsPct: [60, 72, 80, 90],
  });
});

test('a zone bound below the previous one shows an error', async () => {
  await openSettings();
  await pressControl('Zones');

  await fillField('Heart-rate zones: end of zone 2', '55');

  expect(screen.getByRole('alert')).toHaveTextContent(/from 30 to 99, above the zone before/);
});

test('a threshold pace lists the pace zones', async () => {
  await renderApp({ user: await createTestUser({ sport: 'run', thresholdPaceSecPerKm: 300 }) });

  await openScreen('EditZones');

  expect(await screen.findByText('4:58–5:18 /km')).toBeOnTheScreen();
});

test('choosing miles shows the weight in pounds', async () => {
  await openSettings();

  await pressControl('Miles', 'radio');

  expect(await screen.findByRole('button', { name: 'Weight: 154.3 lb' })).toBeOnTheScreen();
});

test('a change made offline is refused and not sent on reconnecting', async () => {
  const { user, setConnected } = await openSettings();
  setConnected(false);

  await pressControl('Miles', 'radio');
  await screen.findByText('You’re offline. Connect and try again.');
  setConnected(true);

  await waitFor(() =>
    expect(screen.queryByText('You’re offline. Saved data only.')).not.toBeOnTheScreen(),
  );
  expect(await readAsAdmin(getUserPath(user.uid))).toMatchObject({ units: 'metric' });
});

test('Settings links to the privacy policy', async () => {
  const { adapters } = await openSettings();

  await pressControl('Privacy policy');

  expect(adapters.legalPages.openUrl).toHaveBeenCalledWith('https://example.com/privacy');
});

test('signing out while offline asks first', async () => {
  const { setConnected } = await openSettings();
  setConnected(false);

  await pressControl('Sign out');

  expect(await screen.findByText('Sign out while offline?')).toBeOnTheScreen();
});

test('signing out empties the offline cache', async () => {
  await openSettings();

  await pressControl('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(async () =>
    expect(
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('offlineCache')),
    ).toEqual([]),
  );
});

test('signing out deletes the copies of picked and exported files', async () => {
  const { adapters } = await openSettings();

  await pressControl('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(adapters.temporaryFiles.deleteAll).toHaveBeenCalledTimes(1);
});

test('a deletion whose response is lost still signs out, and says why', async () => {
  await openSettings();
  await pressControl('Delete my data');
  dropNextResponse(DELETE_MY_DATA);

  await pressControl('Delete everything');

  expect(await screen.findByText('Your data is being erased')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
