import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { useResource } from '../../../hooks/useResource';
import { useSportWording } from '../../../hooks/useSportWording';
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
  const [chosenGroupId, setChosenGroupId] = useState<string | null>(null);
  const groups = joinedGroups.status === 'ready' ? joinedGroups.data : [];
  // A group that the user has left falls back to the friends board.
  const group = groups.find(({ groupId }) => groupId === chosenGroupId);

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
