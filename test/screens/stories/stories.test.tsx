import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { UPDATE_ACTIVITY } from '@tornante/core/history/activityCallables';
import { getDocumentPath, getUserCollectionPath } from '@tornante/core/paths';
import { getFeedPath, type FeedStory } from '@tornante/core/stories/story';
import { POST_STORY } from '@tornante/core/stories/storyCallables';

import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { importRecording } from '../../support/importRecording';
import { dropNextRequest, dropNextResponse } from '../../support/networkFaults';
import { openScreen, pressControl, pressTab, renderApp } from '../../support/renderApp';
import {
  createFriendship,
  createPlaceholderUser,
  createTestGroup,
  writeAsAdmin,
} from '../../support/socialFixtures';
import { createTestUser, listAsAdmin } from '../../support/testBackend';

async function createAuthor() {
  const user = await createTestUser();
  const { activityId } = await importRecording(user, buildSteadyRecording({ durationSec: 600 }));
  return { user, activityId };
}

async function openFeed() {
  await pressTab('Social');
  await pressTab('Stories');
}

test('the preview posts to the chosen audiences', async () => {
  const { user, activityId } = await createAuthor();
  const group = await createTestGroup(user, [], { name: 'Wheelers' });
  await renderApp({ user });
  await openScreen('StoryPreview', { activityId });
  await screen.findByRole('img', { name: /Morning ride.*4\.80 km/ });

  fireEvent(screen.getByRole('switch', { name: 'Your friends' }), 'valueChange', false);
  fireEvent(screen.getByRole('switch', { name: 'Wheelers' }), 'valueChange', true);
  await pressControl('Post to 1 group');

  expect(await screen.findByText('Story posted')).toBeOnTheScreen();
  expect(await listAsAdmin(getUserCollectionPath(user.uid, 'stories'))).toMatchObject([
    { groupId: group.id },
  ]);
});

test('a story whose request is lost can be posted again', async () => {
  const { user, activityId } = await createAuthor();
  await renderApp({ user });
  await openScreen('StoryPreview', { activityId });
  dropNextRequest(POST_STORY);
  await pressControl('Post to your friends');
  await screen.findByText(/^We couldn’t reach Tornante/);

  await pressControl('Post to your friends');

  expect(await screen.findByText('Story posted')).toBeOnTheScreen();
});

test('a story whose response is lost shows as posted', async () => {
  const { user, activityId } = await createAuthor();
  await renderApp({ user });
  await openScreen('StoryPreview', { activityId });
  dropNextResponse(POST_STORY);

  await pressControl('Post to your friends');

  expect(await screen.findByText(/^Posted /)).toBeOnTheScreen();
});

test('the preview of a private activity explains why it cannot be posted', async () => {
  const { user, activityId } = await createAuthor();
  await user.call(UPDATE_ACTIVITY, { activityId, changes: { isPrivate: true } });
  await renderApp({ user });

  await openScreen('StoryPreview', { activityId });

  expect(await screen.findByText('This activity is private')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Post/ })).not.toBeOnTheScreen();
});

test('the Stories tab shows the feed of the chosen group', async () => {
  const { user, activityId } = await createAuthor();
  await createFriendship(user, createPlaceholderUser());
  const group = await createTestGroup(user, [], { name: 'Wheelers' });
  await user.call(POST_STORY, { activityId, groupIds: [group.id] });
  await renderApp({ user });
  await openFeed();
  await screen.findByText('No stories yet');

  await pressControl('Stories from: Friends');
  await pressControl('Wheelers', 'radio');

  expect(await screen.findByRole('button', { name: /^Morning ride/ })).toBeOnTheScreen();
});

test('the author’s own story opens its activity', async () => {
  const { user, activityId } = await createAuthor();
  await user.call(POST_STORY, { activityId, groupIds: [null] });
  await renderApp({ user });
  await openFeed();

  await pressControl(/^Morning ride/);

  expect(await screen.findByRole('button', { name: /^Replay/ })).toBeOnTheScreen();
});

test('the author deletes a story from the feed', async () => {
  const { user, activityId } = await createAuthor();
  await user.call(POST_STORY, { activityId, groupIds: [null] });
  await renderApp({ user });
  await openFeed();

  await pressControl('Delete story');
  await pressControl('Delete');

  expect(await screen.findByText('No stories yet')).toBeOnTheScreen();
  await waitFor(async () => expect(await listAsAdmin(getFeedPath(user.uid, null))).toEqual([]));
});

test('the feed loads its next page at the end of the list', async () => {
  const { user, activityId } = await createAuthor();
  await user.call(POST_STORY, { activityId, groupIds: [null] });
  const feedPath = getFeedPath(user.uid, null);
  const [story] = await listAsAdmin<FeedStory>(feedPath);
  const copies = Array.from({ length: 11 }, (_, index) => ({ ...story, id: `copy${index}` }));
  await writeAsAdmin(
    Object.fromEntries(copies.map((copy) => [getDocumentPath(feedPath, copy.id), copy])),
  );
  await renderApp({ user });
  await openFeed();
  await screen.findByLabelText('Loading more');

  fireEvent(screen.getByLabelText('Story feed'), 'endReached');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});
