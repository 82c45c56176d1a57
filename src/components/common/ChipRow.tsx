import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface ChipRowProps {
  /** Set inside content that already has the page gutter, so that chips scroll to the edges. */
  isInsideGutter?: boolean;
  children: ReactNode;
}

/** One horizontally scrolling row of chips. */
export function ChipRow({ isInsideGutter = false, children }: ChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isInsideGutter && styles.fullBleed]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/** Separates two groups of chips. */
export function ChipDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  fullBleed: { marginHorizontal: -spacing.gutter },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  divider: { width: 1, height: 20, backgroundColor: colors.border },
}));
