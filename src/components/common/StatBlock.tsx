import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { MetricInfo, type ExplainedMetric } from './MetricInfo';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
  /** A text color from the theme, for the value. */
  color?: string;
  /** Makes the block open this metric's explanation. */
  metric?: ExplainedMetric;
}

interface StatBlockProps extends Stat {
  size?: 'small' | 'medium' | 'large';
  align?: 'center' | 'flex-start';
  style?: StyleProp<ViewStyle>;
}

const VALUE_VARIANTS = { small: 'figureSmall', medium: 'figure', large: 'figureLarge' } as const;

/** A figure over its label, read by screen readers as "label: value unit". */
export function StatBlock({
  label,
  value,
  unit,
  color,
  metric,
  size = 'medium',
  align = 'center',
  style,
}: StatBlockProps): ReactElement {
  const { colors } = useTheme();
  const accessibilityLabel = unit ? `${label}: ${value} ${unit}` : `${label}: ${value}`;
  const blockStyle = [styles.block, { alignItems: align }, style];
  const content = (
    <>
      <AppText
        variant={VALUE_VARIANTS[size]}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ color: color ?? colors.text }}
      >
        {value}
        {unit ? <AppText variant="caption" color="textSecondary">{` ${unit}`}</AppText> : null}
      </AppText>
      <View style={styles.labelRow}>
        <AppText
          variant="caption"
          color="textSecondary"
          align={align === 'center' ? 'center' : 'left'}
          style={styles.label}
        >
          {label}
        </AppText>
        {metric && <Icon name="information-circle-outline" size={13} color={colors.textTertiary} />}
      </View>
    </>
  );
  return metric ? (
    <MetricInfo metric={metric} label={accessibilityLabel} style={[styles.target, blockStyle]}>
      {content}
    </MetricInfo>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={blockStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.xxs },
  target: { minHeight: MIN_TOUCH_SIZE },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
