import { screen } from '@testing-library/react-native';
import type { NewUser } from '@tornante/core/users/user';

import {
  buildSteadyRecording,
  type SteadyRecordingOptions,
} from '../../dev/recordings/buildSteadyRecording';
import { importRecording } from './importRecording';
import { openScreen, renderApp } from './renderApp';
import { createTestUser } from './testBackend';

/** Imports one steady recording for a new user, and shows its detail screen. */
export async function showImportedActivity(
  recording: SteadyRecordingOptions,
  profile?: Partial<NewUser>,
) {
  const user = await createTestUser(profile);
  const { activityId } = await importRecording(user, buildSteadyRecording(recording));
  const device = await renderApp({ user });
  await openScreen('ActivityDetail', { activityId });
  await screen.findByText('Analysis');
  return { user, activityId, ...device };
}
