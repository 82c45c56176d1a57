import type { GroupPreview } from '@tornante/core/social/socialCallables';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Tag } from '../../../components/common/Tag';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { describeGroup, type GroupFacts } from './describeGroup';
import { GroupAvatar } from './GroupAvatar';

interface GroupCardProps {
  group: Pick<GroupPreview, 'id' | 'name'> & GroupFacts;
  /** The user's part in the group, such as "Owner". */
  tagLabel?: string;
  onPress: () => void;
}

export function GroupCard({ group, tagLabel, onPress }: GroupCardProps): ReactElement {
  const { colors } = useTheme();
  const { id, name, sport, memberCount } = group;
  return (
    <Card
      padding="none"
      onPress={onPress}
      accessibilityLabel={[name, describeGroup(group), tagLabel].filter(Boolean).join(', ')}
      style={styles.card}
    >
      <GroupAvatar groupId={id} name={name} size={48} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {group.private && <Icon name="lock-closed" size={13} color={colors.textTertiary} />}
        </View>
        <View style={[styles.line, styles.facts]}>
          <AppText variant="detail" color="textSecondary">
            {describeGroup({ sport, memberCount })}
          </AppText>
          {tagLabel !== undefined && <Tag label={tagLabel} style={styles.tag} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
  facts: { flexWrap: 'wrap' },
  tag: { paddingVertical: SPACING.xxs },
});
