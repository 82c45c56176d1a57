export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_BASE_PORT = 18000;

const PORT_OFFSETS = {
  app: 0,
  auth: 1,
  firestore: 2,
  firestoreWebSocket: 3,
  functions: 4,
  tasks: 5,
  eventarc: 6,
  hub: 7,
  logging: 8,
  metadata: 9,
  activitySourceA: 10,
  activitySourceB: 11,
  languageModel: 12,
  billing: 13,
} as const;

export type PortName = keyof typeof PORT_OFFSETS;

/** Every local server of one backend. All of it follows from the host and the app's port. */
export interface LocalAddresses {
  /** The address at which a device reaches this machine. */
  host: string;
  ports: Record<PortName, number>;
  projectId: string;
  /** The URL of a function is `${functionsUrl}/${name}`. */
  functionsUrl: string;
}

export function getLocalAddresses(basePort: number, host = LOOPBACK_HOST): LocalAddresses {
  const ports = Object.fromEntries(
    Object.entries(PORT_OFFSETS).map(([name, offset]) => [name, basePort + offset]),
  ) as Record<PortName, number>;
  const projectId = `demo-tornante-${basePort}`;
  return {
    host,
    ports,
    projectId,
    functionsUrl: `http://${host}:${ports.functions}/${projectId}/us-central1`,
  };
}
