// Sign-in and direct Firestore writes. The screen tests drop the network around the callables.
import { POST_STORY } from '@tornante/core/stories/storyCallables';

import { buildSteadyRecording } from '../../dev/recordings/buildSteadyRecording';
import { clickControl, openScreen, openTab, waitForText } from '../../scripts/screenshots/scene';
import {
  isTextVisible,
  page,
  signUpNewUser,
  submitCredentials,
  submitProfile,
} from '../support/browserFlows';
import { importRecording } from '../support/importRecording';
import { createTestUser } from '../support/testBackend';

const SIGN_IN_URL = /accounts:signInWithPassword/;
const SIGN_UP_URL = /accounts:signUp/;
const COMMIT_URL = /documents:commit/;
const OFFLINE_MESSAGE = 'You’re offline. Connect and try again.';

function dropNextRequest(url: RegExp) {
  return page.route(url, (route) => route.abort(), { times: 1 });
}

function dropNextResponse(url: RegExp) {
  return page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

test('a sign-in whose request is lost succeeds without typing again', async () => {
  await dropNextRequest(SIGN_IN_URL);
  await submitCredentials((await createTestUser()).email, 'Sign in');
  await waitForText(page, OFFLINE_MESSAGE);

  await clickControl(page, 'Sign in');

  expect(await isTextVisible(/No activities yet/)).toBe(true);
});

test('repeating a sign-up whose response is lost says that the account exists', async () => {
  await dropNextResponse(SIGN_UP_URL);
  await signUpNewUser();
  await waitForText(page, OFFLINE_MESSAGE);

  await clickControl(page, 'Create account');

  expect(await isTextVisible(/already an account/)).toBe(true);
});

test('a profile whose request is lost is created without typing again', async () => {
  await signUpNewUser();
  await dropNextRequest(COMMIT_URL);
  await submitProfile();
  await waitForText(page, OFFLINE_MESSAGE);

  await clickControl(page, 'Continue');
  await clickControl(page, 'Skip');

  expect(await isTextVisible(/No activities yet/)).toBe(true);
});

test('a profile whose response is lost still finishes onboarding', async () => {
  await signUpNewUser();
  await dropNextResponse(COMMIT_URL);

  await submitProfile();
  await clickControl(page, 'Skip');

  expect(await isTextVisible(/No activities yet/)).toBe(true);
});

test('a name whose request is lost stays in its field', async () => {
  await submitCredentials((await createTestUser()).email, 'Sign in');
  await waitForText(page, /No activities yet/);
  await openScreen(page, 'Settings');
  await clickControl(page, /^Name/);
  await page.getByRole('textbox').fill('Renamed Rider');
  await dropNextRequest(COMMIT_URL);

  await clickControl(page, 'Save');

  await waitForText(page, OFFLINE_MESSAGE);
  expect(await page.getByRole('textbox').inputValue()).toBe('Renamed Rider');
});

test('a story whose deletion is lost is deleted at the second attempt', async () => {
  const user = await createTestUser();
  const { activityId } = await importRecording(user, buildSteadyRecording({ durationSec: 600 }));
  await user.call(POST_STORY, { activityId, groupIds: [null] });
  await submitCredentials(user.email, 'Sign in');
  await openTab(page, 'Social');
  await openTab(page, 'Stories');
  await clickControl(page, 'Delete story');
  await dropNextRequest(COMMIT_URL);
  await clickControl(page, /^Delete$/);
  await waitForText(page, OFFLINE_MESSAGE);

  await clickControl(page, /^Delete$/);

  expect(await isTextVisible('No stories yet')).toBe(true);
});
