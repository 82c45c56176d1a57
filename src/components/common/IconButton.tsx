import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` is the round control over a map. */
  variant?: 'plain' | 'inset' | 'primary' | 'floating';
  /** The diameter. */
  size?: number;
  color?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  color,
  isLoading = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const iconColor = color ?? (variant === 'primary' ? colors.onPrimary : colors.text);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={iconColor} />
      ) : (
        <Icon name={icon} size={size / 2} color={iconColor} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  plain: {},
  inset: { backgroundColor: colors.inset },
  primary: { backgroundColor: colors.primary },
  floating: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    ...shadows.medium,
  },
}));
