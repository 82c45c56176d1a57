import type { TerritoriesErrorCode } from '@tornante/core/territories/errorCodes';

export const territories = {} as const;

export const territoriesErrors = {} as const satisfies Record<TerritoriesErrorCode, string>;
