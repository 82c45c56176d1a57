import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { Wordmark } from '../../../components/common/Wordmark';
import { useIsOffline } from '../../../stores/networkStore';
import { SPACING } from '../../../theme/tokens';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <View style={styles.header}>
      <IconButton
        icon="menu"
        variant="inset"
        label={t('common.drawer.open')}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
      <Wordmark size={22} />
      <IconButton
        icon="add"
        variant="inset"
        label={t('history.home.addActivity')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('ImportFiles')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
  },
});
