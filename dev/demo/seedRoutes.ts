import { hasErrorCode } from '@tornante/core/api/AppError';
import type { Surface } from '@tornante/core/routes/route';
import { SAVE_ROUTE } from '@tornante/core/routes/routeCallables';

import type { LocalUser } from '../backend/localUser';
import type { VillageName } from '../region/regionLayout';
import { getVillageCoordinates } from '../region/villageCoordinates';
import type { DemoAthletes, DemoContext } from './demoContext';

interface DemoRoute {
  routeId: string;
  name: string;
  surface: Surface;
  villages: VillageName[];
}

const RIDE_ROUTES: DemoRoute[] = [
  {
    routeId: 'lake-loop',
    name: 'Lake loop & café stop',
    surface: 'road',
    villages: ['Borgo Serino', 'Riva Bassa', 'Portella', 'San Vigo', 'Borgo Serino'],
  },
  {
    routeId: 'west-trails',
    name: 'Monte Bruno singletrack',
    surface: 'trail',
    villages: ['San Vigo', 'Casalbruno', 'Fontanelle', 'Portella'],
  },
  {
    routeId: 'white-roads',
    name: 'White roads of Montelume',
    surface: 'gravel',
    villages: ['Borgo Serino', 'Torrazza', 'Cascine', 'Montelume', 'Valdorna', 'Borgo Serino'],
  },
  {
    routeId: 'pass-loop',
    name: 'Passo del Falco',
    surface: 'gravel',
    villages: ['San Vigo', 'Valdorna', 'Passo del Falco', "Pian d'Orso", 'Casalbruno', 'San Vigo'],
  },
];

const RUN_ROUTES: DemoRoute[] = [
  {
    routeId: 'shore',
    name: 'Shore path to Riva Bassa',
    surface: 'gravel',
    villages: ['Borgo Serino', 'Riva Bassa'],
  },
  {
    routeId: 'woods',
    name: 'Chestnut woods long run',
    surface: 'trail',
    villages: ['Borgo Serino', 'Valdorna', 'San Vigo', 'Borgo Serino'],
  },
];

async function saveRoutes(user: LocalUser, routes: DemoRoute[]): Promise<void> {
  for (const { villages, ...route } of routes) {
    const waypoints = getVillageCoordinates(...villages);
    await user.call(SAVE_ROUTE, { ...route, waypoints, sport: user.profile.sport });
  }
}

/** Leaves the free rider one route short of the limit. */
export async function seedRoutes(_context: DemoContext, athletes: DemoAthletes): Promise<void> {
  try {
    await saveRoutes(athletes.rider, RIDE_ROUTES);
    await saveRoutes(athletes.subscriber, RIDE_ROUTES);
    await saveRoutes(athletes.runner, RUN_ROUTES);
  } catch (error) {
    if (!hasErrorCode(error, 'routingUnavailable')) throw error;
    console.warn('The demo accounts have no routes, as the route planner is unavailable.');
  }
}
