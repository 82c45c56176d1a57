import { z } from 'zod';

import { defineCallable } from '../api/callableContract';
import { documentIdSchema } from '../api/fieldSchemas';
import { SOURCE_PROVIDERS, type SourceProvider } from '../history/activity';

export interface ConfiguredSource {
  provider: SourceProvider;
  displayName: string;
}

const providerRequestSchema = z.object({ provider: z.enum(SOURCE_PROVIDERS) });

/** The query parameters of a granted authorization, which the callback forwards to the app. */
export const authorizationResponseSchema = z.object({
  code: z.string().min(1).max(2048),
  state: documentIdSchema,
  /** The scopes that the user granted, from a source that reports them here. */
  scope: z.string().max(512).optional(),
});
export type AuthorizationResponse = z.infer<typeof authorizationResponseSchema>;

export const LIST_SOURCES = defineCallable<ConfiguredSource[]>()('listSources', z.object({}));

export const BEGIN_SOURCE_LINK = defineCallable<{ authorizationUrl: string }>()(
  'beginSourceLink',
  providerRequestSchema,
);

/** Links the source and starts its first sync. */
export const COMPLETE_SOURCE_LINK = defineCallable()(
  'completeSourceLink',
  authorizationResponseSchema,
);

/** Keeps the imported activities. */
export const UNLINK_SOURCE = defineCallable()('unlinkSource', providerRequestSchema);

/** Returns once the sync is queued; its progress appears on the `SourceLink`. */
export const SYNC_SOURCE = defineCallable()('syncSource', providerRequestSchema);
