import type { StandIn, StandInOptions } from '../../backend/standIn';

export async function startBillingStandIn(options: StandInOptions): Promise<StandIn> {
  void options;
  return { environment: {}, secrets: { BILLING_SECRETS: '{}' }, stop: async () => {} };
}
