import { screen } from '@testing-library/react-native';

import { buildSteadyRecording } from '../../dev/recordings/buildSteadyRecording';
import { importRecording } from '../support/importRecording';
import { pressTab, renderApp } from '../support/renderApp';
import { createTestUser } from '../support/testBackend';

test('acceptance 11: in airplane mode, Activities shows cached items under the banner and disables Sync', async () => {
  const user = await createTestUser();
  await importRecording(
    user,
    buildSteadyRecording({ startAt: '2026-06-01T08:00:00.000Z', durationSec: 600 }),
  );
  const { connection } = await renderApp({ user });
  await pressTab('Activities');
  await screen.findByRole('button', { name: /Morning ride/ });
  screen.unmount();

  await renderApp({ connection, isConnected: false });
  await pressTab('Activities');

  expect(await screen.findByRole('button', { name: /Morning ride/ })).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. Saved data only.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sync' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Import a file' })).toBeDisabled();
});
