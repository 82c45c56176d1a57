import { useNavigation } from '@react-navigation/native';
import { hasErrorCode } from '@tornante/core/api/AppError';
import { selectDefaultGhosts, type ClimbRace } from '@tornante/core/races/climbRace';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { useResource, type ResourceView } from '../../hooks/useResource';
import { formatDate } from '../../i18n/dateFormat';
import { getWordingContext } from '../../i18n/sportWording';
import type { ScreenProps } from '../../navigation/paramLists';
import { climbRaceStore, ghostSearchStore } from '../../stores/raceStore';
import { useUser } from '../../stores/sessionStore';
import { FullMapFallback } from './FullMapFallback';
import { RaceReplay } from './raceReplay/RaceReplay';
import type { RaceField } from './raceReplay/useRaceLineup';
import { isRefusal } from './refusal';

export function ClimbRaceScreen({ route }: ScreenProps<'ClimbRace'>): ReactElement {
  const { t } = useTranslation();
  const race = useResource(climbRaceStore, route.params);
  const search = useResource(ghostSearchStore, route.params);
  const title = t('races.race.climbTitle');
  if (search.status === 'error' && (race.status !== 'ready' || isRefusal(search.error))) {
    return <FullMapFallback title={title} resource={search} />;
  }
  if (race.status !== 'ready') return <FullMapFallback title={title} resource={race} />;
  return <ClimbReplay race={race.data} search={search} />;
}

function useClimbField(race: ClimbRace): RaceField {
  const { t } = useTranslation();
  const { authSubject: uid, displayName } = useUser();
  return useMemo(() => {
    const candidates = race.ghosts.map((ghost) => {
      const isViewer = ghost.userId === uid;
      const ownLabel = t('races.race.ownEarlier', { date: formatDate(ghost.startAt) });
      return { ...ghost, isViewer, label: isViewer ? ownLabel : ghost.displayName };
    });
    return {
      segment: race,
      reference: {
        ...race.ownEffort,
        id: uid,
        displayName,
        label: t('common.you'),
        isViewer: true,
      },
      candidates,
      defaultGhosts: selectDefaultGhosts(race.ownEffort, candidates),
      allowsClockTime: true,
    };
  }, [race, uid, displayName, t]);
}

function ClimbReplay({
  race,
  search,
}: {
  race: ClimbRace;
  search: ResourceView<void>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const field = useClimbField(race);
  const isSearching = race.isMatching || search.status === 'loading';

  function renderNotice(): ReactNode {
    if (search.status === 'error') {
      // The banner reports these, and the store repeats the request by itself.
      if (hasErrorCode(search.error, 'offline', 'timeout')) return null;
      const action = { label: t('common.retry'), onPress: search.refresh };
      return <Notice tone="warning" message={t('races.race.searchFailed')} action={action} />;
    }
    if (race.ghosts.length > 0) return null;
    if (isSearching) return <Notice icon="search" message={t('races.race.searching')} />;
    return (
      <Notice
        icon="people"
        title={t('races.race.noGhostsTitle')}
        message={t('races.race.noGhosts', { context: getWordingContext(race.sport) })}
      />
    );
  }

  return (
    <RaceReplay
      title={t('races.race.climbTitle')}
      field={field}
      othersTitle={t('races.race.pickerFriends')}
      notice={renderNotice()}
      emptyAction={
        !isSearching && (
          <Button
            label={t('races.race.findFriends')}
            icon="person-add"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Friends')}
          />
        )
      }
    />
  );
}
