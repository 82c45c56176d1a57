import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import type { Coordinate } from '@tornante/core/geometry/coordinate';

import type { LocalUser } from '../../dev/backend/localUser';
import { fillField, openScreen, pressControl, renderApp } from './renderApp';
import { createTestUser } from './testBackend';

export async function openPlanner(user?: LocalUser) {
  const device = await renderApp({ user: user ?? (await createTestUser()) });
  await openScreen('RoutePlanner');
  return device;
}

function findPlannerMap() {
  return screen.findByLabelText('Map. Tap to add a point.');
}

export async function tapPlannerMap(coordinates: Coordinate[]) {
  for (const coordinate of coordinates) {
    const map = await findPlannerMap();
    act(() => fireEvent(map, 'mapPress', coordinate));
  }
}

export async function submitRouteName() {
  const dialog = within(screen.getByLabelText('Name your route'));
  await userEvent.press(dialog.getByRole('button', { name: 'Save' }));
}

export async function saveDraftAs(name: string) {
  await pressControl('Save route');
  await fillField('Route name', name);
  await submitRouteName();
}

export async function exportOpenRoute(formatLabel: 'FIT course' | 'GPX track') {
  await pressControl('Export');
  await pressControl(formatLabel);
}
