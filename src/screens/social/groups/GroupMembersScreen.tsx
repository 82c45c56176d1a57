import {
  MAX_GROUP_MEMBER_COUNT,
  type JoinedGroup,
  type Membership,
} from '@tornante/core/social/group';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { Divider } from '../../../components/common/Divider';
import { ErrorState } from '../../../components/common/ErrorState';
import { IconButton } from '../../../components/common/IconButton';
import { ListFooter } from '../../../components/common/ListFooter';
import { ListSkeleton } from '../../../components/common/ListSkeleton';
import { LIST_CONTENT_STYLE, Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { Tag } from '../../../components/common/Tag';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useResource } from '../../../hooks/useResource';
import type { ScreenProps } from '../../../navigation/paramLists';
import { groupMembersStore, removeGroupMember } from '../../../stores/groupStore';
import { PersonRow } from '../PersonRow';
import { useOpenProfile } from '../useOpenProfile';
import { InviteSheet } from './InviteSheet';
import { MembershipGate } from './MembershipGate';

export function GroupMembersScreen({ route }: ScreenProps<'GroupMembers'>): ReactElement {
  const { t } = useTranslation();
  return (
    <MembershipGate
      groupId={route.params.groupId}
      title={t('social.members.title')}
      skeleton={<ListSkeleton leading="avatar" />}
    >
      {(group) => <MemberList group={group} />}
    </MembershipGate>
  );
}

function MemberList({ group }: { group: JoinedGroup }): ReactElement {
  const { t } = useTranslation();
  const members = useResource(groupMembersStore, group.groupId);
  const [isInviting, setIsInviting] = useState(false);
  const [memberToRemove, setMemberToRemove] = useState<Membership | null>(null);
  const remove = useAction(async ({ userId }: Membership) => {
    await removeGroupMember(group.groupId, userId);
    setMemberToRemove(null);
  });

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('social.members.title')}
          subtitle={group.name}
          trailing={
            <IconButton
              icon="person-add-outline"
              label={t('social.group.invite')}
              onPress={() => setIsInviting(true)}
            />
          }
        />
      }
    >
      <FlatList
        data={members.status === 'ready' ? members.data : []}
        keyExtractor={({ userId }) => userId}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            isRemovable={group.role === 'owner' && item.role !== 'owner'}
            onRemove={() => setMemberToRemove(item)}
          />
        )}
        ListEmptyComponent={
          members.status === 'error' ? (
            <ErrorState error={members.error} onRetry={members.refresh} />
          ) : (
            <ListSkeleton leading="avatar" />
          )
        }
        ListFooterComponent={
          members.status === 'ready' ? (
            <ListFooter
              hasMore={false}
              endLabel={t('social.members.capacity', {
                total: members.data.length,
                limit: MAX_GROUP_MEMBER_COUNT,
              })}
            />
          ) : null
        }
      />
      <InviteSheet group={group} isVisible={isInviting} onClose={() => setIsInviting(false)} />
      {memberToRemove && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('social.members.removeTitle', { name: memberToRemove.displayName })}
          message={t('social.members.removeMessage')}
          confirmLabel={t('social.remove')}
          isLoading={remove.isPending}
          onConfirm={() => void remove.run(memberToRemove)}
          onCancel={() => setMemberToRemove(null)}
        />
      )}
    </Screen>
  );
}

interface MemberRowProps {
  member: Membership;
  isRemovable: boolean;
  onRemove: () => void;
}

function MemberRow({ member, isRemovable, onRemove }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openProfile = useOpenProfile();
  const { userId, displayName: name, role, joinedAt } = member;
  return (
    <PersonRow
      uid={userId}
      name={name}
      detail={t('social.members.joinedOn', { date: formatDate(joinedAt) })}
      tag={role === 'owner' && <Tag label={t('social.members.owner')} />}
      onPress={() => openProfile({ id: userId })}
      removeAction={
        isRemovable
          ? { label: t('social.members.removeNamed', { name }), onPress: onRemove }
          : undefined
      }
    />
  );
}
