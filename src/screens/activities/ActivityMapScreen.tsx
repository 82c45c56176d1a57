import { decodePolyline } from '@tornante/core/geometry/polyline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActivityFallback } from '../../components/activities/ActivityFallback';
import { getActivityTitle } from '../../components/activities/activityTitle';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useBottomInset } from '../../components/common/useBottomInset';
import { TrackMap } from '../../components/map/TrackMap';
import { useResource } from '../../hooks/useResource';
import { getWordingContext } from '../../i18n/sportWording';
import type { ScreenProps } from '../../navigation/paramLists';
import { activityStore } from '../../stores/activityStore';

export function ActivityMapScreen({ route }: ScreenProps<'ActivityMap'>): ReactElement {
  const { t } = useTranslation();
  const bottom = useBottomInset();
  const activity = useResource(activityStore, route.params.activityId);
  if (activity.status !== 'ready') {
    return <ActivityFallback title={t('activities.detail.title')} resource={activity} />;
  }
  const { polyline, sport } = activity.data;
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={getActivityTitle(activity.data)} />}>
      {polyline !== '' && (
        <TrackMap
          isInteractive
          coordinates={decodePolyline(polyline)}
          padding={{ bottom }}
          accessibilityLabel={t('activities.detail.map', { context: getWordingContext(sport) })}
          style={styles.map}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, borderRadius: 0, borderWidth: 0 } });
