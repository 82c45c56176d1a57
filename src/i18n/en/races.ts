import type { RacesErrorCode } from '@tornante/core/races/errorCodes';

export const races = {} as const;

export const racesErrors = {} as const satisfies Record<RacesErrorCode, string>;
