import { randomUUID } from 'node:crypto';

import type { CallableContract } from '@tornante/core/api/callableContract';
import { getUserPath } from '@tornante/core/paths';
import { applyUserDefaults, type NewUser, type User } from '@tornante/core/users/user';
import { deleteApp, initializeApp } from 'firebase/app';
import { createUserWithEmailAndPassword, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { doc, getFirestore, setDoc, terminate } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { z } from 'zod';

import type { FirebaseConnection } from '../../src/services/firebaseConnection';
import { invokeCallable } from '../../src/services/invokeCallable';
import { connectToEmulators, getEmulatorOptions } from './emulatorConnection';
import type { LocalAddresses } from './localAddresses';

export const LOCAL_PASSWORD = 'hairpin-48';

/** A signed-in client of the emulators, subject to the security rules like the app. */
export interface LocalUser extends FirebaseConnection {
  uid: string;
  email: string;
  profile: User;
  call<Schema extends z.ZodType, Response>(
    contract: CallableContract<Schema, Response>,
    request: z.input<Schema>,
  ): Promise<Response>;
}

export function openLocalConnection(addresses: LocalAddresses): FirebaseConnection {
  const app = initializeApp(getEmulatorOptions(addresses), randomUUID());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  return connectToEmulators(
    { auth, firestore: getFirestore(app), functions: getFunctions(app) },
    addresses,
  );
}

export async function closeLocalConnection({ auth, firestore }: FirebaseConnection): Promise<void> {
  await terminate(firestore);
  await deleteApp(auth.app);
}

export function buildNewUser(uid: string, overrides: Partial<NewUser> = {}): NewUser {
  return {
    id: randomUUID(),
    authSubject: uid,
    createdAt: new Date().toISOString(),
    displayName: 'Test Rider',
    sport: 'ride',
    units: 'metric',
    timeZone: 'UTC',
    weightKg: 70,
    ftpW: 250,
    maxHr: 190,
    thresholdPaceSecPerKm: null,
    ...overrides,
  };
}

/** Signs up and creates the profile, as onboarding does. */
export async function createLocalUser(
  connection: FirebaseConnection,
  email: string,
  overrides?: Partial<NewUser>,
): Promise<LocalUser> {
  const { user } = await createUserWithEmailAndPassword(connection.auth, email, LOCAL_PASSWORD);
  const newUser = buildNewUser(user.uid, overrides);
  await setDoc(doc(connection.firestore, getUserPath(user.uid)), newUser);
  return {
    ...connection,
    uid: user.uid,
    email,
    profile: applyUserDefaults(newUser),
    call: (contract, request) => invokeCallable(connection.functions, contract, request),
  };
}
