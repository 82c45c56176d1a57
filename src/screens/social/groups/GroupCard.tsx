import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { SPACING } from '../../../theme/tokens';
import { GroupAvatar } from './GroupAvatar';

interface GroupCardProps {
  groupId: string;
  name: string;
  description: string;
  trailing: ReactNode;
  onPress?: () => void;
}

export function GroupCard({
  groupId,
  name,
  description,
  trailing,
  onPress,
}: GroupCardProps): ReactElement {
  return (
    <Card
      padding="compact"
      onPress={onPress}
      accessibilityLabel={onPress && `${name}, ${description}`}
      style={styles.card}
    >
      <GroupAvatar groupId={groupId} name={name} size={48} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {description}
        </AppText>
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: SPACING.xxs },
});
