import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { FieldFrame, useFieldBoxStyles, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DateFieldProps extends FieldFrameProps {
  value: Date;
  onChange: (value: Date) => void;
  /** The part of `value` that the field shows and changes. */
  mode?: 'date' | 'time';
  minimumDate?: Date;
  maximumDate?: Date;
}

/** Opens the system picker: a dialog on Android, and wheels below the field on iOS. */
export function DateField({
  value,
  onChange,
  mode = 'date',
  minimumDate,
  maximumDate,
  ...frameProps
}: DateFieldProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const { colors, colorScheme } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = format(value, mode === 'date' ? 'EEE d MMM yyyy' : 'HH:mm');
  const pickerProps = {
    value,
    mode,
    minimumDate,
    maximumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  function togglePicker(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsExpanded(!isExpanded);
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        onPress={togglePicker}
        style={[
          boxStyles.box,
          isExpanded && boxStyles.focused,
          !!frameProps.error && boxStyles.invalid,
        ]}
      >
        <AppText style={styles.value}>{text}</AppText>
        <Icon
          name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          size={18}
          color={colors.textSecondary}
        />
      </Touchable>
      {isExpanded && (
        <DateTimePicker {...pickerProps} display="spinner" themeVariant={colorScheme} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, fontWeight: '500' } });
