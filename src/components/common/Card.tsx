import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getTint } from '../../theme/colorUtils';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { IconName } from './Icon';
import { SectionTitle } from './SectionTitle';
import type { LabeledAction } from './TextLink';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  icon?: IconName;
  /** A link at the end of the title row. */
  action?: LabeledAction;
  /** Any other element at the end of the title row. */
  trailing?: ReactNode;
  variant?: 'plain' | 'tinted';
  /** `none` is for rows and maps that reach the card's edges. */
  padding?: 'regular' | 'compact' | 'none';
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  icon,
  action,
  trailing,
  variant = 'plain',
  padding = 'regular',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      aria-label={accessibilityLabel}
      {...(onPress && { onPress: () => onPress() })}
      style={[styles.card, styles[variant], styles[padding], style]}
    >
      {title !== undefined && (
        <SectionTitle
          title={title}
          icon={icon}
          action={action}
          trailing={trailing}
          style={padding === 'none' && styles.paddedTitle}
        />
      )}
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  card: { borderRadius: radii.card, borderWidth: 1 },
  plain: { backgroundColor: colors.card, borderColor: colors.border },
  tinted: {
    backgroundColor: getTint(colors.primary, 0.08),
    borderColor: getTint(colors.primary, 0.24),
  },
  regular: { padding: spacing.xl, gap: spacing.md },
  compact: { padding: spacing.lg, gap: spacing.md },
  none: { overflow: 'hidden' },
  paddedTitle: { padding: spacing.lg, paddingBottom: spacing.xs },
}));
