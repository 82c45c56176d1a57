import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { FieldFrame, useFieldBoxStyles, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends TextInputProps, FieldFrameProps {
  icon?: IconName;
  /** A unit, shown after the text. */
  suffix?: string;
  /** A 44-point control at the end of the box, such as "Show password". */
  trailing?: ReactNode;
  /** Shows the length against `maxLength`. */
  hasCounter?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  containerStyle,
  icon,
  suffix,
  trailing,
  hasCounter = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const counter = hasCounter
    ? `${inputProps.value?.length ?? 0}/${inputProps.maxLength}`
    : undefined;
  return (
    <FieldFrame {...{ label, hint, error, counter, containerStyle }}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, !!error && boxStyles.invalid]}>
        {icon && <Icon name={icon} size={18} color={colors.textTertiary} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.primary}
          keyboardAppearance={colorScheme}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <AppText variant="label" color="textSecondary">
            {suffix}
          </AppText>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    fontSize: 16,
    fontWeight: '500',
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailing: { marginEnd: -spacing.md },
}));
