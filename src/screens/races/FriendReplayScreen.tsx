import { useNavigation } from '@react-navigation/native';
import { hasErrorCode } from '@tornante/core/api/AppError';
import { decodeStream } from '@tornante/core/imports/streamCodec';
import type { FriendReplay } from '@tornante/core/races/raceCallables';
import { getLocalDate } from '@tornante/core/time/localDate';
import { isFootSport } from '@tornante/core/users/user';
import { toByteArray } from 'base64-js';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getActivityTitle } from '../../components/activities/activityTitle';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useResource } from '../../hooks/useResource';
import { formatDate } from '../../i18n/dateFormat';
import type { ScreenProps } from '../../navigation/paramLists';
import { friendReplayStore } from '../../stores/raceStore';
import { ActivityReplay } from './activityReplay/ActivityReplay';
import { FullMapFallback } from './FullMapFallback';

export function FriendReplayScreen({ route }: ScreenProps<'FriendReplay'>): ReactElement {
  const { t } = useTranslation();
  const resource = useResource(friendReplayStore, route.params);
  if (resource.status === 'ready') return <SharedReplay replay={resource.data} />;
  if (resource.status === 'error' && hasErrorCode(resource.error, 'premiumRequired'))
    return <PremiumOffer />;
  return <FullMapFallback title={t('races.replay.title')} resource={resource} />;
}

/** The replay is requested again when the user returns from the Premium screen. */
function PremiumOffer(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={t('races.replay.title')} />}>
      <EmptyState
        icon="play-circle"
        title={t('races.replay.premiumTitle')}
        description={t('races.replay.premiumDescription')}
        action={{
          label: t('races.replay.premiumAction'),
          icon: 'star',
          onPress: () => navigation.navigate('Premium', { reason: 'friendReplay' }),
        }}
      />
    </Screen>
  );
}

function SharedReplay({ replay }: { replay: FriendReplay }): ReactElement {
  const { t } = useTranslation();
  const { friendName, streamBase64, startAt, utcOffsetMin } = replay;
  const stream = useMemo(() => decodeStream(toByteArray(streamBase64)), [streamBase64]);
  const date = formatDate(getLocalDate(new Date(startAt), utcOffsetMin));
  return (
    <ActivityReplay
      title={getActivityTitle(replay)}
      subtitle={t('races.replay.friendSubtitle', { name: friendName, date })}
      athleteName={friendName}
      isOnFoot={isFootSport(replay.sport)}
      stream={stream}
      polylines={replay.polylines}
      isShared
    />
  );
}
