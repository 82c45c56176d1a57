import type { Stream } from '@tornante/core/imports/recording';
import { buildActivityTimeline } from '@tornante/core/replay/activityTimeline';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { UnavailableState } from '../../../components/common/UnavailableState';
import { IndoorReplay } from './IndoorReplay';
import { OutdoorReplay, type OutdoorReplayProps } from './OutdoorReplay';

interface ActivityReplayProps extends Omit<OutdoorReplayProps, 'timeline'> {
  /** What plays: cropped, and without uncounted power. Memoize it. */
  stream: Stream;
}

/** The replay of one activity: on a map if it has a track, and otherwise on its charts. */
export function ActivityReplay({ stream, ...props }: ActivityReplayProps): ReactElement {
  const { t } = useTranslation();
  const timeline = useMemo(() => buildActivityTimeline(stream), [stream]);
  if (!timeline) {
    return (
      <Screen header={<ScreenHeader title={props.title} subtitle={props.subtitle} />}>
        <UnavailableState
          icon="play-circle-outline"
          title={t('races.replay.emptyTitle')}
          description={t('races.replay.emptyDescription')}
        />
      </Screen>
    );
  }
  const { lat, lng } = timeline;
  return lat && lng && props.polylines.length > 0 ? (
    <OutdoorReplay {...props} timeline={{ ...timeline, lat, lng }} />
  ) : (
    <IndoorReplay {...props} stream={stream} timeline={timeline} />
  );
}
