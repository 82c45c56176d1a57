import { z } from 'zod';

import { defineCallable } from '../api/callableContract';
import { documentIdSchema } from '../api/fieldSchemas';
import { MAX_GROUPS_PER_USER } from '../social/group';
import type { StoryCard } from './story';

/** The card exactly as others would see it. Only the server knows the privacy zones. */
export const PREVIEW_STORY = defineCallable<StoryCard>()(
  'previewStory',
  z.object({ activityId: documentIdSchema }),
);

/** Creates one story per audience: a group's id, or null for the user's friends. */
export const POST_STORY = defineCallable()(
  'postStory',
  z.object({
    activityId: documentIdSchema,
    groupIds: z
      .array(documentIdSchema.nullable())
      .min(1)
      .max(MAX_GROUPS_PER_USER + 1),
  }),
);
