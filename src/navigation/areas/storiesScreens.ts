import { StoryPreviewScreen } from '../../screens/stories/StoryPreviewScreen';
import type { ScreenComponents } from '../screenComponents';

export type StoriesParamList = { StoryPreview: { activityId: string } };

export const storiesScreens: ScreenComponents<StoriesParamList> = {
  StoryPreview: StoryPreviewScreen,
};
