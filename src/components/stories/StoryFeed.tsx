import type { FeedStory } from '@tornante/core/stories/story';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useSportWording } from '../../hooks/useSportWording';
import { openTab } from '../../navigation/navigationRef';
import { RADII, SPACING } from '../../theme/tokens';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { ListFooter } from '../common/ListFooter';
import { LIST_CONTENT_STYLE } from '../common/Screen';
import { Skeleton, SkeletonBlock, SkeletonCircle, SkeletonLine } from '../common/Skeleton';
import { DeleteStoryDialog } from './DeleteStoryDialog';
import { FeedItem } from './FeedItem';
import { TYPICAL_POSTER_HEIGHT } from './StoryPoster';
import { useStoryFeed } from './useStoryFeed';

interface StoryFeedProps {
  /** Without it, the feed holds the stories that the user and their friends posted to friends. */
  groupId?: string;
  /** Scrolls with the stories. */
  header?: ReactElement;
}

export function FeedSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.skeletonAuthor}>
        <SkeletonCircle size={40} />
        <SkeletonLine width="45%" />
      </View>
      <SkeletonBlock height={TYPICAL_POSTER_HEIGHT} radius={RADII.sheet} />
    </Skeleton>
  );
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list that fills its parent, which must not scroll itself. */
export function StoryFeed({ groupId, header }: StoryFeedProps): ReactElement {
  const { t } = useTranslation();
  const context = useSportWording();
  const { stories, error, hasMore, loadMore, retry } = useStoryFeed(groupId ?? null);
  const [storyToDelete, setStoryToDelete] = useState<FeedStory | null>(null);

  function renderPlaceholder(): ReactElement {
    if (stories === null && error) {
      return <ErrorState error={error} title={t('stories.feed.loadFailed')} onRetry={retry} />;
    }
    if (stories === null) return <FeedSkeleton />;
    return (
      <EmptyState
        icon="images-outline"
        title={t('stories.feed.emptyTitle')}
        description={t(groupId ? 'stories.feed.emptyGroup' : 'stories.feed.emptyFriends', {
          context,
        })}
        action={{
          label: t('stories.feed.chooseActivity', { context }),
          onPress: () => openTab('ActivitiesTab'),
        }}
      />
    );
  }

  return (
    <>
      <FlatList
        aria-label={t('stories.feed.label')}
        data={stories}
        keyExtractor={(story) => story.id}
        renderItem={({ item }) => <FeedItem story={item} onDelete={setStoryToDelete} />}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          stories?.length ? (
            <ListFooter
              hasMore={hasMore}
              error={error}
              onRetry={retry}
              endLabel={t('stories.feed.end')}
            />
          ) : null
        }
        onEndReached={loadMore}
        initialNumToRender={2}
        windowSize={7}
        contentContainerStyle={styles.content}
      />
      <DeleteStoryDialog story={storyToDelete} onClose={() => setStoryToDelete(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, paddingTop: SPACING.xs },
  header: { marginBottom: SPACING.sm },
  separator: { height: SPACING.xxl },
  skeleton: { gap: SPACING.sm },
  skeletonAuthor: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
