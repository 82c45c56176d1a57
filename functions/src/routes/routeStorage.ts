import { AppError } from '@tornante/core/api/AppError';
import { decodePolyline, encodePolyline, simplifyLine } from '@tornante/core/geometry/polyline';
import { getUserCollectionPath, getUserDocumentPath } from '@tornante/core/paths';
import { MAX_FREE_ROUTE_COUNT, type Route, type RoutePlan } from '@tornante/core/routes/route';
import type { SaveRouteRequest } from '@tornante/core/routes/routeCallables';
import { isPremium } from '@tornante/core/users/user';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { runUserTransaction, type UserIdentity } from '../common/users';

/** The preview may deviate by this share of the route's length: under a pixel in a thumbnail. */
const PREVIEW_TOLERANCE_RATIO = 0.001;

function buildPreviewPolyline({ polyline, distanceM }: RoutePlan): string {
  return encodePolyline(
    simplifyLine(decodePolyline(polyline), distanceM * PREVIEW_TOLERANCE_RATIO),
  );
}

/** Transactions are serializable, so of two saves that count the same routes, one runs again. */
async function checkFreeLimit(transaction: Transaction, uid: string): Promise<void> {
  const routes = firestore.collection(getUserCollectionPath(uid, 'routes'));
  const { size } = await transaction.get(routes.select().limit(MAX_FREE_ROUTE_COUNT));
  if (size < MAX_FREE_ROUTE_COUNT) return;
  throw new AppError(
    'routeLimitReached',
    `A free user may have at most ${MAX_FREE_ROUTE_COUNT} routes`,
    { maxRouteCount: MAX_FREE_ROUTE_COUNT },
  );
}

/** Creates the route or replaces its path and name. Only a new route counts against the limit. */
export function storeRoute(
  user: UserIdentity,
  { routeId, ...request }: SaveRouteRequest,
  plan: RoutePlan,
): Promise<Route> {
  const path = getUserDocumentPath(user.authSubject, 'routes', routeId);
  const previewPolyline = buildPreviewPolyline(plan);
  return runUserTransaction(user, async (transaction, currentUser) => {
    const now = new Date();
    const storedRoute = await readDocument<Route>(path, transaction);
    if (!storedRoute && !isPremium(currentUser, now)) {
      await checkFreeLimit(transaction, user.authSubject);
    }
    const route: Route = {
      ...request,
      ...plan,
      id: routeId,
      userId: user.authSubject,
      previewPolyline,
      createdAt: storedRoute?.createdAt ?? now.toISOString(),
      updatedAt: now.toISOString(),
    };
    transaction.set(firestore.doc(path), route);
    return route;
  });
}
