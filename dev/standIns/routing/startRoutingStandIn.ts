import type { StandIn, StandInOptions } from '../../backend/standIn';

export async function startRoutingStandIn(options: StandInOptions): Promise<StandIn> {
  void options;
  return { environment: {}, secrets: {}, stop: async () => {} };
}
