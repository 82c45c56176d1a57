import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DuskBackdrop } from '../../components/artwork/DuskBackdrop';
import { SportFigure } from '../../components/artwork/SportFigure';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconDisc } from '../../components/common/IconDisc';
import { useSportWording } from '../../hooks/useSportWording';
import { useUser } from '../../stores/sessionStore';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** On a shorter screen the figure would push the link buttons out of view. */
const MIN_FIGURE_WINDOW_HEIGHT = 800;

/** What the user gets for linking a source. */
export function HistoryBenefits(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sport } = useUser();
  const context = useSportWording();
  const hasFigure = useWindowDimensions().height >= MIN_FIGURE_WINDOW_HEIGHT;
  const benefits = [
    { icon: 'speedometer', text: t('account.onboarding.sources.benefits.score', { context }) },
    { icon: 'trending-up', text: t('account.onboarding.sources.benefits.fitness') },
    { icon: 'medal', text: t('account.onboarding.sources.benefits.medals') },
  ] as const;
  return (
    <Card padding="none" style={styles.card}>
      <DuskBackdrop />
      {hasFigure && (
        <View style={styles.figure}>
          <SportFigure sport={sport} color={colors.primary} size={104} />
        </View>
      )}
      {benefits.map(({ icon, text }) => (
        <View key={icon} style={styles.benefit}>
          <IconDisc icon={icon} fillColor={colors.primary} />
          <AppText variant="heading" color="onOverlay" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.md, padding: SPACING.xl },
  figure: { alignItems: 'center' },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
