import { randomUUID } from 'node:crypto';

import { getFeedPath } from '@tornante/core/stories/story';
import type { CollectionReference } from 'firebase-admin/firestore';

import {
  deleteDocuments,
  PAGE_SIZE,
  processDocuments,
} from '../../../functions/src/common/documents';
import { firestore } from '../../../functions/src/common/firebaseApp';
import { queryCopies } from '../../../functions/src/stories/storyQueries';

let userId: string;
let feed: CollectionReference;

beforeEach(async () => {
  userId = randomUUID();
  feed = firestore.collection(getFeedPath(userId, null));
  const batch = firestore.batch();
  for (let index = 0; index <= PAGE_SIZE; index++) batch.create(feed.doc(), { userId, dueAt: 1 });
  await batch.commit();
});

test('deleteDocuments continues past the first page', async () => {
  await deleteDocuments(queryCopies(userId));

  expect((await feed.get()).size).toBe(0);
});

test('processDocuments reaches every page of a range query before it reports a failure', async () => {
  const processDocument = jest.fn(async () => {}).mockRejectedValueOnce(new Error('Unavailable'));

  const processing = processDocuments(feed.where('dueAt', '<=', 1), 10, processDocument);

  await expect(processing).rejects.toThrow('Unavailable');
  expect(processDocument).toHaveBeenCalledTimes(PAGE_SIZE + 1);
});
