import { listMetrics, type LeaderboardMetric } from '@tornante/core/social/leaderboard';
import type { LeaderboardPeriod } from '@tornante/core/social/leaderboardPeriod';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ErrorState } from '../../../components/common/ErrorState';
import { LIST_CONTENT_STYLE } from '../../../components/common/Screen';
import { useBottomInset } from '../../../components/common/useBottomInset';
import { LeaderboardPodium } from '../../../components/leaderboard/LeaderboardPodium';
import { OwnRankBanner } from '../../../components/leaderboard/OwnRankBanner';
import { RankingRow } from '../../../components/leaderboard/RankingRow';
import { RankingSkeleton } from '../../../components/leaderboard/RankingSkeleton';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SPACING } from '../../../theme/tokens';
import { useOpenProfile } from '../useOpenProfile';
import { MetricChips } from './MetricChips';
import { PeriodPicker } from './PeriodPicker';
import { PeriodStatus } from './PeriodStatus';
import { useLeaderboard, type LeaderboardOptions } from './useLeaderboard';

interface LeaderboardViewProps extends Pick<LeaderboardOptions, 'groupId' | 'sport'> {
  /** Above the filters. */
  header?: ReactNode;
  /** Replaces a board on which the user has no opponent. */
  emptyState?: ReactElement;
}

/** A live board that fills its parent, with the user's own rank pinned below it. */
export function LeaderboardView({
  groupId,
  sport,
  header,
  emptyState,
}: LeaderboardViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const openProfile = useOpenProfile();
  const [chosenMetric, setMetric] = useState<LeaderboardMetric>('distance');
  const [period, setPeriod] = useState<LeaderboardPeriod>('week');
  const metric = listMetrics(sport).includes(chosenMetric) ? chosenMetric : 'distance';
  const board = useLeaderboard({ groupId, sport, metric, period });

  const isEmpty = board.status === 'ready' && board.data.entrantCount <= 1 && Boolean(emptyState);
  const leaderboard = board.status === 'ready' && !isEmpty ? board.data : null;

  function renderPlaceholder(): ReactElement | undefined {
    if (board.status === 'loading') return <RankingSkeleton />;
    if (board.status === 'error') return <ErrorState error={board.error} onRetry={board.refresh} />;
    return isEmpty ? emptyState : undefined;
  }

  return (
    <>
      <Animated.FlatList
        data={leaderboard?.rowsBelowPodium}
        keyExtractor={(row) => row.userId}
        itemLayoutAnimation={LinearTransition}
        contentContainerStyle={styles.content}
        renderItem={({ item: row }) =>
          leaderboard && (
            <RankingRow
              item={leaderboard.formatRow(row)}
              isUnranked={row.value === 0}
              onPress={openProfile}
            />
          )
        }
        ListHeaderComponent={
          <>
            {header}
            <View style={styles.header}>
              {(leaderboard || board.status === 'loading') && (
                <MetricChips sport={sport} metric={metric} onChange={setMetric} />
              )}
              {leaderboard && (
                <Card padding="none" style={styles.podiumCard}>
                  <View style={styles.period}>
                    <PeriodPicker period={period} onChange={setPeriod} />
                    <PeriodStatus range={leaderboard.range} />
                  </View>
                  <LeaderboardPodium items={leaderboard.podiumItems} onPressItem={openProfile} />
                </Card>
              )}
            </View>
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          leaderboard && (
            <AppText variant="detail" color="textTertiary" align="center" style={styles.rules}>
              {t(`social.board.rules.${metric}`)}
            </AppText>
          )
        }
      />
      {leaderboard?.ownRank && (
        <View style={[styles.ownRank, { paddingBottom: bottomInset + SPACING.sm }]}>
          <OwnRankBanner {...leaderboard.ownRank} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  content: { ...LIST_CONTENT_STYLE, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  header: { gap: spacing.sm, marginBottom: spacing.sm },
  podiumCard: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  period: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  rules: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  ownRank: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
