import { randomUUID } from 'node:crypto';

import type { NewUser } from '@tornante/core/users/user';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  setDoc,
  terminate,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';

import { getTestBasePort } from '../../dev/backend/basePort';
import { getEmulatorOptions } from '../../dev/backend/emulatorConnection';
import { getLocalAddresses } from '../../dev/backend/localAddresses';
import {
  closeLocalConnection,
  createLocalUser,
  openLocalConnection,
  type LocalUser,
} from '../../dev/backend/localUser';
import type { FirebaseConnection } from '../../src/services/firebaseConnection';

export const testAddresses = getLocalAddresses(getTestBasePort());

const openConnections: FirebaseConnection[] = [];
let adminFirestore: Firestore | undefined;

/** A signed-out client. It is closed when the test file ends. */
export function openTestConnection(): FirebaseConnection {
  const connection = openLocalConnection(testAddresses);
  openConnections.push(connection);
  return connection;
}

export function createTestEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** A signed-in client with a profile. Tests share one database, so each creates its own users. */
export function createTestUser(overrides?: Partial<NewUser>): Promise<LocalUser> {
  return createLocalUser(openTestConnection(), createTestEmail(), overrides);
}

/** A client that bypasses the rules. Unlike the Admin SDK, it also loads under the phone presets. */
export function getAdminFirestore(): Firestore {
  if (!adminFirestore) {
    adminFirestore = getFirestore(initializeApp(getEmulatorOptions(testAddresses), randomUUID()));
    connectFirestoreEmulator(adminFirestore, testAddresses.host, testAddresses.ports.firestore, {
      mockUserToken: 'owner',
    });
  }
  return adminFirestore;
}

export async function readAsAdmin<Data = DocumentData>(path: string): Promise<Data | undefined> {
  return (await getDocFromServer(doc(getAdminFirestore(), path))).data() as Data | undefined;
}

export async function listAsAdmin<Data = DocumentData>(collectionPath: string): Promise<Data[]> {
  const snapshot = await getDocsFromServer(collection(getAdminFirestore(), collectionPath));
  return snapshot.docs.map((document) => document.data() as Data);
}

export function mergeAsAdmin(path: string, fields: DocumentData): Promise<void> {
  return setDoc(doc(getAdminFirestore(), path), fields, { merge: true });
}

export async function closeTestConnections(): Promise<void> {
  await Promise.all(openConnections.splice(0).map(closeLocalConnection));
  if (adminFirestore) {
    await terminate(adminFirestore);
    await deleteApp(adminFirestore.app);
    adminFirestore = undefined;
  }
}
