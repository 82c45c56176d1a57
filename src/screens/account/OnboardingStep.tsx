import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

const STEP_NUMBERS = [1, 2, 3];

interface OnboardingStepProps {
  stepNumber: number;
  title: string;
  description: string;
  back?: { label: string; onPress: () => void };
  bottomBar: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  title,
  description,
  back,
  bottomBar,
  children,
}: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const header = (
    <View style={styles.header}>
      <View style={styles.side}>{back && <IconButton icon="chevron-back" {...back} />}</View>
      <View
        accessible
        role="progressbar"
        aria-label={t('account.onboarding.progress', {
          step: stepNumber,
          stepCount: STEP_NUMBERS.length,
        })}
        style={styles.progress}
      >
        {STEP_NUMBERS.map((number) => (
          <View
            key={number}
            style={[styles.segment, number <= stepNumber && styles.reachedSegment]}
          />
        ))}
      </View>
      <AppText aria-hidden variant="label" color="textSecondary" align="center" style={styles.side}>
        {`${stepNumber}/${STEP_NUMBERS.length}`}
      </AppText>
    </View>
  );
  return (
    <Screen header={header} bottomBar={bottomBar}>
      <View style={styles.titles}>
        <AppText role="heading" variant="largeTitle">
          {title}
        </AppText>
        <AppText color="textSecondary">{description}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  side: { minWidth: MIN_TOUCH_SIZE },
  progress: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  reachedSegment: { backgroundColor: colors.primary },
  titles: { gap: spacing.sm, marginBottom: spacing.sm },
}));
