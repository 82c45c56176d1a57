import type { SourcesErrorCode } from '@tornante/core/sources/errorCodes';

export const sources = {} as const;

export const sourcesErrors = {} as const satisfies Record<SourcesErrorCode, string>;
