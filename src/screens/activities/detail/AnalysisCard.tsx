import { createRangeSummarizer } from '@tornante/core/analysis/rangeSummary';
import type { Coordinate } from '@tornante/core/geometry/coordinate';
import type { Activity } from '@tornante/core/history/activity';
import type { Stream } from '@tornante/core/imports/recording';
import { isFootSport } from '@tornante/core/users/user';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChannelChart } from '../../../components/charts/ChannelChart';
import { buildChartChannels } from '../../../components/charts/chartChannels';
import { buildDistanceTicks, buildTimeTicks } from '../../../components/charts/xTicks';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { renderMapDot } from '../../../components/map/routeOverlays';
import { TrackMap } from '../../../components/map/TrackMap';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/useTheme';
import { selectMapCoordinates } from '../streamSelection';
import { useChartSelection } from './useChartSelection';

interface AnalysisCardProps {
  activity: Activity;
  /** With the activity's edits applied, and at least two samples. */
  stream: Stream;
  coordinates: Coordinate[];
}

/** Stacked charts with one cursor, which a small map above them follows. */
export function AnalysisCard({
  activity,
  stream,
  coordinates,
}: AnalysisCardProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const isOnFoot = isFootSport(activity.sport);
  const lastIdx = stream.tSec.length - 1;

  // Without a track, distance says little: an indoor session is read against time.
  const distancesM = coordinates.length > 0 ? stream.distanceM : null;
  const xs = distancesM ?? stream.tSec;
  const formatX = (x: number): string =>
    distancesM ? formatters.formatDistance(x, 1).text : formatters.formatClock(x);
  const xRange = { startX: xs[0], endX: xs[lastIdx] };
  const xTicks = distancesM ? buildDistanceTicks(xRange, formatters.units) : buildTimeTicks(xRange);

  const channels = useMemo(
    () => buildChartChannels(stream, xs, isOnFoot, formatters),
    [stream, xs, isOnFoot, formatters],
  );
  const summarizeRange = useMemo(() => createRangeSummarizer(stream), [stream]);
  const selection = useChartSelection(stream, xs);
  const { range, cursorX } = selection;
  // The cards above show the device's own totals and rounded averages, and these must agree.
  const totals = useMemo(
    () => ({
      ...summarizeRange(0, lastIdx),
      elevGainM: activity.elevGainM,
      avgPowerW: activity.avgPowerW,
      avgCadence: activity.avgCadence,
      avgSpeedMPerSec: activity.distanceM / activity.movingSec,
    }),
    [summarizeRange, lastIdx, activity],
  );
  const rangeSummary = range ? summarizeRange(range.startIdx, range.endIdx) : totals;

  // Redrawing a map line is costly, so it waits for the end of the drag.
  const mapRange = selection.isDragging ? null : range;
  const mapSelection =
    mapRange &&
    selectMapCoordinates(stream, {
      startSec: stream.tSec[mapRange.startIdx],
      endSec: stream.tSec[mapRange.endIdx],
    });

  function describeSelection(): string {
    if (cursorX === undefined) return t('activities.charts.hint');
    if (!range) return t('activities.charts.point', { position: formatX(cursorX) });
    const { movingSec, avgGradePct } = rangeSummary;
    return [
      t('activities.charts.range', { start: formatX(range.startX), end: formatX(range.endX) }),
      formatters.formatClock(movingSec),
      ...(avgGradePct === null ? [] : [formatters.formatGrade(avgGradePct)]),
    ].join(' · ');
  }

  if (channels.length === 0) return null;
  const hasCursor = cursorX !== undefined;
  return (
    <Card
      padding="compact"
      title={t('activities.charts.title')}
      action={
        hasCursor
          ? { label: t('activities.charts.clear'), onPress: selection.clearSelection }
          : undefined
      }
    >
      {coordinates.length > 0 && (
        <TrackMap
          coordinates={coordinates}
          selection={mapSelection}
          movingMarkers={[
            {
              id: `cursor${colors.map.highlight}`,
              position: selection.cursorCoordinate,
              view: renderMapDot(colors, colors.map.highlight, 20),
            },
          ]}
          accessibilityLabel={t('activities.charts.map')}
          style={styles.map}
        />
      )}
      <View style={styles.readout}>
        <AppText
          variant={hasCursor ? 'label' : 'detail'}
          color={hasCursor ? 'text' : 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {describeSelection()}
        </AppText>
      </View>
      {channels.map((channel, index) => (
        <ChannelChart
          key={channel.name}
          channel={channel}
          rangeSummary={rangeSummary}
          readoutX={cursorX}
          xTicks={index === channels.length - 1 ? xTicks : undefined}
          cursor={selection.cursor}
          highlight={range}
          onScrub={selection.scrubTo}
          onScrubEnd={selection.endScrub}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  map: { height: 160, borderRadius: radii.input },
  readout: {
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.inset,
  },
}));
