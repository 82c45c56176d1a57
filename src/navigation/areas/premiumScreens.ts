import { PremiumScreen } from '../../screens/premium/PremiumScreen';
import type { ScreenComponents } from '../screenComponents';

export type PremiumParamList = {
  Premium: { reason?: 'coach' | 'friendReplay' | 'routeLimit' } | undefined;
};

export const premiumScreens: ScreenComponents<PremiumParamList> = { Premium: PremiumScreen };
