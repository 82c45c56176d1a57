import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Coordinate } from '@tornante/core/geometry/coordinate';

import { fillField, pressControl } from './renderApp';

export function findPlannerMap() {
  return screen.findByLabelText('Map. Tap to add a point.');
}

export async function tapPlannerMap(coordinates: Coordinate[]) {
  for (const coordinate of coordinates) {
    const map = await findPlannerMap();
    act(() => fireEvent(map, 'mapPress', coordinate));
  }
}

export async function saveDraftAs(name: string) {
  await pressControl('Save route');
  await fillField('Route name', name);
  await pressControl('Save');
}

export async function exportOpenRoute(formatLabel: 'FIT course' | 'GPX track') {
  await pressControl('Export');
  await pressControl(formatLabel);
}
