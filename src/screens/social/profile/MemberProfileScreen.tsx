import { hasErrorCode } from '@tornante/core/api/AppError';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../components/common/ErrorState';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonCircle,
  SkeletonLine,
} from '../../../components/common/Skeleton';
import { UnavailableState } from '../../../components/common/UnavailableState';
import { useResource } from '../../../hooks/useResource';
import type { ScreenProps } from '../../../navigation/paramLists';
import { memberProfileStore } from '../../../stores/friendStore';
import { useUser } from '../../../stores/sessionStore';
import { RADII, SPACING } from '../../../theme/tokens';
import { FriendAction } from '../friends/FriendAction';
import { useFriendRelation } from '../friends/useFriendRelation';
import { Achievements } from './Achievements';
import { PROFILE_AVATAR_SIZE, ProfileHeader } from './ProfileHeader';
import { RecentActivities } from './RecentActivities';
import { TotalsCard } from './TotalsCard';

export function MemberProfileScreen({ route }: ScreenProps<'MemberProfile'>): ReactElement {
  const { t } = useTranslation();
  const { uid } = route.params;
  const isOwn = useUser().authSubject === uid;
  const profile = useResource(memberProfileStore, uid);
  const relation = useFriendRelation(uid);

  // The profile is not live, but the friendship that decides what it holds is.
  const isOutdated =
    !isOwn &&
    relation !== null &&
    profile.status === 'ready' &&
    (relation === 'friends') !== (profile.data.recentActivities !== null);
  useEffect(() => {
    if (isOutdated) void memberProfileStore.refresh(uid);
  }, [isOutdated, uid]);

  return (
    <Screen
      header={<ScreenHeader title={t('social.profile.title')} />}
      isRefreshing={profile.isRefreshing}
      onRefresh={profile.refresh}
      contentStyle={styles.content}
    >
      {profile.status === 'loading' && <ProfileSkeleton />}
      {profile.status === 'error' &&
        (hasErrorCode(profile.error, 'forbidden') ? (
          <UnavailableState
            icon="lock-closed-outline"
            title={t('social.profile.hiddenTitle')}
            description={t('social.profile.hiddenDescription')}
          />
        ) : (
          <ErrorState error={profile.error} onRetry={profile.refresh} />
        ))}
      {profile.status === 'ready' && (
        <>
          <View style={styles.header}>
            <ProfileHeader profile={profile.data} />
            {isOwn ? (
              <Notice tone="neutral" icon="eye" message={t('social.profile.ownHint')} />
            ) : (
              <FriendAction size="small" uid={uid} name={profile.data.displayName} />
            )}
          </View>
          <TotalsCard summaries={profile.data.sports} />
          <Achievements profile={profile.data} />
          <RecentActivities profile={profile.data} isOwn={isOwn} />
        </>
      )}
    </Screen>
  );
}

function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.skeletonIdentity}>
        <SkeletonCircle size={PROFILE_AVATAR_SIZE} />
        <SkeletonBlock height={44} width="65%" />
      </View>
      <SkeletonBlock height={26} width="55%" />
      <SkeletonLine width="40%" />
      <SkeletonBlock height={44} radius={RADII.pill} />
      <SkeletonBlock height={340} radius={RADII.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl },
  header: { gap: SPACING.lg },
  skeletonIdentity: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
