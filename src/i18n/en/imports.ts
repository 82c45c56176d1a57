import type { ImportsErrorCode } from '@tornante/core/imports/errorCodes';

export const imports = {} as const;

export const importsErrors = {} as const satisfies Record<ImportsErrorCode, string>;
