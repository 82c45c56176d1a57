import { useNavigation } from '@react-navigation/native';
import { createRangeSummarizer } from '@tornante/core/analysis/rangeSummary';
import { findCropIndexes } from '@tornante/core/imports/cropStream';
import type { TimeRange } from '@tornante/core/imports/recording';
import { isFootSport } from '@tornante/core/users/user';
import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityFallback } from '../../components/activities/ActivityFallback';
import { ChannelChart } from '../../components/charts/ChannelChart';
import { buildChartChannels } from '../../components/charts/chartChannels';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { Divider } from '../../components/common/Divider';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { StatGrid } from '../../components/common/StatGrid';
import { TrackMap } from '../../components/map/TrackMap';
import { useAction } from '../../hooks/useAction';
import { useActivityWithStream, type ActivityWithStream } from '../../hooks/useActivityStream';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/paramLists';
import { updateActivity } from '../../stores/activityStore';
import { SPACING } from '../../theme/tokens';
import { CROP_EDGES, isSameRange, moveCropEdge, type CropEdge } from './crop/cropRange';
import { CropSlider } from './crop/CropSlider';
import { CropStepper } from './crop/CropStepper';
import { selectMapCoordinates } from './streamSelection';

export function CropActivityScreen({ route }: ScreenProps<'CropActivity'>): ReactElement {
  const { t } = useTranslation();
  const resource = useActivityWithStream(route.params.activityId);
  if (resource.status !== 'ready') {
    return <ActivityFallback title={t('activities.crop.title')} resource={resource} />;
  }
  return <CropEditor {...resource.data} />;
}

function CropEditor({ activity, stream }: ActivityWithStream): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const durationSec = stream.tSec[stream.tSec.length - 1];
  const fullRange = { startSec: 0, endSec: durationSec };
  const storedRange = activity.edits.crop ?? fullRange;
  const [range, setRange] = useState<TimeRange>(storedRange);
  const [isSaved, setIsSaved] = useState(false);
  const isFullRange = isSameRange(range, fullRange);
  const save = useAction(() => updateActivity(activity.id, { crop: isFullRange ? null : range }), {
    successMessage: t('activities.menu.saved'),
  });

  const isOnFoot = isFootSport(activity.sport);
  const channel = useMemo(() => {
    const channels = buildChartChannels(stream, stream.tSec, isOnFoot, formatters);
    // A forgotten timer or a drive home stands out in the speed.
    return channels.find(({ metric }) => metric === 'speed') ?? channels.at(0);
  }, [stream, isOnFoot, formatters]);
  const summarizeRange = useMemo(() => createRangeSummarizer(stream), [stream]);
  const { startIdx, endIdx } = findCropIndexes(stream, range);
  const keptSummary = summarizeRange(startIdx, endIdx);

  const coordinates = useMemo(() => selectMapCoordinates(stream, null), [stream]);
  const mapRange = useDeferredValue(range);
  const keptCoordinates = useMemo(() => selectMapCoordinates(stream, mapRange), [stream, mapRange]);

  const moveEdge = (edge: CropEdge, targetSec: number): void =>
    setRange((current) => moveCropEdge(current, edge, targetSec, durationSec));

  async function saveCrop(): Promise<void> {
    if (await save.run()) setIsSaved(true);
  }

  // After the render that lifts the discard guard, which would otherwise hold this back.
  useEffect(() => {
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }, [isSaved, navigation]);

  const keptDistance = {
    label: t('activities.crop.keptDistance'),
    ...formatters.formatDistance(keptSummary.distanceM),
  };
  return (
    <Screen
      contentStyle={styles.content}
      header={
        <ScreenHeader title={t('activities.crop.title')} subtitle={t('activities.crop.hint')} />
      }
      bottomBar={
        <View style={styles.actions}>
          <Button
            label={t('activities.crop.reset')}
            variant="secondary"
            isDisabled={isFullRange}
            onPress={() => setRange(fullRange)}
          />
          <Button
            label={t('activities.crop.save')}
            isLoading={save.isPending}
            onPress={() => void saveCrop()}
            style={styles.saveButton}
          />
        </View>
      }
    >
      {coordinates.length > 0 && (
        <TrackMap
          coordinates={coordinates}
          selection={keptCoordinates}
          accessibilityLabel={t('activities.charts.map')}
          style={styles.map}
        />
      )}
      <Card padding="compact">
        <StatGrid
          stats={[
            {
              label: t('activities.crop.keptTime'),
              value: formatters.formatClock(keptSummary.movingSec),
            },
            ...(stream.distanceM ? [keptDistance] : []),
          ]}
        />
        <Divider />
        <View style={styles.timeline}>
          {channel && (
            <ChannelChart
              channel={channel}
              rangeSummary={keptSummary}
              highlight={{ startX: range.startSec, endX: range.endSec }}
            />
          )}
          <CropSlider range={range} durationSec={durationSec} onMoveEdge={moveEdge} />
        </View>
        {CROP_EDGES.map((edge) => (
          <CropStepper
            key={edge}
            label={t(`activities.crop.${edge}`)}
            valueSec={range[edge]}
            onChange={(targetSec) => moveEdge(edge, targetSec)}
          />
        ))}
      </Card>
      <DiscardGuard
        hasChanges={!isSaved && !isSameRange(range, storedRange)}
        title={t('activities.crop.discardTitle')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  content: { paddingBottom: SPACING.lg },
  // Takes the height that the controls leave.
  map: { flexGrow: 1, height: 120 },
  saveButton: { flex: 1 },
  timeline: { paddingEnd: SPACING.md },
});
