import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';

/** A road that climbs through hairpins to a summit at (262, 18). */
const HAIRPIN_PATH = 'M-10 88 L300 76 C324 75 324 57 300 56 L150 50 C128 49 128 32 150 31 L262 18';

export function PremiumHero({ headline, lead }: { headline: string; lead: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.hero}>
      <View style={styles.texts}>
        <View style={styles.brand}>
          <Icon name="star" size={14} color={colors.onPrimary} />
          <AppText variant="overline" color="onPrimary">
            {t('premium.name')}
          </AppText>
        </View>
        <AppText role="heading" variant="largeTitle" color="onPrimary">
          {headline}
        </AppText>
        <AppText color="onPrimary" style={styles.lead}>
          {lead}
        </AppText>
      </View>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="0 0 350 104">
          <Path
            d={HAIRPIN_PATH}
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={10}
            strokeLinecap="round"
          />
          <Path
            d={HAIRPIN_PATH}
            fill="none"
            stroke={colors.primary}
            strokeWidth={1.5}
            strokeDasharray="6 7"
          />
          <Circle
            cx={262}
            cy={18}
            r={10}
            fill={colors.onOverlay}
            stroke={colors.onPrimary}
            strokeWidth={4}
          />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  hero: { borderRadius: radii.sheet, backgroundColor: colors.primary, overflow: 'hidden' },
  texts: { gap: spacing.sm, padding: spacing.xl, paddingBottom: 0 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  lead: { fontWeight: '500' },
  drawing: { aspectRatio: 350 / 104 },
}));
