import { useNavigation } from '@react-navigation/native';
import { decodePolyline } from '@tornante/core/geometry/polyline';
import { hasSegment } from '@tornante/core/races/gauntlet';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/common/Skeleton';
import { GauntletStatusTag } from '../../components/gauntlets/GauntletStatusTag';
import { useSegmentSummary } from '../../components/gauntlets/useSegmentSummary';
import { TRACK_MAP_HEIGHT, TrackMap } from '../../components/map/TrackMap';
import { useJoinedGroup } from '../../hooks/useJoinedGroup';
import type { ScreenProps } from '../../navigation/paramLists';
import { RADII, SPACING } from '../../theme/tokens';
import { CancelButton } from './gauntlet/CancelButton';
import { Countdown } from './gauntlet/Countdown';
import { formatWindow } from './gauntlet/formatWindow';
import { GauntletError } from './gauntlet/GauntletError';
import { RulesCard } from './gauntlet/RulesCard';
import { Standings } from './gauntlet/Standings';
import { useGauntlet, type GauntletWithStandings } from './gauntlet/useGauntlet';
import { useGauntletStatus } from './gauntlet/useGauntletStatus';
import { WinnerCard } from './gauntlet/WinnerCard';
import { SegmentCard } from './SegmentCard';

export function GauntletScreen({ route }: ScreenProps<'Gauntlet'>): ReactElement {
  const { t } = useTranslation();
  const resource = useGauntlet(route.params);
  if (resource.status === 'ready')
    return <GauntletDetail key={resource.data.gauntlet.id} {...resource.data} />;
  return (
    <Screen header={<ScreenHeader title={t('races.gauntlet.title')} />}>
      {resource.status === 'error' ? (
        <GauntletError error={resource.error} onRetry={resource.refresh} />
      ) : (
        <Skeleton>
          <SkeletonBlock height={TRACK_MAP_HEIGHT} radius={RADII.card} />
          <SkeletonBlock height={28} width="65%" />
          <SkeletonLine width="45%" />
          <SkeletonBlock height={68} radius={RADII.card} />
          <SkeletonBlock height={220} radius={RADII.card} />
        </Skeleton>
      )}
    </Screen>
  );
}

function GauntletDetail({ gauntlet, standings }: GauntletWithStandings): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: gauntletId, groupId, name, startsAt, endsAt, segmentPolyline } = gauntlet;
  const status = useGauntletStatus(gauntlet);
  const group = useJoinedGroup(groupId);
  const coordinates = useMemo(() => decodePolyline(segmentPolyline), [segmentPolyline]);
  const summary = useSegmentSummary(gauntlet);
  const hasEntries = standings.length > 0;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('races.gauntlet.title')}
          subtitle={group?.name}
          trailing={
            group?.role === 'owner' &&
            status !== 'closed' && <CancelButton groupId={groupId} gauntletId={gauntletId} />
          }
        />
      }
      bottomBar={
        hasEntries && (
          <Button
            label={t('races.gauntlet.replay')}
            icon="play"
            onPress={() => navigation.navigate('GauntletReplay', { groupId, gauntletId })}
          />
        )
      }
    >
      {hasSegment(gauntlet) ? (
        <TrackMap coordinates={coordinates} accessibilityLabel={t('races.gauntlet.map')} />
      ) : (
        <Notice icon="map-outline" message={t('races.gauntlet.courseErased')} />
      )}
      <View style={styles.heading}>
        <View>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <AppText variant="rowTitle" color="textSecondary">
            {summary}
          </AppText>
        </View>
        <View style={styles.statusRow}>
          <GauntletStatusTag status={status} />
          <AppText variant="detail" color="textSecondary">
            {formatWindow(gauntlet)}
          </AppText>
        </View>
      </View>
      {status !== 'closed' && (
        <Countdown
          label={t(`races.gauntlet.countdown.${status}`)}
          targetAt={status === 'open' ? endsAt : startsAt}
        />
      )}
      {status === 'closed' && hasEntries && (
        <WinnerCard gauntlet={gauntlet} standings={standings} />
      )}
      <Standings gauntlet={gauntlet} standings={standings} status={status} />
      <SegmentCard segment={gauntlet} />
      {hasSegment(gauntlet) && <RulesCard gauntlet={gauntlet} status={status} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
