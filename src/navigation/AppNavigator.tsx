import { useEffect, type ReactElement } from 'react';

import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useIsOffline } from '../stores/networkStore';
import { syncTimeZone } from '../stores/profileActions';
import { activitiesScreens } from './areas/activitiesScreens';
import { historyScreens } from './areas/historyScreens';
import { importsScreens } from './areas/importsScreens';
import { premiumScreens } from './areas/premiumScreens';
import { racesScreens } from './areas/racesScreens';
import { routesScreens } from './areas/routesScreens';
import { settingsScreens } from './areas/settingsScreens';
import { socialScreens } from './areas/socialScreens';
import { storiesScreens } from './areas/storiesScreens';
import { territoriesScreens } from './areas/territoriesScreens';
import { createStack } from './createStack';
import { DrawerNavigator } from './DrawerNavigator';
import { LINKING } from './inviteLinks';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const AppStack = createStack({
  Main: DrawerNavigator,
  ...activitiesScreens,
  ...historyScreens,
  ...importsScreens,
  ...premiumScreens,
  ...racesScreens,
  ...routesScreens,
  ...settingsScreens,
  ...socialScreens,
  ...storiesScreens,
  ...territoriesScreens,
});

export function AppNavigator(): ReactElement {
  useEntitlementSync();
  const isOffline = useIsOffline();
  useEffect(() => {
    if (!isOffline) syncTimeZone();
  }, [isOffline]);

  return (
    <ThemedNavigationContainer linking={LINKING}>
      <AppStack />
    </ThemedNavigationContainer>
  );
}
