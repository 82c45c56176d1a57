import { memo, type ReactElement } from 'react';

import { useTheme } from '../../../src/theme/useTheme';
import { generateRegion } from '../../region/generateRegion';
import type { WayKind } from '../../region/regionLayout';
import { buildPathData, projectCoordinate, type Camera } from './camera';

const REGION = generateRegion();
const RELIEF_SIZE = 200;

/** Shades the slopes that face away from the north-west, as a data URL. */
function renderRelief(): string {
  const { south, west, north, east } = REGION.bounds;
  const [latStep, lngStep] = [(north - south) / RELIEF_SIZE, (east - west) / RELIEF_SIZE];
  const image = new ImageData(RELIEF_SIZE, RELIEF_SIZE);
  for (let row = 0; row < RELIEF_SIZE; row++) {
    for (let column = 0; column < RELIEF_SIZE; column++) {
      const [lat, lng] = [north - row * latStep, west + column * lngStep];
      const dropM =
        REGION.getElevationM(lat, lng) - REGION.getElevationM(lat - latStep, lng + lngStep);
      const edgeFade = Math.min(
        1,
        Math.min(row, column, RELIEF_SIZE - 1 - row, RELIEF_SIZE - 1 - column) / 12,
      );
      image.data.set(
        [110, 128, 112, Math.min(64, 14 + dropM * 1.1) * edgeFade],
        (row * RELIEF_SIZE + column) * 4,
      );
    }
  }
  const canvas = Object.assign(document.createElement('canvas'), {
    width: RELIEF_SIZE,
    height: RELIEF_SIZE,
  });
  canvas.getContext('2d')?.putImageData(image, 0, 0);
  return canvas.toDataURL();
}

let reliefUrl: string | undefined;

/** The relief, lakes and ways of the generated region. */
export const RegionLayer = memo(function RegionLayer({ camera }: { camera: Camera }): ReactElement {
  const { colors } = useTheme();
  reliefUrl ??= renderRelief();
  const topLeft = projectCoordinate(camera, { lat: REGION.bounds.north, lng: REGION.bounds.west });
  const bottomRight = projectCoordinate(camera, {
    lat: REGION.bounds.south,
    lng: REGION.bounds.east,
  });
  const buildWayData = (kind: WayKind): string =>
    REGION.ways
      .filter((way) => way.kind === kind)
      .map((way) => buildPathData(camera, way.nodes))
      .join('');

  return (
    <g fill="none" strokeLinecap="round" strokeLinejoin="round">
      <image
        href={reliefUrl}
        {...topLeft}
        width={bottomRight.x - topLeft.x}
        height={bottomRight.y - topLeft.y}
        preserveAspectRatio="none"
      />
      {REGION.lakes.map(({ name, polygon }) => (
        <path key={name} d={buildPathData(camera, polygon)} fill={colors.map.water} />
      ))}
      <path
        d={buildWayData('trail')}
        stroke={colors.textTertiary}
        strokeOpacity={0.35}
        strokeDasharray="2 3"
      />
      <path d={buildWayData('gravel')} stroke={colors.map.road} strokeWidth={1.5} />
      <path d={buildWayData('road')} stroke={colors.map.road} strokeWidth={3.5} />
    </g>
  );
});

/** Drawn above the lines, so that a track does not cut through a name. */
export function VillageLabels({ camera }: { camera: Camera }): ReactElement {
  const { colors } = useTheme();
  return (
    <g pointerEvents="none" strokeLinejoin="round">
      {REGION.villages.map((village) => (
        <text
          key={village.name}
          {...projectCoordinate(camera, village)}
          dy={-14}
          textAnchor="middle"
          fontFamily="-apple-system, 'Segoe UI', Roboto, sans-serif"
          fontSize={10}
          fontWeight={600}
          fill={colors.textSecondary}
          stroke={colors.map.land}
          strokeWidth={3}
          paintOrder="stroke"
        >
          {village.name}
        </text>
      ))}
    </g>
  );
}
