import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its placeholder shapes, and announces "Loading" once for all of them. */
export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={t('components.loading')}
      style={[{ gap: SPACING.lg }, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({
  height,
  width = '100%',
  radius = RADII.thumbnail,
  style,
}: SkeletonBlockProps): ReactElement {
  const backgroundColor = useTheme().colors.track;
  return <View style={[{ height, width, borderRadius: radius, backgroundColor }, style]} />;
}

export function SkeletonLine({ width }: { width?: DimensionValue }): ReactElement {
  return <SkeletonBlock height={14} width={width} radius={RADII.pill} />;
}

export function SkeletonCircle({ size }: { size: number }): ReactElement {
  return <SkeletonBlock height={size} width={size} radius={RADII.pill} />;
}
