import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { CrashReporter } from './crashReporter';
import type { FilePicker } from './filePicker';
import type { FileSharing } from './fileSharing';
import type { LegalPages } from './legalPages';
import type { LocationProvider } from './location';
import type { MapViewProps } from './mapView';
import type { NetworkStatus } from './networkStatus';
import type { SocialSignIn } from './socialSignIn';
import type { SourceAuthorization } from './sourceAuthorization';
import type { TemporaryFiles } from './temporaryFiles';

/** Everything that the app needs from the device or a vendor. An entry point passes it to `App`. */
export interface Adapters {
  MapView: ComponentType<MapViewProps>;
  billing: Billing;
  crashReporter: CrashReporter;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  legalPages: LegalPages;
  location: LocationProvider;
  networkStatus: NetworkStatus;
  socialSignIn: SocialSignIn;
  sourceAuthorization: SourceAuthorization;
  temporaryFiles: TemporaryFiles;
}

let currentAdapters: Adapters | undefined;

export function setAdapters(adapters: Adapters): void {
  currentAdapters = adapters;
}

export function getAdapters(): Adapters {
  if (!currentAdapters) throw new Error('getAdapters was called before setAdapters');
  return currentAdapters;
}
