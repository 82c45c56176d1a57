import '../../functions/src';

import type { FirebaseConnection } from '../../src/services/firebaseConnection';
import type { LocalAddresses } from '../backend/localAddresses';
import { closeLocalConnection, createLocalUser, openLocalConnection } from '../backend/localUser';
import type { DemoAthletes, DemoContext } from './demoContext';
import { seedAthletes } from './seedAthletes';
import { seedCoach } from './seedCoach';
import { seedPremium } from './seedPremium';
import { seedRaces } from './seedRaces';
import { seedRoutes } from './seedRoutes';
import { seedSocial } from './seedSocial';
import { seedStories } from './seedStories';

export interface DemoData extends DemoAthletes {
  /** The group that the rider owns. */
  groupId: string;
}

/** Import this module only after `startLocalBackend`, since it loads the server code. */
export async function seedDemoData(addresses: LocalAddresses): Promise<DemoData> {
  const connections: FirebaseConnection[] = [];
  const context: DemoContext = {
    addresses,
    createUser(email, profile) {
      const connection = openLocalConnection(addresses);
      connections.push(connection);
      return createLocalUser(connection, email, profile);
    },
  };
  try {
    const athletes = await seedAthletes(context);
    const { groupId } = await seedSocial(context, athletes);
    await seedRaces(context, athletes, groupId);
    await seedStories(athletes);
    await seedRoutes(context, athletes);
    await seedPremium(context, athletes);
    await seedCoach(athletes);
    return { ...athletes, groupId };
  } finally {
    await Promise.all(connections.map(closeLocalConnection));
  }
}
