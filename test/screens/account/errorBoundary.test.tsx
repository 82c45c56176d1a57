import { screen } from '@testing-library/react-native';

import { openScreen, pressControl, renderApp } from '../../support/renderApp';
import { createTestUser } from '../../support/testBackend';

function FailingMapView(): never {
  throw new Error('The map failed');
}

async function crashPlanner() {
  const device = await renderApp({
    user: await createTestUser(),
    adapters: { MapView: FailingMapView },
  });
  await openScreen('RoutePlanner');
  await screen.findByText('Something went wrong on our side. Try again.');
  return device;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

test('a failed render is reported', async () => {
  const { crashReports } = await crashPlanner();

  expect(crashReports).toMatchObject([{ origin: 'render', message: 'Error: The map failed' }]);
});

test('trying again after a failed render returns to Home', async () => {
  await crashPlanner();

  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
