import { createHash } from 'node:crypto';

import type { z } from 'zod';

import type { ListedActivity } from './sourceClient';
import { SourceError } from './SourceError';

/** Its ID derives from the entry's content, so that a sync counts it as failed only once. */
function buildUnreadableActivity(entry: unknown): ListedActivity {
  const hash = createHash('sha256').update(JSON.stringify(entry)).digest('hex').slice(0, 16);
  return {
    externalId: `unreadable-${hash}`,
    startAt: new Date().toISOString(),
    isPrivate: false,
    fetchRecordings: () =>
      Promise.reject(new SourceError('unreadable', 'The list entry has no valid ID or start')),
  };
}

/** Checks each entry by itself, so that an invalid one does not fail its page. */
export function parseListEntries<Schema extends z.ZodType>(
  schema: Schema,
  entries: unknown[],
): { validEntries: z.output<Schema>[]; unreadableActivities: ListedActivity[] } {
  const validEntries: z.output<Schema>[] = [];
  const unreadableActivities: ListedActivity[] = [];
  for (const entry of entries) {
    const result = schema.safeParse(entry);
    if (result.success) validEntries.push(result.data);
    else unreadableActivities.push(buildUnreadableActivity(entry));
  }
  return { validEntries, unreadableActivities };
}
