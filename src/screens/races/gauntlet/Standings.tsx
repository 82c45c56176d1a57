import type { GauntletStatus, Standing } from '@tornante/core/races/gauntlet';
import { formatClock } from '@tornante/core/units/numberFormat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { OwnRankBanner } from '../../../components/leaderboard/OwnRankBanner';
import { Ranking } from '../../../components/leaderboard/Ranking';
import { i18n } from '../../../i18n';
import { useUser } from '../../../stores/sessionStore';
import { formatGap, formatSignedGap } from '../raceReplay/racer';
import { EntryActions } from './EntryActions';
import type { GauntletWithStandings } from './useGauntlet';

const COLLAPSED_COUNT = 15;

/** How the entry compares with the leader or, for a leader, with the next entry. */
function describeOwnStanding(own: Standing, standings: Standing[]): string {
  const rival = standings.find(({ userId }) => userId !== own.userId);
  if (!rival) return i18n.t('races.gauntlet.ownAlone');
  const gapSec = own.elapsedSec - rival.elapsedSec;
  if (gapSec === 0) return i18n.t('races.gauntlet.ownTied', { name: rival.displayName });
  return i18n.t(gapSec > 0 ? 'races.gauntlet.ownBehind' : 'races.gauntlet.ownAhead', {
    gap: formatGap(gapSec),
    name: rival.displayName,
  });
}

interface StandingsProps extends GauntletWithStandings {
  status: GauntletStatus;
  isOwner: boolean;
}

export function Standings({ gauntlet, standings, status, isOwner }: StandingsProps): ReactElement {
  const { t } = useTranslation();
  const uid = useUser().authSubject;
  const [selectedUid, setSelectedUid] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const count = standings.length;
  const own = standings.find(({ userId }) => userId === uid);
  const items = standings.slice(0, isExpanded ? count : COLLAPSED_COUNT).map((entry) => ({
    id: entry.userId,
    name: entry.displayName,
    rank: entry.rank,
    valueText: formatClock(entry.elapsedSec),
    detail: entry.rank === 1 ? undefined : formatSignedGap(entry.gapSec),
    isOwn: entry.userId === uid,
  }));

  return (
    <>
      <SectionTitle
        title={t('races.gauntlet.standings')}
        trailing={
          <AppText variant="detail" color="textSecondary">
            {t('races.gauntlet.entrants', { count })}
          </AppText>
        }
      />
      {gauntlet.isBackfilling && <Notice icon="search" message={t('races.gauntlet.backfilling')} />}
      {count === 0 && !gauntlet.isBackfilling && (
        <Card padding="none">
          <EmptyState
            icon="stopwatch-outline"
            title={t(`races.gauntlet.noEntriesTitle.${status}`)}
            description={t(`races.gauntlet.noEntries.${status}`)}
          />
        </Card>
      )}
      {own && (
        <OwnRankBanner
          rank={own.rank}
          entrantCount={count}
          valueText={formatClock(own.elapsedSec)}
          message={describeOwnStanding(own, standings)}
        />
      )}
      {count > 0 && <Ranking items={items} onPressItem={({ id }) => setSelectedUid(id)} />}
      {items.length < count && (
        <Button
          label={t('races.gauntlet.showAll', { count })}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <EntryActions
        groupId={gauntlet.groupId}
        gauntletId={gauntlet.id}
        entry={standings.find(({ userId }) => userId === selectedUid) ?? null}
        isOwner={isOwner}
        onClose={() => setSelectedUid(null)}
      />
    </>
  );
}
