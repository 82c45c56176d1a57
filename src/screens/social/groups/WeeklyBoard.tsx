import { useNavigation } from '@react-navigation/native';
import type { JoinedGroup } from '@tornante/core/social/group';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../components/common/ErrorState';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { OwnRankBanner } from '../../../components/leaderboard/OwnRankBanner';
import { Ranking } from '../../../components/leaderboard/Ranking';
import { RankingSkeleton } from '../../../components/leaderboard/RankingSkeleton';
import { SPACING } from '../../../theme/tokens';
import { PeriodStatus } from '../leaderboard/PeriodStatus';
import { useLeaderboard } from '../leaderboard/useLeaderboard';
import { useOpenProfile } from '../useOpenProfile';

/** The podium of this week's distance, with a link to the group's other boards. */
export function WeeklyBoard({ group: { groupId, sport } }: { group: JoinedGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openProfile = useOpenProfile();
  const board = useLeaderboard({ groupId, sport, metric: 'distance', period: 'week' });
  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('social.group.weeklyBoard')}
        action={{
          label: t('social.group.allBoards'),
          onPress: () => navigation.navigate('GroupLeaderboard', { groupId }),
        }}
      />
      {board.status === 'loading' && <RankingSkeleton rowCount={1} />}
      {board.status === 'error' && <ErrorState error={board.error} onRetry={board.refresh} />}
      {board.status === 'ready' && (
        <>
          <Ranking
            header={<PeriodStatus range={board.data.range} />}
            items={board.data.podiumItems}
            onPressItem={openProfile}
          />
          {board.data.ownRank && <OwnRankBanner {...board.data.ownRank} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
