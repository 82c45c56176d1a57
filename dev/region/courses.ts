import { computeCumulativeDistancesM, type Coordinate } from '@tornante/core/geometry/coordinate';

import { generateRegion } from './generateRegion';
import type { VillageName, WayKind } from './regionLayout';
import type { RegionNode } from './wayNetwork';

/** A line along the region's ways. The three arrays have equal length. */
export interface Course {
  name: string;
  kind: WayKind;
  coordinates: Coordinate[];
  distancesM: number[];
  elevationsM: number[];
}

const region = generateRegion();

function findWayNodes(kind: WayKind, from: VillageName, to: VillageName): RegionNode[] {
  for (const way of region.ways) {
    if (way.kind !== kind) continue;
    if (way.villages?.from === from && way.villages.to === to) return way.nodes;
    if (way.villages?.from === to && way.villages.to === from) return [...way.nodes].reverse();
  }
  throw new RangeError(`No way of kind ${kind} connects ${from} and ${to}`);
}

/** The way of `kind`, extended along the road to the two villages. */
function findLeg(kind: WayKind, from: VillageName, to: VillageName): Coordinate[] {
  const nodes = findWayNodes(kind, from, to);
  if (from === to) return nodes;
  const roadNodes = findWayNodes('road', from, to);
  return [
    ...roadNodes.slice(0, roadNodes.indexOf(nodes[0])),
    ...nodes,
    ...roadNodes.slice(roadNodes.indexOf(nodes[nodes.length - 1]) + 1),
  ];
}

/** Each consecutive pair of `villageNames` must be connected by a way of `kind`. */
export function buildCourse(name: string, kind: WayKind, villageNames: VillageName[]): Course {
  const coordinates = villageNames
    .slice(1)
    .flatMap((to, index) => findLeg(kind, villageNames[index], to).slice(index === 0 ? 0 : 1))
    .map(({ lat, lng }) => ({ lat, lng }));
  return {
    name,
    kind,
    coordinates,
    distancesM: computeCumulativeDistancesM(coordinates),
    elevationsM: coordinates.map(({ lat, lng }) => region.getElevationM(lat, lng)),
  };
}

function buildLoop(name: string, kind: WayKind, viaNames: VillageName[]): Course {
  return buildCourse(name, kind, ['Borgo Serino', ...viaNames, 'Borgo Serino']);
}

export const COURSES = {
  hairpinClimb: buildCourse('Passo del Falco', 'road', ['Valdorna', 'Passo del Falco']),
  hairpinOutAndBack: buildLoop('Falco and back', 'road', [
    'Valdorna',
    'Passo del Falco',
    'Valdorna',
  ]),
  passLoop: buildLoop('Over the Falco', 'road', [
    'Valdorna',
    'Passo del Falco',
    "Pian d'Orso",
    'Casalbruno',
    'San Vigo',
  ]),
  granFondo: buildLoop('Three climbs', 'road', [
    'Montelume',
    'Valdorna',
    'Passo del Falco',
    "Pian d'Orso",
    'Casalbruno',
    'Fontanelle',
    'Riva Bassa',
    'Torrazza',
    'Cascine',
  ]),
  lakeLoop: buildLoop('Lap of the lake', 'road', ['Riva Bassa', 'Portella', 'San Vigo']),
  valleyLoop: buildLoop('Valley roads', 'road', [
    'Cascine',
    'Torrazza',
    'Riva Bassa',
    'Fontanelle',
    'Portella',
    'San Vigo',
  ]),
  eastHillLoop: buildLoop('Colle Lume loop', 'road', ['Montelume', 'Cascine', 'Torrazza']),
  westHillLoop: buildLoop('Monte Bruno loop', 'road', [
    'Riva Bassa',
    'Fontanelle',
    'Casalbruno',
    'San Vigo',
  ]),
  gravelLoop: buildLoop('White roads', 'gravel', [
    'Torrazza',
    'Cascine',
    'Montelume',
    'Valdorna',
    'San Vigo',
  ]),
  parkRun: buildLoop('Park loop', 'trail', []),
  shoreRun: buildLoop('San Vigo and back', 'trail', ['San Vigo']),
  chestnutRun: buildLoop('Chestnut woods', 'trail', ['Valdorna', 'San Vigo']),
  lakeRun: buildLoop('Around the lake', 'trail', ['San Vigo', 'Portella', 'Riva Bassa']),
} satisfies Record<string, Course>;
export type CourseId = keyof typeof COURSES;
