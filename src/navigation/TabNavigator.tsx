import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
} from '@react-navigation/bottom-tabs';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { activitiesTabScreens } from './areas/activitiesScreens';
import { coachTabScreens } from './areas/coachScreens';
import { historyTabScreens } from './areas/historyScreens';
import { routesTabScreens } from './areas/routesScreens';
import { socialTabScreens } from './areas/socialScreens';
import { createStack } from './createStack';
import type { TabParamList } from './paramLists';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'HomeTab', labelKey: 'home', icon: 'home', Stack: createStack(historyTabScreens) },
  {
    name: 'ActivitiesTab',
    labelKey: 'activities',
    icon: 'pulse',
    Stack: createStack(activitiesTabScreens),
  },
  { name: 'RoutesTab', labelKey: 'routes', icon: 'map', Stack: createStack(routesTabScreens) },
  { name: 'SocialTab', labelKey: 'social', icon: 'trophy', Stack: createStack(socialTabScreens) },
  {
    name: 'CoachTab',
    labelKey: 'coach',
    icon: 'chatbubble-ellipses',
    Stack: createStack(coachTabScreens),
  },
] as const;

function TabButton({ children, style, onPress, ...props }: BottomTabBarButtonProps): ReactElement {
  return (
    <Touchable
      role="tab"
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      onPress={onPress}
      style={[style, styles.button]}
    >
      {children}
    </Touchable>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: () => void impactAsync(ImpactFeedbackStyle.Light) }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ children, focused }) => (
          <AppText
            variant="caption"
            color={focused ? 'text' : 'textTertiary'}
            maxFontSizeMultiplier={1.15}
            numberOfLines={1}
            style={styles.label}
          >
            {children}
          </AppText>
        ),
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + paddingBottom,
          paddingTop: SPACING.xs,
          paddingBottom,
          borderTopColor: colors.divider,
        },
      }}
    >
      {TABS.map(({ name, labelKey, icon, Stack }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={Stack}
          options={{
            title: t(`common.tabs.${labelKey}`),
            tabBarAccessibilityLabel: t(`common.tabs.${labelKey}`),
            tabBarButton: (props) => <TabButton {...props} />,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 0 },
  label: { fontWeight: '600' },
});
