import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { IconButton } from '../../components/common/IconButton';
import type { LabeledAction } from '../../components/common/TextLink';
import { Touchable } from '../../components/common/Touchable';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface PersonRowProps {
  uid: string;
  name: string;
  detail: string;
  /** Beside the name. */
  tag?: ReactNode;
  onPress?: () => void;
  /** Adds a remove button with this label for screen readers. */
  removeAction?: LabeledAction;
  /** Any other control at the end of the row. */
  trailing?: ReactNode;
}

export function PersonRow({
  uid,
  name,
  detail,
  tag,
  onPress,
  removeAction,
  trailing,
}: PersonRowProps): ReactElement {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container accessible {...(onPress && { onPress })} style={styles.person}>
        <Avatar name={name} colorKey={uid} />
        <View style={styles.texts}>
          <View style={styles.row}>
            <AppText variant="rowTitle" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            {tag}
          </View>
          <AppText variant="detail" color="textSecondary" numberOfLines={1}>
            {detail}
          </AppText>
        </View>
      </Container>
      {removeAction && (
        <IconButton icon="remove-circle-outline" color={colors.textTertiary} {...removeAction} />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  person: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  name: { flexShrink: 1 },
});
