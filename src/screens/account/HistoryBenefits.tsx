import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DuskBackdrop } from '../../components/artwork/DuskBackdrop';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconDisc } from '../../components/common/IconDisc';
import { useSportWording } from '../../hooks/useSportWording';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** What the user gets for linking a source. */
export function HistoryBenefits(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useSportWording();
  const benefits = [
    { icon: 'speedometer', text: t('account.onboarding.sources.benefits.score', { context }) },
    { icon: 'trending-up', text: t('account.onboarding.sources.benefits.fitness') },
    { icon: 'medal', text: t('account.onboarding.sources.benefits.medals') },
  ] as const;
  return (
    <Card padding="none" style={styles.card}>
      <DuskBackdrop />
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
  card: { gap: SPACING.xl, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
