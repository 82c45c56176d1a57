import { screen } from '@testing-library/react-native';

import { buildSteadyRecording } from '../../dev/recordings/buildSteadyRecording';
import { showImportedActivity } from '../support/activityFlows';
import { importRecording } from '../support/importRecording';
import { pressControl, pressTab, renderApp } from '../support/renderApp';
import { createTestUser } from '../support/testBackend';

test('acceptance 3: an hour at 250 W with an FTP of 250 shows NP 250, IF 1.00 and TSS 100', async () => {
  const user = await createTestUser({ ftpW: 250 });
  await importRecording(user, buildSteadyRecording({ durationSec: 3600, powerW: 250 }));
  await renderApp({ user });

  await pressTab('Activities');
  await pressControl(/^Morning ride/);

  expect(await screen.findByLabelText('NP: 250 W')).toBeOnTheScreen();
  expect(screen.getByLabelText('IF: 1.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('TSS: 100')).toBeOnTheScreen();
});

test('acceptance 10: a run hides power, shows km splits and says "run"', async () => {
  await showImportedActivity(
    { sport: 'run', durationSec: 900, distanceM: 3000, powerW: 280 },
    { sport: 'run', units: 'metric' },
  );

  expect(await screen.findAllByLabelText(/^km \d, Pace 5:00/)).toHaveLength(3);
  expect(screen.getByText('Run score')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Replay run' })).toBeOnTheScreen();
  expect(screen.queryByText(/power|\b(NP|IF|FTP|W|kJ|ride)\b/i)).not.toBeOnTheScreen();
});
