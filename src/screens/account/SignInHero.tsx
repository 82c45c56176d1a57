import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PassPoster } from '../../components/artwork/PassPoster';
import { AppText } from '../../components/common/AppText';
import { useIsOffline } from '../../stores/networkStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';

/** A `Screen` header that continues the sky behind the status bar. The offline banner replaces it. */
export function StatusBarSky(): ReactElement | null {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  if (useIsOffline()) return null;
  return (
    <View style={{ height: top, marginTop: -top, backgroundColor: colors.primary }}>
      <StatusBar style="dark" />
    </View>
  );
}

export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.hero}>
      <View style={styles.overscroll} />
      <PassPoster groundColor={colors.page} style={styles.poster}>
        <View style={styles.brand}>
          <AppText role="heading" variant="hero" color="onPrimary" maxFontSizeMultiplier={1}>
            {t('common.appName')}
          </AppText>
          <AppText variant="rowTitle" color="onPrimary">
            {t('account.signIn.tagline')}
          </AppText>
        </View>
      </PassPoster>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  hero: { flexGrow: 1, marginHorizontal: -spacing.gutter, marginBottom: -spacing.sm },
  poster: { flexGrow: 1 },
  // iOS shows what lies above the content while it is pulled down.
  overscroll: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: '200%',
    backgroundColor: colors.primary,
  },
  brand: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '88%',
    paddingLeft: spacing.gutter,
    paddingTop: spacing.md,
  },
}));
