import { deviceFilePicker } from './filePicker';
import { deviceFileSharing } from './fileSharing';
import { GoogleMapView } from './googleMap/GoogleMapView';
import { deviceLocation } from './location';
import { deviceNetworkStatus } from './networkStatus';
import { browserSourceAuthorization } from './sourceAuthorization';
import { deviceTemporaryFiles } from './temporaryFiles';

/** The adapters that need a phone but no vendor account. Only entry points import this module. */
export const deviceAdapters = {
  MapView: GoogleMapView,
  filePicker: deviceFilePicker,
  fileSharing: deviceFileSharing,
  location: deviceLocation,
  networkStatus: deviceNetworkStatus,
  sourceAuthorization: browserSourceAuthorization,
  temporaryFiles: deviceTemporaryFiles,
};
