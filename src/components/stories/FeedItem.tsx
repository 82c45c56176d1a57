import { useNavigation } from '@react-navigation/native';
import type { FeedStory } from '@tornante/core/stories/story';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useUser } from '../../stores/sessionStore';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { Tag } from '../common/Tag';
import type { LabeledAction } from '../common/TextLink';
import { Touchable } from '../common/Touchable';
import { StoryPoster } from './StoryPoster';

interface FeedItemProps {
  story: FeedStory;
  onDelete: (story: FeedStory) => void;
}

export const FeedItem = memo(function FeedItem({ story, onDelete }: FeedItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const now = useNow();
  const isOwn = useUser().authSubject === story.userId;

  /** Only a friend may replay an activity, and a group's story can come from any member. */
  function getPosterAction(): LabeledAction | undefined {
    const { userId: friendUid, activityId, audience, card } = story;
    if (isOwn) {
      return {
        label: t('stories.feed.openActivity'),
        onPress: () => navigation.navigate('ActivityDetail', { activityId }),
      };
    }
    if (audience !== 'friends' || card.polylines.length === 0) return undefined;
    return {
      label: t('stories.feed.replay', { name: story.authorName }),
      onPress: () => navigation.navigate('FriendReplay', { friendUid, activityId }),
    };
  }

  const posterAction = getPosterAction();
  return (
    <View style={styles.item}>
      <View style={styles.header}>
        <Touchable
          role="button"
          aria-label={t('stories.feed.openProfile', { name: story.authorName })}
          onPress={() => navigation.navigate('MemberProfile', { uid: story.userId })}
          style={styles.author}
        >
          <Avatar name={story.authorName} colorKey={story.userId} size={40} />
          <View style={styles.texts}>
            <AppText variant="rowTitle" numberOfLines={1}>
              {isOwn ? t('common.you') : story.authorName}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {formatRelativeTime(story.createdAt, now)}
            </AppText>
          </View>
        </Touchable>
        <View>
          <Tag label={t(`stories.feed.${story.audience}`)} tone="neutral" icon="people" />
        </View>
        {!isOwn && posterAction && <IconButton icon="play-circle-outline" {...posterAction} />}
        {isOwn && (
          <IconButton
            icon="trash-outline"
            label={t('stories.deletion.label')}
            onPress={() => onDelete(story)}
          />
        )}
      </View>
      <StoryPoster card={story.card} action={posterAction} />
    </View>
  );
});

const styles = StyleSheet.create({
  item: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  author: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
