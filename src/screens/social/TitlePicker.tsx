import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet, type SheetAction } from '../../components/common/ActionSheet';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

interface TitlePickerProps {
  /** Titles the sheet, and precedes `value` for screen readers. */
  label: string;
  value: string;
  leading?: ReactNode;
  choices: SheetAction[];
}

/** A title that shows the current choice and opens a sheet with the others. */
export function TitlePicker({ label, value, leading, choices }: TitlePickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {leading}
        <AppText variant="heading" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <ActionSheet
        isVisible={isOpen}
        title={label}
        actions={choices}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  value: { flexShrink: 1, marginEnd: -SPACING.xs },
});
