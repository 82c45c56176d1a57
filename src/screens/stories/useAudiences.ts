import type { Story } from '@tornante/core/stories/story';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResource } from '../../hooks/useResource';
import { joinedGroupsStore } from '../../stores/groupStore';
import { activityStoriesStore } from '../../stores/storyStore';

export interface Audience {
  /** Null for the user's friends. */
  groupId: string | null;
  name: string;
  /** Set if the activity is already posted there. */
  story: Story | undefined;
  isSelected: boolean;
}

export interface AudiencesView {
  /** Null until loaded. */
  audiences: Audience[] | null;
  error: unknown;
  retry: () => void;
  setSelected: (groupId: string | null, isSelected: boolean) => void;
}

/** Where the user can post an activity. The friends are selected at first. */
export function useAudiences(activityId: string): AudiencesView {
  const { t } = useTranslation();
  const groups = useResource(joinedGroupsStore);
  const stories = useResource(activityStoriesStore, activityId);
  const [selectedGroupIds, setSelectedGroupIds] = useState<(string | null)[]>([null]);

  function listAudiences(): Audience[] | null {
    if (groups.status !== 'ready' || stories.status !== 'ready') return null;
    const friends = { groupId: null, name: t('stories.preview.friends') };
    return [friends, ...groups.data].map(({ groupId, name }) => {
      const story = stories.data.find((candidate) => candidate.groupId === groupId);
      return { groupId, name, story, isSelected: !story && selectedGroupIds.includes(groupId) };
    });
  }

  return {
    audiences: listAudiences(),
    error: [groups, stories].find((resource) => resource.status === 'error')?.error,
    retry() {
      groups.refresh();
      stories.refresh();
    },
    setSelected(groupId, isSelected) {
      const otherIds = selectedGroupIds.filter((selectedId) => selectedId !== groupId);
      setSelectedGroupIds(isSelected ? [...otherIds, groupId] : otherIds);
    },
  };
}
