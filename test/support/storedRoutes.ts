import { getUserCollectionPath, getUserDocumentPath } from '@tornante/core/paths';
import type { Route } from '@tornante/core/routes/route';

import type { LocalUser } from '../../dev/backend/localUser';
import { buildZigzagRoute } from './routeFixtures';
import { createTestUser, listAsAdmin, mergeAsAdmin } from './testBackend';

/** A free user with the routes `route0` ("Zigzag 0"), `route1` and so on. */
export async function createUserWithRoutes(routeCount: number): Promise<LocalUser> {
  const user = await createTestUser();
  for (let index = 0; index < routeCount; index++) {
    const route = buildZigzagRoute({ id: `route${index}`, name: `Zigzag ${index}` });
    await mergeAsAdmin(getUserDocumentPath(user.uid, 'routes', route.id), route);
  }
  return user;
}

export function listRoutes(user: LocalUser): Promise<Route[]> {
  return listAsAdmin<Route>(getUserCollectionPath(user.uid, 'routes'));
}
