import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function QuestionBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <AppText selectable color="onPrimary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderBottomRightRadius: radii.tag,
    backgroundColor: colors.primary,
  },
  text: { fontWeight: '600' },
}));
