import type { StoriesErrorCode } from '@tornante/core/stories/errorCodes';

export const stories = {} as const;

export const storiesErrors = {} as const satisfies Record<StoriesErrorCode, string>;
