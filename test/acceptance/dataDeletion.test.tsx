import { screen } from '@testing-library/react-native';

import { buildSteadyRecording } from '../../dev/recordings/buildSteadyRecording';
import { signInInApp, skipLinking, submitOnboarding } from '../support/accountFlows';
import { importRecording } from '../support/importRecording';
import { openFromDrawer, pressControl, renderApp } from '../support/renderApp';
import { createTestUser } from '../support/testBackend';

test('acceptance 12: deleting my data signs out, and signing in again shows the empty onboarding', async () => {
  const user = await createTestUser();
  await importRecording(user, buildSteadyRecording({ durationSec: 600 }));
  await renderApp({ user });
  await openFromDrawer('Settings');

  await pressControl('Delete my data');
  await pressControl('Delete everything');
  await screen.findByRole('button', { name: 'Sign in' });
  await signInInApp(user.email);

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('');
  await submitOnboarding();
  await skipLinking();
  expect(await screen.findByText(/No activities yet/)).toBeOnTheScreen();
});
