import type { Coordinate } from '@tornante/core/geometry/coordinate';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const MAX_POSITION_AGE_MS = 10 * 60_000;

export interface LocationProvider {
  /** Asks for permission if needed. Null if it is denied or location is switched off. */
  getCurrentCoordinate(): Promise<Coordinate | null>;
}

export const deviceLocation: LocationProvider = {
  async getCurrentCoordinate() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted || !(await hasServicesEnabledAsync())) return null;
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
