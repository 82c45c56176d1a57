import type { NewUser } from '@tornante/core/users/user';

import type { LocalAddresses } from '../backend/localAddresses';
import type { LocalUser } from '../backend/localUser';

/** What every seed step gets. Steps run in the order of `seedDemoData`. */
export interface DemoContext {
  addresses: LocalAddresses;
  /** Signs up and creates a profile. The connection is closed when seeding ends. */
  createUser(email: string, profile: Partial<NewUser>): Promise<LocalUser>;
}

/** The result of `seedAthletes`, which the later steps take. */
export interface DemoAthletes {
  /** A free user with months of rides. */
  rider: LocalUser;
  /** A rider whom a later step subscribes to Premium. */
  subscriber: LocalUser;
  /** A runner who uses miles. */
  runner: LocalUser;
  /** A profile without any data. */
  newcomer: LocalUser;
  /** Other riders, with a few weeks of history each. */
  members: LocalUser[];
}
