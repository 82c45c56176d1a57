import { useNavigation } from '@react-navigation/native';
import type { MemberProfile, SharedActivity } from '@tornante/core/social/memberProfile';
import { isPremium } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityRow } from '../../../components/activities/ActivityRow';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { useUser } from '../../../stores/sessionStore';
import { SPACING } from '../../../theme/tokens';

interface RecentActivitiesProps {
  profile: MemberProfile;
  isOwn: boolean;
}

export function RecentActivities({ profile, isOwn }: RecentActivitiesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uid, displayName: name, recentActivities } = profile;
  const canReplay = isPremium(useUser(), new Date());
  const replayHint = t(canReplay ? 'social.profile.replayHint' : 'social.profile.replayOffer');

  function getPressHandler({
    id: activityId,
    polylines,
  }: SharedActivity): (() => void) | undefined {
    if (isOwn) return () => navigation.navigate('ActivityDetail', { activityId });
    if (polylines.length === 0) return undefined;
    return () => navigation.navigate('FriendReplay', { friendUid: uid, activityId });
  }

  return (
    <View style={styles.section}>
      <SectionTitle title={t('social.profile.recent')} />
      {recentActivities === null && (
        <Notice
          tone="neutral"
          icon="lock-closed"
          message={t('social.profile.friendsOnly', { name })}
        />
      )}
      {recentActivities?.length === 0 && (
        <Notice tone="neutral" message={t('social.profile.noActivities')} />
      )}
      {recentActivities !== null && recentActivities.length > 0 && (
        <ListGroup footer={isOwn ? undefined : replayHint}>
          {recentActivities.map((activity) => (
            <ActivityRow
              key={activity.id}
              activity={{ ...activity, polyline: activity.polylines }}
              onPress={getPressHandler(activity)}
            />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
