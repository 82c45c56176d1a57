import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { RankingSkeleton } from '../../../components/leaderboard/RankingSkeleton';
import type { ScreenProps } from '../../../navigation/paramLists';
import { LeaderboardView } from '../leaderboard/LeaderboardView';
import { MembershipGate } from './MembershipGate';

export function GroupLeaderboardScreen({ route }: ScreenProps<'GroupLeaderboard'>): ReactElement {
  const { t } = useTranslation();
  const title = t('social.sections.leaderboards');
  return (
    <MembershipGate groupId={route.params.groupId} title={title} skeleton={<RankingSkeleton />}>
      {({ groupId, name, sport }) => (
        <Screen isScrollable={false} header={<ScreenHeader title={title} subtitle={name} />}>
          <LeaderboardView groupId={groupId} sport={sport} />
        </Screen>
      )}
    </MembershipGate>
  );
}
