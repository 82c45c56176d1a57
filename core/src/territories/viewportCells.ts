import { computeBounds, type Bounds } from '../geometry/coordinate';
import { decodePolyline } from '../geometry/polyline';
import { isTile, type TerritoryArea, type TerritoryCell } from './territory';

const MAX_POLYGON_COUNT = 500;

/** The most blocks that one level of one viewport may read. */
const MAX_BLOCK_COUNT = 60;

/** H3 children overhang their parent, by less than this fraction of its size. */
const CHILD_OVERHANG_FRACTION = 0.15;

function isInViewport(cell: TerritoryCell, viewport: Bounds): boolean {
  const { south, west, north, east } = computeBounds(decodePolyline(cell.vertices));
  const overhang = isTile(cell) ? 0 : CHILD_OVERHANG_FRACTION;
  const latMargin = (north - south) * overhang;
  const lngMargin = (east - west) * overhang;
  const reachesWestEdge = east + lngMargin >= viewport.west;
  const reachesEastEdge = west - lngMargin <= viewport.east;
  const crossesAntimeridian = viewport.west > viewport.east;
  return (
    north + latMargin >= viewport.south &&
    south - latMargin <= viewport.north &&
    (crossesAntimeridian ? reachesWestEdge || reachesEastEdge : reachesWestEdge && reachesEastEdge)
  );
}

/** The cells in `viewport` at the finest level that stays within `MAX_POLYGON_COUNT`. */
export async function loadViewportCells(
  topAreas: TerritoryArea[],
  viewport: Bounds,
  loadChildren: (areas: TerritoryArea[]) => Promise<TerritoryCell[]>,
): Promise<TerritoryCell[]> {
  let cells: TerritoryCell[] = topAreas.filter((area) => isInViewport(area, viewport));
  for (;;) {
    const areas = cells.filter((cell): cell is TerritoryArea => !isTile(cell));
    if (areas.length === 0 || areas.length > MAX_BLOCK_COUNT) break;
    const children = await loadChildren(areas);
    const visibleChildren = children.filter((cell) => isInViewport(cell, viewport));
    if (visibleChildren.length > MAX_POLYGON_COUNT) break;
    cells = visibleChildren;
  }
  return cells.slice(0, MAX_POLYGON_COUNT);
}
