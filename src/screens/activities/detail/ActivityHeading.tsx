import { useNavigation } from '@react-navigation/native';
import type { Coordinate } from '@tornante/core/geometry/coordinate';
import type { Activity } from '@tornante/core/history/activity';
import { isFootSport } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { getActivityTitle } from '../../../components/activities/activityTitle';
import { SPORT_ICONS } from '../../../components/activities/sportIcons';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { IconDisc } from '../../../components/common/IconDisc';
import { Tag } from '../../../components/common/Tag';
import { TrackMap } from '../../../components/map/TrackMap';
import { formatDay, formatTime } from '../../../i18n/dateFormat';
import { getWordingContext } from '../../../i18n/sportWording';
import { SPACING } from '../../../theme/tokens';

function listTags({ isPrivate, polyline, edits, recording, sport }: Activity) {
  const isRide = !isFootSport(sport);
  const tags = [
    { key: 'private', icon: 'lock-closed', isShown: isPrivate },
    { key: 'noGps', icon: 'navigate-outline', isShown: polyline === '' },
    { key: 'cropped', icon: 'crop', isShown: edits.crop !== null },
    { key: 'powerIgnored', icon: 'flash-off', isShown: isRide && edits.isPowerIgnored },
    { key: 'powerEstimated', icon: 'flash-off', isShown: isRide && recording.isPowerEstimated },
  ] as const;
  return tags.filter((tag) => tag.isShown);
}

interface ActivityHeadingProps {
  activity: Activity;
  coordinates: Coordinate[];
}

/** The map, the title and date, and tags for the activity's edits. */
export function ActivityHeading({ activity, coordinates }: ActivityHeadingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sport } = activity;
  const tags = listTags(activity);
  const openMap = (): void => navigation.navigate('ActivityMap', { activityId: activity.id });
  return (
    <>
      {coordinates.length > 0 && (
        // Screen readers use the button, so the map around it is no second control.
        <Pressable accessible={false} onPress={openMap}>
          <TrackMap
            coordinates={coordinates}
            accessibilityLabel={t('activities.detail.map', { context: getWordingContext(sport) })}
          />
          <IconButton
            icon="expand"
            variant="floating"
            label={t('activities.detail.openMap')}
            onPress={openMap}
            style={styles.expandButton}
          />
        </Pressable>
      )}
      <View style={styles.titleRow}>
        <IconDisc icon={SPORT_ICONS[sport]} size={48} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {getActivityTitle(activity)}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {`${formatDay(activity.localDate)} · ${formatTime(activity.startAt, activity.utcOffsetMin)}`}
          </AppText>
        </View>
      </View>
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map(({ key, icon }) => (
            <Tag key={key} tone="neutral" icon={icon} label={t(`activities.detail.tags.${key}`)} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  expandButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
