import { useNavigation } from '@react-navigation/native';
import type { GauntletStatus, Standing } from '@tornante/core/races/gauntlet';
import { formatClock } from '@tornante/core/units/numberFormat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { OwnRankBanner } from '../../../components/leaderboard/OwnRankBanner';
import { Ranking } from '../../../components/leaderboard/Ranking';
import { i18n } from '../../../i18n';
import { useUser } from '../../../stores/sessionStore';
import { formatGap } from '../gapFormat';
import { EntryActions } from './EntryActions';
import { formatStanding } from './standingItem';
import type { GauntletWithStandings } from './useGauntlet';

/** The rest are on the standings screen, whose list is virtualized. */
const MAX_ROW_COUNT = 10;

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
}

export function Standings({ gauntlet, standings, status }: StandingsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uid = useUser().authSubject;
  const [selectedUid, setSelectedUid] = useState<string | null>(null);
  const key = { groupId: gauntlet.groupId, gauntletId: gauntlet.id };
  const count = standings.length;
  const own = standings.find(({ userId }) => userId === uid);
  const items = standings.slice(0, MAX_ROW_COUNT).map((entry) => formatStanding(entry, uid));

  return (
    <>
      <SectionTitle
        title={t('races.gauntlet.standings')}
        trailing={
          count > 0 && (
            <AppText variant="detail" color="textSecondary">
              {t('races.gauntlet.entrants', { count })}
            </AppText>
          )
        }
      />
      {gauntlet.isBackfilling && <Notice icon="search" message={t('races.gauntlet.backfilling')} />}
      {count === 0 && !gauntlet.isBackfilling && (
        <Notice
          icon="stopwatch-outline"
          title={t(`races.gauntlet.noEntriesTitle.${status}`)}
          message={t(`races.gauntlet.noEntries.${status}`)}
        />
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
          onPress={() => navigation.navigate('GauntletStandings', key)}
        />
      )}
      <EntryActions
        {...key}
        entry={standings.find(({ userId }) => userId === selectedUid) ?? null}
        onClose={() => setSelectedUid(null)}
      />
    </>
  );
}
