import { computeBounds } from '@tornante/core/geometry/coordinate';
import type { Coordinate } from '@tornante/core/geometry/coordinate';
import { decodePolyline } from '@tornante/core/geometry/polyline';
import { interpolateSeries } from '@tornante/core/numeric/sortedSearch';
import {
  getTimelineCoordinate,
  type ActivityTimeline,
  type PositionTimeline,
} from '@tornante/core/replay/activityTimeline';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';

import { ElevationProfile } from '../../../components/charts/ElevationProfile';
import { AppText } from '../../../components/common/AppText';
import { buildEndpointMarkers, buildRouteLines } from '../../../components/map/routeOverlays';
import { useTheme } from '../../../theme/useTheme';
import { FullMapLayout } from '../FullMapLayout';
import { PlaybackControls } from '../playback/PlaybackControls';
import { usePlayback } from '../playback/usePlayback';
import { RacerMarker } from '../RacerMarker';
import { LiveReadout } from './LiveReadout';

export interface OutdoorReplayProps {
  title: string;
  subtitle: string;
  athleteName: string;
  isOnFoot: boolean;
  /** The track, or the visible pieces of a friend's. Memoize it. */
  polylines: string[];
  /** True for a friend's activity, whose track has its ends hidden. */
  isShared?: boolean;
  timeline: ActivityTimeline & PositionTimeline;
}

export function OutdoorReplay({
  title,
  subtitle,
  athleteName,
  isOnFoot,
  polylines,
  isShared,
  timeline,
}: OutdoorReplayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const playback = usePlayback(timeline.durationSec);
  // A worklet copies what it captures to the UI thread, so these capture only the columns they read.
  const { replaySec, lat, lng, distanceM, altM } = timeline;
  const { timeSec } = playback;
  const position = useDerivedValue<Coordinate | null>(() =>
    getTimelineCoordinate({ replaySec, lat, lng }, timeSec.get()),
  );
  const cursorM = useDerivedValue(
    () => distanceM && interpolateSeries(replaySec, distanceM, timeSec.get()),
  );

  const overlays = useMemo(() => {
    const pieces = polylines.map((polyline) => decodePolyline(polyline));
    return {
      bounds: computeBounds(pieces.flat()),
      lines: pieces.flatMap((piece, index) =>
        buildRouteLines(colors, piece).map((line) => ({ ...line, id: `${line.id}${index}` })),
      ),
      markers: isShared ? [] : buildEndpointMarkers(colors, pieces.flat()),
    };
  }, [polylines, isShared, colors]);
  const marker = {
    id: 'athlete',
    position,
    view: <RacerMarker name={athleteName} color={isShared ? colors.ghosts[0] : colors.primary} />,
  };

  return (
    <FullMapLayout
      title={title}
      subtitle={subtitle}
      map={{ ...overlays, movingMarkers: [marker], accessibilityLabel: t('races.replay.map') }}
      footer={<PlaybackControls playback={playback} />}
    >
      <LiveReadout timeline={timeline} playback={playback} isOnFoot={isOnFoot} />
      {distanceM && altM && (
        <ElevationProfile
          distancesM={distanceM}
          elevationsM={altM}
          height={64}
          hasGradeColors
          cursor={cursorM}
          onScrub={(scrubM) => playback.seekTo(interpolateSeries(distanceM, replaySec, scrubM))}
        />
      )}
      {isShared && (
        <AppText variant="caption" color="textTertiary" align="center">
          {t('races.replay.trimmed')}
        </AppText>
      )}
    </FullMapLayout>
  );
}
