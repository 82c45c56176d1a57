import { hasErrorCode } from '@tornante/core/api/AppError';
import type { FeedStory } from '@tornante/core/stories/story';
import { useState } from 'react';

import { useResource } from '../../hooks/useResource';
import { deletedStoriesStore, feedStore, isSameStory } from '../../stores/storyStore';

const FEED_PAGE_SIZE = 10;

export interface StoryFeedView {
  /** Null until the first page has loaded. */
  stories: FeedStory[] | null;
  /** The failure of the page that was requested last. */
  error: unknown;
  hasMore: boolean;
  loadMore: () => void;
  retry: () => void;
}

interface Paging {
  groupId: string | null;
  storyCount: number;
  /** Stay on screen while the next page loads. */
  loadedStories: FeedStory[] | null;
}

export function useStoryFeed(groupId: string | null): StoryFeedView {
  const [paging, setPaging] = useState<Paging | null>(null);
  const { storyCount, loadedStories } =
    paging?.groupId === groupId ? paging : { storyCount: FEED_PAGE_SIZE, loadedStories: null };
  const feed = useResource(feedStore, { groupId, storyCount });
  const deletedStories = deletedStoriesStore((state) => state.stories);

  const error = feed.status === 'error' ? feed.error : null;
  const fallbackStories = hasErrorCode(error, 'forbidden') ? null : loadedStories;
  const stories = feed.status === 'ready' ? feed.data : fallbackStories;
  const hasMore = feed.status !== 'ready' || feed.data.length === storyCount;
  return {
    stories:
      stories?.filter((story) => !deletedStories.some((deleted) => isSameStory(deleted, story))) ??
      null,
    error,
    hasMore,
    loadMore() {
      if (feed.status !== 'ready' || !hasMore) return;
      setPaging({ groupId, storyCount: storyCount + FEED_PAGE_SIZE, loadedStories: feed.data });
    },
    retry: feed.refresh,
  };
}
