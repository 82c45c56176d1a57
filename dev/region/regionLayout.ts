import type { Point } from './projection';
import { HAIRPIN_AXIS_X } from './terrain';
import { buildHairpinRoad } from './wayGeometry';

const HAIRPIN_ROAD_START: Point = { x: HAIRPIN_AXIS_X, y: 3480 };
export const HAIRPIN_ROAD_POINTS = buildHairpinRoad(HAIRPIN_ROAD_START);

export const VILLAGE_POINTS = {
  'Borgo Serino': { x: 1900, y: -2300 },
  'Riva Bassa': { x: -1400, y: -5200 },
  Portella: { x: -5300, y: -3100 },
  'San Vigo': { x: -1900, y: -600 },
  Valdorna: HAIRPIN_ROAD_START,
  'Passo del Falco': HAIRPIN_ROAD_POINTS[HAIRPIN_ROAD_POINTS.length - 1],
  "Pian d'Orso": { x: -3000, y: 7000 },
  Casalbruno: { x: -10_200, y: 2700 },
  Fontanelle: { x: -9300, y: -6600 },
  Torrazza: { x: 3200, y: -7800 },
  Cascine: { x: 9000, y: -5000 },
  Montelume: { x: 8600, y: 1400 },
} satisfies Record<string, Point>;
export type VillageName = keyof typeof VILLAGE_POINTS;

export type WayKind = 'road' | 'gravel' | 'trail';

/** Two villages, and the name of each way between them. */
export interface VillageConnection {
  from: VillageName;
  to: VillageName;
  /** Sideways displacement of the road's midpoint; positive is to the left. */
  offsetM: number;
  wayNames: { road: string; gravel?: string; trail?: string };
}

function defineConnection(
  from: VillageName,
  to: VillageName,
  offsetM: number,
  localName: string,
): VillageConnection {
  const wayNames = {
    road: `Via ${localName}`,
    gravel: `Strada Bianca ${localName}`,
    trail: `Sentiero ${localName}`,
  };
  return { from, to, offsetM, wayNames };
}

export const VILLAGE_CONNECTIONS: VillageConnection[] = [
  defineConnection('Borgo Serino', 'Riva Bassa', 850, 'del Lago'),
  defineConnection('Riva Bassa', 'Portella', 750, 'dei Canneti'),
  defineConnection('Portella', 'San Vigo', 450, 'degli Ulivi'),
  defineConnection('San Vigo', 'Borgo Serino', 350, 'dei Pescatori'),
  defineConnection('Borgo Serino', 'Valdorna', -250, 'dei Mulini'),
  defineConnection('San Vigo', 'Valdorna', 250, 'dei Castagni'),
  defineConnection('Passo del Falco', "Pian d'Orso", -600, 'delle Malghe'),
  defineConnection('Casalbruno', 'San Vigo', 0, 'delle Vigne'),
  defineConnection('Casalbruno', 'Fontanelle', 150, 'del Monte Bruno'),
  defineConnection('Fontanelle', 'Portella', -200, 'delle Fonti'),
  defineConnection('Fontanelle', 'Riva Bassa', -900, 'dei Gelsi'),
  defineConnection('Riva Bassa', 'Torrazza', -400, 'dei Pioppi'),
  defineConnection('Torrazza', 'Borgo Serino', -150, 'della Torre'),
  defineConnection('Torrazza', 'Cascine', -600, 'dei Prati'),
  defineConnection('Cascine', 'Borgo Serino', -200, 'delle Rogge'),
  defineConnection('Cascine', 'Montelume', -800, 'dei Ciliegi'),
  defineConnection('Borgo Serino', 'Montelume', 0, 'del Colle Lume'),
  defineConnection('Montelume', 'Valdorna', -100, 'delle Cave'),
  {
    from: "Pian d'Orso",
    to: 'Casalbruno',
    offsetM: 0,
    wayNames: { road: "Strada dell'Orso", gravel: 'Strada Militare' },
  },
];
