import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { getNavigationTheme } from '../theme/navigationTheme';
import { useTheme } from '../theme/useTheme';
import { navigationRef } from './navigationRef';
import type { ScreenParamList } from './paramLists';

interface ThemedNavigationContainerProps {
  linking?: LinkingOptions<ScreenParamList>;
  children: ReactNode;
}

export function ThemedNavigationContainer({
  linking,
  children,
}: ThemedNavigationContainerProps): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => getNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking}>
      {children}
    </NavigationContainer>
  );
}
