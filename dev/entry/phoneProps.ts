import Constants from 'expo-constants';

import { deviceAdapters } from '../../src/adapters/deviceAdapters';
import type { AppProps } from '../../src/App';
import { createFirebaseConnection } from '../../src/services/firebaseConnection';
import { syncNativeAppearance } from '../../src/stores/nativeAppearance';
import { connectToEmulators, getEmulatorOptions } from '../backend/emulatorConnection';
import { createStandInAdapters, getAddressesFromHost } from './standInAdapters';

export function createAppProps(): AppProps {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is not set: start the app with `npm run dev`');
  const addresses = getAddressesFromHost(hostUri);
  syncNativeAppearance();
  return {
    connection: connectToEmulators(
      createFirebaseConnection(getEmulatorOptions(addresses)),
      addresses,
    ),
    adapters: { ...deviceAdapters, ...createStandInAdapters(addresses) },
  };
}
