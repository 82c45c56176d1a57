import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';

/** Continues the splash screen while the stored session and the profile are read. */
export function StartingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false} contentStyle={styles.content}>
      <View accessible aria-busy aria-label={t('account.loading')}>
        <Logo size={96} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', justifyContent: 'center' } });
