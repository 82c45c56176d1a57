import type { StandIn } from '../../backend/standIn';
import { prepareRegionTiles } from './regionTiles';

/** The package throws on import where it has no binary, such as on Windows and Intel macOS. */
async function canLoadEngine(): Promise<boolean> {
  try {
    await import('@valhallajs/valhallajs');
    return true;
  } catch (error) {
    const [reason] = (error as Error).message.split('\n');
    console.warn(`Continuing without the route planner, as Valhalla does not load: ${reason}`);
    return false;
  }
}

/** Routing needs no server: the real engine runs on tiles of the generated region. */
export async function startRoutingStandIn(): Promise<StandIn> {
  const environment: StandIn['environment'] = {};
  if (await canLoadEngine()) environment.ROUTING_TILE_DIRECTORY = await prepareRegionTiles();
  return { environment, secrets: {}, stop: async () => {} };
}
