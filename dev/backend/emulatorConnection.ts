import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseConnection } from '../../src/services/firebaseConnection';
import type { LocalAddresses } from './localAddresses';

export function getEmulatorOptions({ projectId }: LocalAddresses): FirebaseOptions {
  return { projectId, apiKey: 'emulator' };
}

export function connectToEmulators(
  connection: FirebaseConnection,
  { host, ports }: LocalAddresses,
): FirebaseConnection {
  connectAuthEmulator(connection.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, host, ports.firestore);
  connectFunctionsEmulator(connection.functions, host, ports.functions);
  return connection;
}
