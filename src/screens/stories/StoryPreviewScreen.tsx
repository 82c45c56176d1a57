import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/common/Skeleton';
import { StoryPoster, TYPICAL_POSTER_HEIGHT } from '../../components/stories/StoryPoster';
import { useAction } from '../../hooks/useAction';
import { useResource } from '../../hooks/useResource';
import { i18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/paramLists';
import { activityStore } from '../../stores/activityStore';
import { useIsOffline } from '../../stores/networkStore';
import { postStory, storyCardStore } from '../../stores/storyStore';
import { RADII, SPACING } from '../../theme/tokens';
import { AudienceList } from './AudienceList';
import { useAudiences } from './useAudiences';

const AUDIENCE_SKELETON_HEIGHT = 120;

/** Names the audience, as its switches may lie below the fold. Null stands for the friends. */
function getPostLabel(groupIds: (string | null)[]): string {
  const count = groupIds.filter((groupId) => groupId !== null).length;
  const includesFriends = groupIds.includes(null);
  if (count === 0)
    return i18n.t(includesFriends ? 'stories.preview.postToFriends' : 'stories.preview.post');
  return i18n.t(includesFriends ? 'stories.preview.postToBoth' : 'stories.preview.postToGroups', {
    count,
  });
}

export function StoryPreviewScreen({ route }: ScreenProps<'StoryPreview'>): ReactElement {
  const { activityId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const activity = useResource(activityStore, activityId);
  const isPrivate = activity.status === 'ready' && activity.data.isPrivate;
  const card = useResource(storyCardStore, isPrivate ? null : activityId);
  const { audiences, error: audiencesError, retry, setSelected } = useAudiences(activityId);
  const post = useAction(postStory, { successMessage: t('stories.preview.postedToast') });
  const header = <ScreenHeader title={t('stories.preview.title')} />;

  if (isPrivate) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('stories.preview.privateTitle')}
          description={t('stories.preview.privateDescription')}
          action={{ label: t('stories.preview.backToActivity'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const error = card.status === 'error' ? card.error : audiencesError;
  if (error) {
    const retryAll = (): void => {
      card.refresh();
      retry();
    };
    return (
      <Screen header={header}>
        <ErrorState error={error} title={t('stories.preview.loadFailed')} onRetry={retryAll} />
      </Screen>
    );
  }

  if (card.status !== 'ready' || audiences === null) {
    return (
      <Screen header={header}>
        <Skeleton style={{ gap: SPACING.lg }}>
          <SkeletonBlock height={TYPICAL_POSTER_HEIGHT} radius={RADII.sheet} />
          <SkeletonBlock height={AUDIENCE_SKELETON_HEIGHT} radius={RADII.card} />
        </Skeleton>
      </Screen>
    );
  }

  const groupIds = audiences.filter(({ isSelected }) => isSelected).map(({ groupId }) => groupId);
  const isPostedEverywhere = audiences.every(({ story }) => story);

  async function postAndClose(): Promise<void> {
    if ((await post.run(activityId, groupIds)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header={header}
      bottomBar={
        <Button
          label={
            isPostedEverywhere ? t('stories.preview.postedEverywhere') : getPostLabel(groupIds)
          }
          icon="paper-plane"
          isLoading={post.isPending}
          isDisabled={isOffline || groupIds.length === 0}
          onPress={() => void postAndClose()}
        />
      }
    >
      <StoryPoster card={card.data} />
      <AudienceList audiences={audiences} onSelectionChange={setSelected} />
    </Screen>
  );
}
