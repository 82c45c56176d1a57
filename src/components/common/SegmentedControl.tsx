import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tabs` switches content and has the tab role; `choice` sets a value and has the radio role. */
  variant?: 'choice' | 'tabs';
  /** Names the whole control for screen readers. */
  label?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  variant = 'choice',
  label,
  isDisabled,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTabs = variant === 'tabs';
  const selectedColor = isTabs ? 'text' : 'onPrimary';
  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={isTabs ? 'tab' : 'radio'}
            aria-selected={isTabs ? isSelected : undefined}
            aria-checked={isTabs ? undefined : isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles[variant]]}>
              <AppText
                variant="label"
                color={isSelected ? selectedColor : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.track },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.input - TRACK_PADDING,
  },
  choice: { backgroundColor: colors.primary },
  tabs: { backgroundColor: colors.raised, ...shadows.small },
}));
