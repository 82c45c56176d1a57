import { createRangeSummarizer } from '@tornante/core/analysis/rangeSummary';
import type { Stream } from '@tornante/core/imports/recording';
import { interpolateSeries } from '@tornante/core/numeric/sortedSearch';
import type { ActivityTimeline } from '@tornante/core/replay/activityTimeline';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { ChannelChart } from '../../../components/charts/ChannelChart';
import { buildChartChannels } from '../../../components/charts/chartChannels';
import { buildTimeTicks } from '../../../components/charts/xTicks';
import { Card } from '../../../components/common/Card';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { PlaybackControls } from '../playback/PlaybackControls';
import { usePlayback } from '../playback/usePlayback';
import { LiveReadout } from './LiveReadout';

interface IndoorReplayProps {
  title: string;
  subtitle: string;
  isOnFoot: boolean;
  stream: Stream;
  timeline: ActivityTimeline;
}

/** An activity without positions replays on its charts. */
export function IndoorReplay({
  title,
  subtitle,
  isOnFoot,
  stream,
  timeline,
}: IndoorReplayProps): ReactElement {
  const formatters = useFormatters();
  const playback = usePlayback(timeline.durationSec);
  const { replaySec, elapsedSec } = timeline;
  const { timeSec } = playback;
  const cursorSec = useDerivedValue(() => interpolateSeries(replaySec, elapsedSec, timeSec.get()));
  const channels = useMemo(
    () => buildChartChannels(stream, stream.tSec, isOnFoot, formatters),
    [stream, isOnFoot, formatters],
  );
  const summary = useMemo(() => createRangeSummarizer(stream)(0, stream.tSec.length - 1), [stream]);

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      bottomBar={<PlaybackControls playback={playback} />}
    >
      <Card padding="compact">
        <LiveReadout timeline={timeline} playback={playback} isOnFoot={isOnFoot} />
      </Card>
      {channels.length > 0 && (
        <Card padding="compact">
          {channels.map((channel, index) => (
            <ChannelChart
              key={channel.name}
              channel={channel}
              rangeSummary={summary}
              cursor={cursorSec}
              xTicks={index === channels.length - 1 ? buildTimeTicks(channel.series) : undefined}
              onScrub={(scrubSec) =>
                playback.seekTo(interpolateSeries(elapsedSec, replaySec, scrubSec))
              }
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
