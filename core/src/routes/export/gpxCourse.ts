import { OSM_COPYRIGHT_URL, type Cue, type Route } from '../route';
import { buildRouteTrack, findNearestPointIndex, type RouteTrack } from '../routeTrack';
import { sanitizeText } from './exportText';
import { TURN_DIRECTIONS } from './turnDirection';

const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

const ACTIVITY_TYPES = { ride: 'cycling', run: 'running', walk: 'walking' } as const;

/** GPX has no cue types of its own; these are the course point names of TCX. */
const WAYPOINT_TYPES = { generic: 'Generic', left: 'Left', right: 'Right', straight: 'Straight' };

function formatElement(name: string, text: string): string {
  const escapedText = sanitizeText(text).replace(/[&<>]/g, (character) => XML_ENTITIES[character]);
  return `<${name}>${escapedText}</${name}>`;
}

function formatPoint(name: string, track: RouteTrack, index: number, children = ''): string {
  const position = `lat="${track.lat[index].toFixed(5)}" lon="${track.lng[index].toFixed(5)}"`;
  return `<${name} ${position}><ele>${track.altM[index].toFixed(1)}</ele>${children}</${name}>`;
}

function formatCue(track: RouteTrack, cue: Cue): string {
  const type = WAYPOINT_TYPES[TURN_DIRECTIONS[cue.maneuver]];
  const children = [
    formatElement('name', cue.label),
    formatElement('desc', cue.text),
    formatElement('sym', type),
    formatElement('type', type),
  ];
  return formatPoint('wpt', track, findNearestPointIndex(track, cue.distM), children.join(''));
}

/** GPX 1.1 with one track and a waypoint per cue. Head units import an `rte` as a second course. */
export function encodeGpxCourse(route: Route): Uint8Array {
  const track = buildRouteTrack(route);
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Tornante" xmlns="http://www.topografix.com/GPX/1/1">',
    '<metadata>',
    formatElement('name', route.name),
    '<copyright author="OpenStreetMap contributors">',
    formatElement('license', OSM_COPYRIGHT_URL),
    '</copyright>',
    formatElement('time', route.updatedAt),
    '</metadata>',
    ...route.cues.map((cue) => formatCue(track, cue)),
    '<trk>',
    formatElement('name', route.name),
    formatElement('type', ACTIVITY_TYPES[route.sport]),
    '<trkseg>',
    ...track.lat.map((_, index) => formatPoint('trkpt', track, index)),
    '</trkseg>',
    '</trk>',
    '</gpx>',
    '',
  ];
  return new TextEncoder().encode(lines.join('\n'));
}
