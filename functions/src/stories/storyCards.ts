import type { Activity } from '@tornante/core/history/activity';
import { createEmptyStream } from '@tornante/core/imports/streamChannels';
import { buildStoryCard, type StoryCardSources } from '@tornante/core/stories/buildStoryCard';
import type { StoryCard } from '@tornante/core/stories/story';
import type { Transaction } from 'firebase-admin/firestore';

import { assertShareable, readActivity, readStream } from '../activities/activityDocuments';
import type { UserIdentity } from '../common/users';
import { readSummaryRows } from '../history/summaryRows';
import { getPrivacyOffset } from '../privacy/privacyOffset';

/** What all cards of one author share. */
export type AuthorContext = Pick<StoryCardSources, 'privacyOffset' | 'rows'>;

export async function readAuthorContext(user: UserIdentity): Promise<AuthorContext> {
  const [privacyOffset, { rows }] = await Promise.all([
    getPrivacyOffset(user),
    readSummaryRows(user.authSubject),
  ]);
  return { privacyOffset, rows };
}

export async function readStoryCard(
  activity: Activity,
  context: AuthorContext,
  transaction?: Transaction,
): Promise<StoryCard> {
  const stream = await readStream(activity.userId, activity.id, transaction);
  return buildStoryCard({ activity, stream: stream ?? createEmptyStream(), ...context });
}

export async function previewStoryCard(user: UserIdentity, activityId: string): Promise<StoryCard> {
  const activity: Activity | null = await readActivity(user.authSubject, activityId);
  assertShareable(activity, activityId);
  return readStoryCard(activity, await readAuthorContext(user));
}
