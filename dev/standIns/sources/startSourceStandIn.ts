import type { StandIn, StandInOptions } from '../../backend/standIn';

export async function startSourceStandIn(options: StandInOptions): Promise<StandIn> {
  void options;
  return { environment: {}, secrets: { SOURCE_SECRETS: '{}' }, stop: async () => {} };
}
