import { useNavigation } from '@react-navigation/native';
import { decodePolyline } from '@tornante/core/geometry/polyline';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { GauntletStatusTag } from '../../components/gauntlets/GauntletStatusTag';
import { TrackMap } from '../../components/map/TrackMap';
import { useResource } from '../../hooks/useResource';
import { formatDateTime } from '../../i18n/dateFormat';
import type { ScreenProps } from '../../navigation/paramLists';
import { joinedGroupsStore } from '../../stores/groupStore';
import { SPACING } from '../../theme/tokens';
import { CancelButton } from './gauntlet/CancelButton';
import { Countdown } from './gauntlet/Countdown';
import { GauntletFallback } from './gauntlet/GauntletFallback';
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
      <GauntletFallback resource={resource} />
    </Screen>
  );
}

function GauntletDetail({ gauntlet, standings }: GauntletWithStandings): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: gauntletId, groupId, name, startsAt, endsAt, segmentPolyline } = gauntlet;
  const status = useGauntletStatus(gauntlet);
  const groups = useResource(joinedGroupsStore);
  const group =
    groups.status === 'ready'
      ? groups.data.find((joined) => joined.groupId === groupId)
      : undefined;
  const isOwner = group?.role === 'owner';
  const coordinates = useMemo(() => decodePolyline(segmentPolyline), [segmentPolyline]);
  const hasEntries = standings.length > 0;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('races.gauntlet.title')}
          subtitle={group?.name}
          trailing={
            isOwner &&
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
      <TrackMap coordinates={coordinates} accessibilityLabel={t('races.gauntlet.map')} />
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <View style={styles.statusRow}>
          <GauntletStatusTag status={status} />
          <AppText variant="detail" color="textSecondary">
            {t('races.gauntlet.window', {
              start: formatDateTime(startsAt),
              end: formatDateTime(endsAt),
            })}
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
      <Standings gauntlet={gauntlet} standings={standings} status={status} isOwner={isOwner} />
      <SegmentCard segment={gauntlet} />
      <RulesCard gauntlet={gauntlet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
