import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ListFooter } from '../../components/common/ListFooter';
import { ListSkeleton } from '../../components/common/ListSkeleton';
import { LIST_CONTENT_STYLE, Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { RankingRow } from '../../components/leaderboard/RankingRow';
import type { ScreenProps } from '../../navigation/paramLists';
import { useUser } from '../../stores/sessionStore';
import { EntryActions } from './gauntlet/EntryActions';
import { GauntletError } from './gauntlet/GauntletError';
import { formatStanding } from './gauntlet/standingItem';
import { useGauntlet, type GauntletWithStandings } from './gauntlet/useGauntlet';

export function GauntletStandingsScreen({ route }: ScreenProps<'GauntletStandings'>): ReactElement {
  const { t } = useTranslation();
  const resource = useGauntlet(route.params);
  const isReady = resource.status === 'ready';
  return (
    <Screen
      isScrollable={!isReady}
      header={
        <ScreenHeader
          title={t('races.gauntlet.standings')}
          subtitle={isReady ? resource.data.gauntlet.name : undefined}
        />
      }
    >
      {resource.status === 'loading' && <ListSkeleton rowCount={8} leading="avatar" />}
      {resource.status === 'error' && (
        <GauntletError error={resource.error} onRetry={resource.refresh} />
      )}
      {isReady && <StandingList {...resource.data} />}
    </Screen>
  );
}

function StandingList({ gauntlet, standings }: GauntletWithStandings): ReactElement {
  const { t } = useTranslation();
  const uid = useUser().authSubject;
  const [selectedUid, setSelectedUid] = useState<string | null>(null);
  return (
    <>
      <FlatList
        aria-label={t('races.gauntlet.allStandings')}
        data={standings}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => (
          <RankingRow item={formatStanding(item, uid)} onPress={({ id }) => setSelectedUid(id)} />
        )}
        ListFooterComponent={
          <ListFooter
            hasMore={false}
            endLabel={t('races.gauntlet.entrants', { count: standings.length })}
          />
        }
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      <EntryActions
        groupId={gauntlet.groupId}
        gauntletId={gauntlet.id}
        entry={standings.find(({ userId }) => userId === selectedUid) ?? null}
        onClose={() => setSelectedUid(null)}
      />
    </>
  );
}
