import { CoachScreen } from '../../screens/coach/CoachScreen';
import type { ScreenComponents } from '../screenComponents';

export type CoachTabParamList = { Coach: undefined };

export const coachTabScreens: ScreenComponents<CoachTabParamList> = { Coach: CoachScreen };
