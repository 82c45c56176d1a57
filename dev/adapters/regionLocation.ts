import type { LocationProvider } from '../../src/adapters/location';
import { generateRegion } from '../region/generateRegion';

/** Puts the device in the generated region, the only one that the local routing tiles cover. */
export const regionLocation: LocationProvider = {
  getCurrentCoordinate: async () => generateRegion().center,
};
