import type { Route } from '../route';
import { buildFileStem } from './exportText';
import { encodeFitCourse } from './fitCourse';
import { encodeGpxCourse } from './gpxCourse';

export const COURSE_FORMATS = ['fit', 'gpx'] as const;
export type CourseFormat = (typeof COURSE_FORMATS)[number];

export interface CourseFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

const ENCODERS = {
  fit: { mimeType: 'application/vnd.ant.fit', encode: encodeFitCourse },
  gpx: { mimeType: 'application/gpx+xml', encode: encodeGpxCourse },
};

export function buildCourseFile(route: Route, format: CourseFormat): CourseFile {
  const { mimeType, encode } = ENCODERS[format];
  return { fileName: `${buildFileStem(route.name)}.${format}`, mimeType, bytes: encode(route) };
}
