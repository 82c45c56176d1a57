import type { MapStyleElement } from 'react-native-maps';

import type { Palette } from '../../theme/palettes';

/** A quiet base map in the app's colors, so that tracks and tiles stand out. */
export function buildMapStyle({ map, textTertiary }: Palette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: map.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: textTertiary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: map.land }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: map.road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: map.water }] },
  ];
}
