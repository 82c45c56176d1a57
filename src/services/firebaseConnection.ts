import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export type { FirebaseOptions };

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

let currentConnection: FirebaseConnection | undefined;

/** By default the session is kept in AsyncStorage, so the user stays signed in after a restart. */
export function createFirebaseConnection(
  options: FirebaseOptions,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseConnection {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

export function setConnection(connection: FirebaseConnection): void {
  currentConnection = connection;
}

export function getConnection(): FirebaseConnection {
  if (!currentConnection) throw new Error('getConnection was called before setConnection');
  return currentConnection;
}

/** After a failure the SDK waits up to a minute before it reconnects. This skips the wait. */
export async function reconnectFirestore(): Promise<void> {
  const { firestore } = getConnection();
  // The SDK runs both in order, ahead of any read that follows.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
