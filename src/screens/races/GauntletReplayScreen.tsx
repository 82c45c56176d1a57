import { MAX_GHOST_COUNT } from '@tornante/core/replay/raceTimeline';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { UnavailableState } from '../../components/common/UnavailableState';
import type { ScreenProps } from '../../navigation/paramLists';
import { useUser } from '../../stores/sessionStore';
import { FullMapFallback } from './FullMapFallback';
import { useGauntlet, type GauntletWithStandings } from './gauntlet/useGauntlet';
import { RaceReplay } from './raceReplay/RaceReplay';
import type { RaceField } from './raceReplay/useRaceLineup';

export function GauntletReplayScreen({ route }: ScreenProps<'GauntletReplay'>): ReactElement {
  const { t } = useTranslation();
  const resource = useGauntlet(route.params);
  if (resource.status !== 'ready')
    return <FullMapFallback title={t('races.replay.title')} resource={resource} />;
  if (resource.data.standings.length > 0)
    return <StandingsReplay {...resource.data} rivalUid={route.params.rivalUid} />;
  return (
    <Screen header={<ScreenHeader title={resource.data.gauntlet.name} />}>
      <UnavailableState icon="stopwatch-outline" title={t('races.gauntlet.noEntriesTitle.open')} />
    </Screen>
  );
}

/** Gaps are measured against the viewer's entry, or against the leader's if they have none. */
function StandingsReplay({
  gauntlet,
  standings,
  rivalUid,
}: GauntletWithStandings & { rivalUid?: string }): ReactElement {
  const { t } = useTranslation();
  const uid = useUser().authSubject;
  const field = useMemo((): RaceField => {
    const racers = standings.map((entry) => {
      const isViewer = entry.userId === uid;
      return {
        ...entry,
        id: entry.userId,
        isViewer,
        label: isViewer ? t('common.you') : entry.displayName,
      };
    });
    const reference = racers.find(({ isViewer }) => isViewer) ?? racers[0];
    const candidates = racers.filter((racer) => racer !== reference);
    const rival = candidates.find(({ id }) => id === rivalUid);
    const defaultGhosts = rival ? [rival] : candidates.slice(0, MAX_GHOST_COUNT);
    return { segment: gauntlet, reference, candidates, defaultGhosts, allowsClockTime: false };
  }, [gauntlet, standings, rivalUid, uid, t]);

  return (
    <RaceReplay
      title={gauntlet.name}
      field={field}
      othersTitle={t('races.race.pickerEntrants')}
      notice={
        field.candidates.length === 0 && (
          <Notice
            icon="people"
            title={t('races.race.noGhostsTitle')}
            message={t('races.race.noEntrants')}
          />
        )
      }
    />
  );
}
