import { decodePolyline } from '@tornante/core/geometry/polyline';
import type { TerritoryCell } from '@tornante/core/territories/territory';

import type { MapPolygon } from '../../adapters/mapView';
import { getTint } from '../../theme/colorUtils';
import type { Palette } from '../../theme/palettes';
import type { Holder } from './useHolders';

// The user's own tiles are denser, so that they stand out without relying on hue.
const OWN_FILL_OPACITY = 0.62;
const RIVAL_FILL_OPACITY = 0.4;

interface PolygonOptions {
  holders: Holder[];
  colors: Palette;
  selectedHexId: string | null;
  onPressCell: (cell: TerritoryCell) => void;
}

export function buildCellPolygons(
  cells: TerritoryCell[],
  { holders, colors, selectedHexId, onPressCell }: PolygonOptions,
): MapPolygon[] {
  const holdersByUid = new Map(holders.map((holder) => [holder.userId, holder]));
  const polygons = cells.map((cell): MapPolygon => {
    const { color = colors.medal.silver, isOwn = false } =
      holdersByUid.get(cell.holderUserId) ?? {};
    return {
      id: cell.hexId,
      coordinates: decodePolyline(cell.vertices),
      fillColor: getTint(color, isOwn ? OWN_FILL_OPACITY : RIVAL_FILL_OPACITY),
      strokeColor: color,
      strokeWidth: 1,
      onPress: () => onPressCell(cell),
    };
  });
  const selectionOutlines = polygons
    .filter(({ id }) => id === selectedHexId)
    .map((polygon) => ({
      ...polygon,
      id: `selection${polygon.id}`,
      strokeColor: colors.text,
      strokeWidth: 3,
    }));
  return [...polygons, ...selectionOutlines];
}
