import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';

import { useTheme } from '../theme/useTheme';
import { DrawerMenu } from './DrawerMenu';
import type { DrawerParamList } from './paramLists';
import { TabNavigator } from './TabNavigator';

const Drawer = createDrawerNavigator<DrawerParamList>();

export function DrawerNavigator(): ReactElement {
  const { colors } = useTheme();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        // An edge swipe would compete with charts, maps and Android's back gesture.
        swipeEdgeWidth: 0,
        overlayColor: colors.scrim,
        drawerStyle: { width: 296, backgroundColor: colors.card },
      }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}
