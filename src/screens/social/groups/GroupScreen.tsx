import type { JoinedGroup } from '@tornante/core/social/group';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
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
import { GroupShortcuts } from './GroupShortcuts';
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
        <GroupShortcuts groupId={groupId} onInvite={() => setIsInviting(true)} />
      </View>
      <WeeklyBoard group={group} />
      <GroupGauntlets groupId={groupId} isOwner={group.role === 'owner'} />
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
  skeleton: { marginBottom: SPACING.xxl },
});
