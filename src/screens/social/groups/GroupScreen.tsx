import { useNavigation } from '@react-navigation/native';
import type { JoinedGroup } from '@tornante/core/social/group';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../../components/common/Skeleton';
import { GroupGauntlets } from '../../../components/gauntlets/GroupGauntlets';
import { RankingSkeleton } from '../../../components/leaderboard/RankingSkeleton';
import { useResource } from '../../../hooks/useResource';
import type { ScreenProps } from '../../../navigation/paramLists';
import { groupStore } from '../../../stores/groupStore';
import { RADII, SPACING } from '../../../theme/tokens';
import { describeGroup } from './describeGroup';
import { COVER_HEIGHT, GroupCover } from './GroupCover';
import { GroupMenu } from './GroupMenu';
import { InviteSheet } from './InviteSheet';
import { MembershipGate } from './MembershipGate';
import { WeeklyBoard } from './WeeklyBoard';

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactElement {
  const { t } = useTranslation();
  return (
    <MembershipGate
      groupId={route.params.groupId}
      title={t('social.group.title')}
      skeleton={<GroupSkeleton />}
    >
      {(group) => <GroupOverview group={group} />}
    </MembershipGate>
  );
}

function GroupOverview({ group }: { group: JoinedGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId } = group;
  const details = useResource(groupStore, groupId);
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Screen
      header={
        <ScreenHeader title={t('social.group.title')} trailing={<GroupMenu group={group} />} />
      }
      contentStyle={styles.content}
    >
      <View style={styles.identity}>
        <GroupCover group={group} />
        <View>
          <AppText role="heading" variant="title">
            {group.name}
          </AppText>
          <AppText color="textSecondary">
            {describeGroup(details.status === 'ready' && details.data ? details.data : group)}
          </AppText>
        </View>
        <View style={styles.actions}>
          <Button
            size="small"
            icon="person-add"
            label={t('social.group.invite')}
            onPress={() => setIsInviting(true)}
            style={styles.action}
          />
          <Button
            size="small"
            variant="secondary"
            icon="people"
            label={t('social.members.title')}
            onPress={() => navigation.navigate('GroupMembers', { groupId })}
            style={styles.action}
          />
        </View>
      </View>
      <WeeklyBoard group={group} />
      <GroupGauntlets groupId={groupId} isOwner={group.role === 'owner'} />
      <ListGroup>
        <ListRow
          icon="map"
          title={t('common.drawer.territories')}
          description={t('social.group.territoriesHint')}
          onPress={() => navigation.navigate('Territories', { groupId })}
        />
        <ListRow
          icon="images"
          title={t('social.sections.stories')}
          description={t('social.group.storiesHint')}
          onPress={() => navigation.navigate('GroupStories', { groupId })}
        />
      </ListGroup>
      <InviteSheet group={group} isVisible={isInviting} onClose={() => setIsInviting(false)} />
    </Screen>
  );
}

function GroupSkeleton(): ReactElement {
  return (
    <>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={COVER_HEIGHT} radius={RADII.card} />
        <SkeletonBlock height={26} width="60%" />
        <SkeletonLine width="45%" />
      </Skeleton>
      <RankingSkeleton rowCount={1} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl },
  identity: { gap: SPACING.sm },
  actions: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
  action: { flex: 1 },
  skeleton: { marginBottom: SPACING.xxl },
});
