import { browserLocalPersistence } from 'firebase/auth';

import type { AppProps } from '../../src/App';
import { createFirebaseConnection } from '../../src/services/firebaseConnection';
import { previewFilePicker, previewFileSharing } from '../adapters/previewFiles';
import { PreviewMapView } from '../adapters/previewMap/PreviewMapView';
import { previewNetworkStatus } from '../adapters/previewNetworkStatus';
import { previewSourceAuthorization } from '../adapters/previewSourceAuthorization';
import { connectToEmulators, getEmulatorOptions } from '../backend/emulatorConnection';
import { createPreviewControls } from './previewControls';
import { createStandInAdapters, getAddressesFromHost } from './standInAdapters';

export function createAppProps(): AppProps {
  const addresses = getAddressesFromHost(window.location.host);
  const connection = createFirebaseConnection(
    getEmulatorOptions(addresses),
    browserLocalPersistence,
  );
  window.previewControls = createPreviewControls(addresses);
  return {
    connection: connectToEmulators(connection, addresses),
    adapters: {
      ...createStandInAdapters(addresses),
      MapView: PreviewMapView,
      filePicker: previewFilePicker,
      fileSharing: previewFileSharing,
      networkStatus: previewNetworkStatus,
      sourceAuthorization: previewSourceAuthorization,
      // A browser makes no copies.
      temporaryFiles: { deleteAll: async () => {} },
    },
  };
}
