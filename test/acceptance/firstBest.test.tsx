import { screen, within } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { buildSteadyRecording } from '../../dev/recordings/buildSteadyRecording';
import { importRecording } from '../support/importRecording';
import { openFromDrawer, renderApp } from '../support/renderApp';
import { createTestUser } from '../support/testBackend';

test('acceptance 4: a first ride with 5 min at 300 W gives a 5 min best of 300 W and one medal for it', async () => {
  const user = await createTestUser();
  await renderApp({ user });
  await screen.findByText(/No activities yet/);
  const startAt = subDays(new Date(), 1).toISOString();

  await importRecording(user, buildSteadyRecording({ startAt, durationSec: 300, powerW: 300 }));

  const medalCards = await screen.findAllByRole('button', { name: /^\d+ medals?, / });
  expect(medalCards).toHaveLength(1);
  expect(within(medalCards[0]).getAllByText('5 min power')).toHaveLength(1);
  await openFromDrawer('Power bests');
  expect(await screen.findByRole('button', { name: /^All time, 5 min: 300 W/ })).toBeOnTheScreen();
});
