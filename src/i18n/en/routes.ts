import type { RoutesErrorCode } from '@tornante/core/routes/errorCodes';

export const routes = {} as const;

export const routesErrors = {} as const satisfies Record<RoutesErrorCode, string>;
