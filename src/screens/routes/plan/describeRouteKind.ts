import type { RouteRequest } from '@tornante/core/routes/route';

import { i18n } from '../../../i18n';

/** "Gravel ride", "Trail run". */
export function describeRouteKind({ sport, surface }: Omit<RouteRequest, 'waypoints'>): string {
  return i18n.t(`routes.kind.${sport}`, { surface: i18n.t(`routes.surface.${surface}`) });
}
