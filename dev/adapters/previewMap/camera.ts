import {
  RADIANS_PER_DEGREE,
  type Bounds,
  type Coordinate,
} from '@tornante/core/geometry/coordinate';

import { MAP_FIT_MARGIN, type MapPadding } from '../../../src/adapters/mapView';

const MIN_SPAN_DEGREES = 0.002;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An equirectangular projection whose top left pixel is at `north`, `west`. */
export interface Camera {
  north: number;
  west: number;
  pixelsPerLat: number;
  pixelsPerLng: number;
}

export function projectCoordinate(camera: Camera, { lat, lng }: Coordinate): Point {
  'worklet';
  return {
    x: (lng - camera.west) * camera.pixelsPerLng,
    y: (camera.north - lat) * camera.pixelsPerLat,
  };
}

export function unprojectPoint(camera: Camera, { x, y }: Point): Coordinate {
  return {
    lat: camera.north - y / camera.pixelsPerLat,
    lng: camera.west + x / camera.pixelsPerLng,
  };
}

export function fitCamera(bounds: Bounds, size: Size, padding: MapPadding): Camera {
  const center = { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
  const lngScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const width = size.width - padding.left - padding.right;
  const height = size.height - padding.top - padding.bottom;
  const pixelsPerLat = Math.min(
    Math.max(1, height - 2 * MAP_FIT_MARGIN) /
      Math.max(MIN_SPAN_DEGREES, bounds.north - bounds.south),
    Math.max(1, width - 2 * MAP_FIT_MARGIN) /
      Math.max(MIN_SPAN_DEGREES, (bounds.east - bounds.west) * lngScale),
  );
  const pixelsPerLng = pixelsPerLat * lngScale;
  return {
    north: center.lat + (padding.top + height / 2) / pixelsPerLat,
    west: center.lng - (padding.left + width / 2) / pixelsPerLng,
    pixelsPerLat,
    pixelsPerLng,
  };
}

export function panCamera(camera: Camera, offset: Point): Camera {
  const { lat, lng } = unprojectPoint(camera, { x: -offset.x, y: -offset.y });
  return { ...camera, north: lat, west: lng };
}

/** Zooms by `factor`, keeping the coordinate under `focus` where it is. */
export function zoomCamera(camera: Camera, factor: number, focus: Point): Camera {
  const { lat, lng } = unprojectPoint(camera, focus);
  return panCamera(
    {
      north: lat,
      west: lng,
      pixelsPerLat: camera.pixelsPerLat * factor,
      pixelsPerLng: camera.pixelsPerLng * factor,
    },
    focus,
  );
}

export function getViewport(camera: Camera, { width, height }: Size): Bounds {
  const { lat, lng } = unprojectPoint(camera, { x: width, y: height });
  return { north: camera.north, west: camera.west, south: lat, east: lng };
}

export function buildPathData(camera: Camera, coordinates: Coordinate[]): string {
  return coordinates
    .map((coordinate, index) => {
      const { x, y } = projectCoordinate(camera, coordinate);
      return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');
}
