import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { networkStore, useIsOffline } from '../../stores/networkStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const BANNER_HEIGHT = 30;
/** The text must fit `BANNER_HEIGHT`, on which the screens' keyboard offset depends. */
const MAX_FONT_SCALE = 1.3;
/** How far the banner moves the screens down. */
export const OFFLINE_BANNER_OFFSET = BANNER_HEIGHT + 2 * SPACING.xs;

/**
 * Render it as the sibling before the navigator. It moves the screens down by its own height and
 * overlaps only their top safe-area padding, so it never covers a header.
 */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const isDeviceConnected = networkStore((state) => state.isDeviceConnected);
  if (!isOffline) return null;
  return (
    <View style={[styles.container, { paddingTop: top, marginBottom: -top }]}>
      <View accessible role="alert" aria-live="polite" style={styles.banner}>
        <Icon name="cloud-offline" size={14} color={colors.onStatus} />
        <AppText
          variant="caption"
          color="onStatus"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {t(isDeviceConnected ? 'components.unreachableBanner' : 'components.offlineBanner')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  container: { zIndex: 1, backgroundColor: colors.page },
  banner: {
    height: BANNER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.error,
  },
  text: { flexShrink: 1, fontSize: 12, fontWeight: '700' },
}));
