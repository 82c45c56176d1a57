import { LOOPBACK_HOST, type LocalAddresses } from './localAddresses';

/** Keeps the Admin SDK from asking a metadata server outside this machine for credentials. */
export function getMetadataEnvironment({ ports }: LocalAddresses): Record<string, string> {
  return {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.metadata}`,
    TASK_SERVICE_ACCOUNT_ID: 'emulator@example.com',
  };
}

/** Points the Admin SDK of a process outside the Functions emulator at the emulators. */
export function getAdminEnvironment(addresses: LocalAddresses): Record<string, string> {
  const { ports, projectId } = addresses;
  return {
    ...getMetadataEnvironment(addresses),
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    CLOUD_TASKS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.tasks}`,
  };
}
