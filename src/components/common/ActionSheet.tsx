import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { BottomSheet } from './BottomSheet';
import { ListRow, type ListRowProps } from './ListRow';
import type { LabeledAction } from './TextLink';

export type SheetAction = LabeledAction &
  Pick<ListRowProps, 'icon' | 'description' | 'isSelected' | 'isDestructive' | 'isDisabled'>;

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  actions: SheetAction[];
  /** Also called before the chosen action's `onPress`. */
  onClose: () => void;
}

/** A menu of actions, or of choices when they set `isSelected`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <View style={styles.rows}>
        {actions.map(({ label, onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            title={label}
            trailing={rowProps.isSelected === undefined ? null : undefined}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });
