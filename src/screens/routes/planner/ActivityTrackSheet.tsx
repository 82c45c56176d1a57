import type { Coordinate } from '@tornante/core/geometry/coordinate';
import { sampleWaypoints } from '@tornante/core/routes/trackWaypoints';
import type { Sport } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActivityRow } from '../../../components/activities/ActivityRow';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import { ListSkeleton } from '../../../components/common/ListSkeleton';
import { useResource } from '../../../hooks/useResource';
import { EMPTY_FILTER, firstActivityPageStore } from '../../../stores/activityListStore';

interface ActivityTrackListProps {
  sport: Sport;
  onSuggest: (waypoints: Coordinate[]) => void;
}

interface ActivityTrackSheetProps extends ActivityTrackListProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Turns the track of one of the user's recent activities into waypoints. */
export function ActivityTrackSheet({
  isVisible,
  onClose,
  ...listProps
}: ActivityTrackSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      isScrollable={false}
      title={t(`routes.repeat.title.${listProps.sport}`)}
      onClose={onClose}
    >
      <ActivityTrackList {...listProps} />
    </BottomSheet>
  );
}

function ActivityTrackList({ sport, onSuggest }: ActivityTrackListProps): ReactElement {
  const { t } = useTranslation();
  const page = useResource(firstActivityPageStore, { ...EMPTY_FILTER, sport });
  const activities = page.status === 'ready' ? page.data : [];
  return (
    <FlatList
      data={activities.filter(
        ({ polyline, unrankedReason }) => polyline !== '' && unrankedReason !== 'virtual',
      )}
      renderItem={({ item: { score, tss, ...activity } }) => (
        <ActivityRow
          activity={activity}
          onPress={() => onSuggest(sampleWaypoints(activity.polyline))}
        />
      )}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <View style={styles.placeholder}>
          {page.status === 'loading' && <ListSkeleton rowCount={3} />}
          {page.status === 'error' && <ErrorState error={page.error} onRetry={page.refresh} />}
          {page.status === 'ready' && (
            <EmptyState
              icon="map-outline"
              title={t('routes.repeat.emptyTitle')}
              description={t(`routes.repeat.emptyDescription.${sport}`)}
            />
          )}
        </View>
      }
    />
  );
}

// A row pads itself by 14, which with the list's 6 makes the gutter.
const styles = StyleSheet.create({
  list: { paddingHorizontal: 6 },
  placeholder: { paddingHorizontal: 14 },
});
