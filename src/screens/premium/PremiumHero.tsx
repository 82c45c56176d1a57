import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PassPoster } from '../../components/artwork/PassPoster';
import { AppText } from '../../components/common/AppText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';

export function PremiumHero({ headline, lead }: { headline: string; lead: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <PassPoster groundColor={colors.onPrimary} style={styles.hero}>
      <View style={styles.texts}>
        <AppText role="heading" variant="title" color="onPrimary">
          {headline}
        </AppText>
        <AppText color="onPrimary" style={styles.lead}>
          {lead}
        </AppText>
      </View>
    </PassPoster>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  hero: { borderRadius: radii.sheet },
  texts: { gap: spacing.xs, padding: spacing.xl, paddingBottom: 0 },
  // The width keeps the last line off the summit.
  lead: { maxWidth: '88%', fontWeight: '500' },
}));
