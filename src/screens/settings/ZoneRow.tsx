import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { useFieldBoxStyles } from '../../components/common/FieldFrame';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface ZoneBoundInputProps {
  label: string;
  text: string;
  isInvalid: boolean;
  onChange: (text: string) => void;
}

/** A percentage field whose visible label is its row. */
export function ZoneBoundInput({
  label,
  text,
  isInvalid,
  onChange,
}: ZoneBoundInputProps): ReactElement {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        boxStyles.box,
        styles.box,
        isFocused && boxStyles.focused,
        isInvalid && boxStyles.invalid,
      ]}
    >
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        keyboardType="number-pad"
        keyboardAppearance={colorScheme}
        selectionColor={colors.primary}
        maxLength={4}
        maxFontSizeMultiplier={1.5}
        selectTextOnFocus
        style={styles.input}
      />
      <AppText variant="label" color="textSecondary">
        %
      </AppText>
    </View>
  );
}

interface ZoneRowProps {
  zoneNumber: number;
  color: string;
  name: string;
  rangeText?: string;
  error?: string;
  /** The input of the zone's upper bound. */
  children?: ReactNode;
}

export function ZoneRow({
  zoneNumber,
  color,
  name,
  rangeText,
  error,
  children,
}: ZoneRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.zone}>
      <View style={styles.row}>
        <View style={[styles.badge, { backgroundColor: color }]}>
          <AppText variant="figureSmall" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {t('components.zoneNumber', { number: zoneNumber })}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="rowTitle">{name}</AppText>
          {rangeText !== undefined && (
            <AppText variant="detail" color="textSecondary">
              {rangeText}
            </AppText>
          )}
        </View>
        {children}
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="detail" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  zone: { gap: spacing.xs },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
  texts: { flex: 1 },
  box: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs, paddingLeft: 0, paddingRight: spacing.md },
  input: {
    width: 52,
    alignSelf: 'stretch',
    textAlign: 'right',
    fontSize: 16,
    fontWeight: '700',
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
