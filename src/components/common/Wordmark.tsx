import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Logo } from './Logo';

/** The logo beside the app's name. `size` is the font size. */
export function Wordmark({ size = 28 }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, { gap: size * 0.3 }]}>
      <Logo size={size * 1.15} />
      <AppText
        variant="largeTitle"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size, lineHeight: size * 1.2, letterSpacing: size * -0.03 }}
      >
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
