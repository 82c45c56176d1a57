import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import type { ForegroundRole } from '../../theme/palettes';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'text' | 'destructive';

const LABEL_COLORS: Record<ButtonVariant, ForegroundRole> = {
  primary: 'onPrimary',
  secondary: 'text',
  outline: 'text',
  text: 'primaryText',
  destructive: 'onStatus',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const labelRole = LABEL_COLORS[variant];
  const labelColor = useTheme().colors[labelRole];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant], styles[size], style]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={size === 'small' ? 16 : 19} color={labelColor} />}
        <AppText
          variant={size === 'large' ? 'heading' : 'rowTitle'}
          color={labelRole}
          align="center"
          style={[styles.label, size === 'small' && styles.smallLabel]}
        >
          {label}
        </AppText>
      </View>
      {isLoading && <ActivityIndicator color={labelColor} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  button: { justifyContent: 'center', borderRadius: radii.pill, paddingVertical: spacing.sm },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.inset },
  outline: { borderWidth: 1.5, borderColor: colors.border },
  text: {},
  destructive: { backgroundColor: colors.error },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  medium: { minHeight: 50, paddingHorizontal: spacing.xl },
  large: { minHeight: 56, paddingHorizontal: spacing.xxl },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 13 },
}));
