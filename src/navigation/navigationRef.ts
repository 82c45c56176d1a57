import { createNavigationContainerRef } from '@react-navigation/native';

import type { ScreenParamList, TabParamList } from './paramLists';

export const navigationRef = createNavigationContainerRef<ScreenParamList>();

/** Closes the screens above the tabs and shows the tab `name`. */
export function openTab(name: keyof TabParamList): void {
  navigationRef.navigate('Main', { screen: 'Tabs', params: { screen: name } }, { pop: true });
}
