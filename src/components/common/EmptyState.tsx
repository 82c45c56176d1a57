import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  /** The next thing to do. */
  action?: ButtonProps;
  /** Further actions, at full width. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  title,
  description,
  tone,
  action,
  children,
  style,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <IconDisc icon={icon} size={64} tone={tone} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {description !== undefined && (
          <AppText color="textSecondary" align="center">
            {description}
          </AppText>
        )}
      </View>
      {action && <Button {...action} />}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
  },
  texts: { gap: 6, maxWidth: 320 },
  actions: { alignSelf: 'stretch', gap: SPACING.sm },
});
