import { randomUUID } from 'node:crypto';

import { getFeedPath } from '@tornante/core/stories/story';

import { deleteDocuments, PAGE_SIZE } from '../../../functions/src/common/documents';
import { firestore } from '../../../functions/src/common/firebaseApp';
import { queryCopies } from '../../../functions/src/stories/storyQueries';

test('deleteDocuments continues past the first page', async () => {
  const userId = randomUUID();
  const feed = firestore.collection(getFeedPath(userId, null));
  const batch = firestore.batch();
  for (let index = 0; index <= PAGE_SIZE; index++) batch.create(feed.doc(), { userId });
  await batch.commit();

  await deleteDocuments(queryCopies(userId));

  expect((await feed.get()).size).toBe(0);
});
