import type { ScreenComponents } from '../screenComponents';

export type StoriesParamList = { StoryPreview: { activityId: string } };

export const storiesScreens: ScreenComponents<StoriesParamList> = {};
