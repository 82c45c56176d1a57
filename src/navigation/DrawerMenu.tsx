import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { isFootSport, isPremium } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/common/AppText';
import { Avatar } from '../components/common/Avatar';
import { Divider } from '../components/common/Divider';
import type { IconName } from '../components/common/Icon';
import { IconDisc } from '../components/common/IconDisc';
import { Tag } from '../components/common/Tag';
import { Touchable } from '../components/common/Touchable';
import { Wordmark } from '../components/common/Wordmark';
import { useUser } from '../stores/sessionStore';
import { SPACING } from '../theme/tokens';

const MENU_ITEMS = [
  { route: 'PowerBests', labelKey: 'powerBests', icon: 'flash' },
  { route: 'Medals', labelKey: 'medals', icon: 'medal' },
  { route: 'Friends', labelKey: 'friends', icon: 'people' },
  { route: 'Territories', labelKey: 'territories', icon: 'grid' },
  { route: 'Premium', labelKey: 'premium', icon: 'star' },
  { route: 'Settings', labelKey: 'settings', icon: 'settings' },
] as const satisfies { route: string; labelKey: string; icon: IconName }[];

export function DrawerMenu({ navigation }: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { top, bottom } = useSafeAreaInsets();
  const items = MENU_ITEMS.filter(
    ({ route }) => route !== 'PowerBests' || !isFootSport(user.sport),
  );

  function openRoute(route: string): void {
    navigation.closeDrawer();
    navigation.navigate(route);
  }

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingTop: top + SPACING.xxl, paddingBottom: bottom + SPACING.xxl },
      ]}
    >
      <View style={styles.profile}>
        <Avatar name={user.displayName} colorKey={user.authSubject} size={64} />
        <AppText variant="title" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <View style={styles.tags}>
          <Tag tone="neutral" label={t(`account.athlete.${user.sport}`)} />
          {isPremium(user, new Date()) && <Tag icon="star" label={t('common.drawer.premium')} />}
        </View>
      </View>
      <Divider />
      <View role="menu" aria-label={t('common.drawer.label')} style={styles.menu}>
        {items.map(({ route, labelKey, icon }) => (
          <Touchable
            key={route}
            role="menuitem"
            aria-label={t(`common.drawer.${labelKey}`)}
            onPress={() => openRoute(route)}
            style={styles.item}
          >
            <IconDisc icon={icon} size={36} />
            <AppText variant="heading">{t(`common.drawer.${labelKey}`)}</AppText>
          </Touchable>
        ))}
      </View>
      <Wordmark size={20} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.xxl },
  profile: { gap: SPACING.md },
  tags: { flexDirection: 'row', gap: SPACING.sm },
  menu: { flexGrow: 1 },
  item: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
