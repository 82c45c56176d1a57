import type { ReactElement } from 'react';

import { getAdapters } from '../../adapters/adapters';
import type { MapViewProps } from '../../adapters/mapView';

/** The map that the entry point passed in. */
export function MapView(props: MapViewProps): ReactElement {
  const { MapView: AdapterMapView } = getAdapters();
  return <AdapterMapView {...props} />;
}
