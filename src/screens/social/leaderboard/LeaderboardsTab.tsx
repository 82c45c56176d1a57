import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { useSportWording } from '../../../hooks/useSportWording';
import { useUser } from '../../../stores/sessionStore';
import { ScopePicker } from '../ScopePicker';
import type { Scope } from '../useScope';
import { LeaderboardView } from './LeaderboardView';

export function LeaderboardsTab({ scope }: { scope: Scope }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useSportWording();
  const ownSport = useUser().sport;
  const group = scope.selectedGroup;
  return (
    <LeaderboardView
      groupId={group?.groupId ?? null}
      sport={group?.sport ?? ownSport}
      header={<ScopePicker label={t('social.board.scopeTitle')} scope={scope} />}
      emptyState={
        group ? undefined : (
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
