import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ExplainedMetric =
  | 'normalizedPower'
  | 'intensityFactor'
  | 'tss'
  | 'ftp'
  | 'fitness'
  | 'fatigue'
  | 'form'
  | 'score'
  | 'climbScore';

interface MetricInfoProps {
  metric: ExplainedMetric;
  /** Replaces the info icon as the touch target. */
  children?: ReactNode;
  /** Describes `children` to screen readers. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Opens a sheet that explains a metric in plain words. */
export function MetricInfo({ metric, children, label, style }: MetricInfoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`components.metrics.${metric}.title`);
  return (
    <>
      <Touchable
        aria-label={label ?? t('components.aboutMetric', { title })}
        accessibilityHint={t('components.explainHint')}
        onPress={() => setIsOpen(true)}
        style={[!children && styles.iconTarget, style]}
      >
        {children ?? <Icon name="information-circle-outline" color={colors.textTertiary} />}
      </Touchable>
      <BottomSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <AppText>{t(`components.metrics.${metric}.meaning`)}</AppText>
        <Card variant="tinted" padding="compact">
          <AppText>{t(`components.metrics.${metric}.guide`)}</AppText>
        </Card>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  iconTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
