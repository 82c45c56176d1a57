import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

export interface FieldFrameProps {
  label: string;
  /** Shown below the field, until an error replaces it. */
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label above a form control, and its hint, error and counter below. */
export function FieldFrame({
  label,
  hint,
  error,
  counter,
  containerStyle,
  children,
}: FieldFrameProps & { counter?: string; children: ReactNode }): ReactElement {
  const message = error ?? hint;
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant="label">{label}</AppText>
      {children}
      {message || counter ? (
        <View style={styles.footer}>
          <AppText
            role={error ? 'alert' : undefined}
            variant="detail"
            color={error ? 'error' : 'textSecondary'}
            style={styles.message}
          >
            {message}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {counter}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
});

/** The bordered box of a form control. */
export const useFieldBoxStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
