import { useNavigation } from '@react-navigation/native';
import { createRangeSummarizer } from '@tornante/core/analysis/rangeSummary';
import { findCropIndexes } from '@tornante/core/imports/cropStream';
import type { TimeRange } from '@tornante/core/imports/recording';
import { isFootSport } from '@tornante/core/users/user';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { StatGrid } from '../../components/common/StatGrid';
import { useAction } from '../../hooks/useAction';
import { useActivityWithStream, type ActivityWithStream } from '../../hooks/useActivityStream';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/paramLists';
import { updateActivity } from '../../stores/activityStore';
import { SPACING } from '../../theme/tokens';
import { ActivityFallback } from '../../components/activities/ActivityFallback';
import { ChannelChart } from '../../components/charts/ChannelChart';
import { buildChartChannels } from '../../components/charts/chartChannels';
import { CROP_EDGES, moveCropEdge, type CropEdge } from './crop/cropRange';
import { CropSlider } from './crop/CropSlider';
import { CropStepper } from './crop/CropStepper';
import { selectMapCoordinates } from './streamSelection';
import { TrackMap } from '../../components/map/TrackMap';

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
  const [range, setRange] = useState<TimeRange>(activity.edits.crop ?? fullRange);
  const isFullRange = range.startSec === 0 && range.endSec === durationSec;
  const save = useAction(() => updateActivity(activity.id, { crop: isFullRange ? null : range }), {
    successMessage: t('activities.menu.saved'),
  });

  const isOnFoot = isFootSport(activity.sport);
  // The last channel is speed or pace, where a forgotten timer or a drive home stands out.
  const channel = useMemo(
    () => buildChartChannels(stream, stream.tSec, isOnFoot, formatters).pop(),
    [stream, isOnFoot, formatters],
  );
  const summarizeRange = useMemo(() => createRangeSummarizer(stream), [stream]);
  const { startIdx, endIdx } = findCropIndexes(stream, range);
  const keptSummary = summarizeRange(startIdx, endIdx);

  const coordinates = useMemo(() => selectMapCoordinates(stream, null), [stream]);
  const mapRange = useDeferredValue(range);
  const keptCoordinates = useMemo(() => selectMapCoordinates(stream, mapRange), [stream, mapRange]);

  const moveEdge = (edge: CropEdge, targetSec: number): void =>
    setRange((current) => moveCropEdge(current, edge, targetSec, durationSec));

  async function saveCrop(): Promise<void> {
    if ((await save.run()) && navigation.isFocused()) navigation.goBack();
  }

  const keptDistance = {
    label: t('activities.crop.keptDistance'),
    ...formatters.formatDistance(keptSummary.distanceM),
  };
  return (
    <Screen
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  saveButton: { flex: 1 },
  timeline: { paddingEnd: SPACING.md },
});
