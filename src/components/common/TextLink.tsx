import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

/** A small action in a title row. Its touch target does not add to the row's height. */
export function TextLink({ label, onPress }: LabeledAction): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <AppText variant="label" color="primaryText">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
