import type { StandIn, StandInOptions } from '../../backend/standIn';

export async function startLanguageModelStandIn(options: StandInOptions): Promise<StandIn> {
  void options;
  return { environment: {}, secrets: { COACH_SECRETS: '{}' }, stop: async () => {} };
}
