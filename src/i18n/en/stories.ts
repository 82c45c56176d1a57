import type { StoriesErrorCode } from '@tornante/core/stories/errorCodes';

export const stories = {
  card: {
    time: 'Time',
    ascent: 'Elevation',
    avgPower: 'Avg power',
    avgSpeed: 'Avg speed',
    pace: 'Pace',
    virtual: 'Virtual',
    eBike: 'E-bike',
    moreMedals: '+{{count}} more',
  },
  feed: {
    label: 'Story feed',
    scopeTitle: 'Stories from',
    openActivity: 'Open the activity',
    replay: 'Replay {{name}}’s activity',
    friends: 'Friends',
    group: 'Group',
    openProfile: 'Open {{name}}’s profile',
    emptyTitle: 'No stories yet',
    emptyFriends_ride:
      'Open one of your rides and share it as a story. Your friends’ stories show up here too.',
    emptyFriends_run:
      'Open one of your runs and share it as a story. Your friends’ stories show up here too.',
    emptyGroup_ride: 'Be the first: open one of your rides and share it with this group.',
    emptyGroup_run: 'Be the first: open one of your runs and share it with this group.',
    chooseActivity_ride: 'Choose a ride',
    chooseActivity_run: 'Choose a run',
    loadFailed: 'Couldn’t load stories',
    end: 'You’re all caught up',
  },
  preview: {
    title: 'Share as story',
    loadFailed: 'Couldn’t make the card',
    privacyNote:
      'The map hides the area around your start and finish. Your heart rate is never shown.',
    audience: 'Post to',
    friends: 'Your friends',
    posted: 'Posted {{time}}',
    backToActivity: 'Back to the activity',
    post: 'Post story',
    postedEverywhere: 'Already posted',
    postToFriends: 'Post to your friends',
    postToGroups_one: 'Post to 1 group',
    postToGroups_other: 'Post to {{count}} groups',
    postToBoth_one: 'Post to friends and 1 group',
    postToBoth_other: 'Post to friends and {{count}} groups',
    postedToast: 'Story posted',
    privateTitle: 'This activity is private',
    privateDescription:
      'Only you can see it. To share it, choose “Make visible again” in the activity’s menu.',
  },
  deletion: {
    label: 'Delete story',
    labelFor: 'Delete story for {{audience}}',
    title: 'Delete this story?',
    message: 'It disappears from the feed for everyone. Your activity stays.',
    done: 'Story deleted',
  },
} as const;

export const storiesErrors = {
  activityIsPrivate: 'This activity is private, so it can’t be shared.',
} as const satisfies Record<StoriesErrorCode, string>;
