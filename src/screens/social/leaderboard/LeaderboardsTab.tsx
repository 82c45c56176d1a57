import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { useResource } from '../../../hooks/useResource';
import { useSportWording } from '../../../hooks/useSportWording';
import { friendshipsStore } from '../../../stores/friendStore';
import { joinedGroupsStore } from '../../../stores/groupStore';
import { useUser } from '../../../stores/sessionStore';
import { LeaderboardView } from './LeaderboardView';
import { ScopePicker } from './ScopePicker';

export function LeaderboardsTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useSportWording();
  const ownSport = useUser().sport;
  const joinedGroups = useResource(joinedGroupsStore);
  const friendships = useResource(friendshipsStore);
  // Null is the friends board; undefined means that the user has not chosen.
  const [chosenGroupId, setChosenGroupId] = useState<string | null>();
  const groups = joinedGroups.status === 'ready' ? joinedGroups.data : [];
  const hasNoFriends =
    friendships.status === 'ready' && !friendships.data.some(({ status }) => status === 'accepted');
  const group =
    chosenGroupId === undefined && hasNoFriends
      ? groups.at(0)
      : groups.find(({ groupId }) => groupId === chosenGroupId);

  return (
    <LeaderboardView
      groupId={group?.groupId ?? null}
      sport={group?.sport ?? ownSport}
      header={
        groups.length > 0 && (
          <ScopePicker groups={groups} selectedGroup={group} onSelect={setChosenGroupId} />
        )
      }
      emptyState={
        !group && (
          <EmptyState
            icon="podium-outline"
            title={t('social.board.emptyTitle')}
            description={t('social.board.emptyDescription', { context })}
            action={{
              label: t('social.friends.add'),
              icon: 'person-add',
              onPress: () => navigation.navigate('Friends'),
            }}
          />
        )
      }
    />
  );
}
