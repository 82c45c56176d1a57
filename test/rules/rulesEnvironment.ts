import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel, type DocumentData, type Firestore } from 'firebase/firestore';

import { getTestBasePort } from '../../dev/backend/basePort';
import { getLocalAddresses } from '../../dev/backend/localAddresses';

export interface RulesFixture {
  /** A client signed in as `uid`, or signed out for null. */
  getClient(uid: string | null): Firestore;
  clearDatabase(): Promise<void>;
  seedDocument(path: string, data: DocumentData): Promise<void>;
}

/** Gives the test file an empty database of its own, in which no function runs. */
export function setUpRules(name: string): RulesFixture {
  let environment: RulesTestEnvironment;
  const clientsByUid = new Map<string | null, Firestore>();

  beforeAll(async () => {
    // The SDK logs every denied request, which is what most of these tests expect.
    setLogLevel('silent');
    const { host, ports } = getLocalAddresses(getTestBasePort());
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${name}`,
      firestore: { host, port: ports.firestore, rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  afterAll(() => environment.cleanup());

  return {
    getClient(uid) {
      if (!clientsByUid.has(uid)) {
        const context = uid
          ? environment.authenticatedContext(uid)
          : environment.unauthenticatedContext();
        clientsByUid.set(uid, context.firestore() as unknown as Firestore);
      }
      return clientsByUid.get(uid)!;
    },
    clearDatabase: () => environment.clearFirestore(),
    seedDocument: (path, data) =>
      environment.withSecurityRulesDisabled((context) =>
        setDoc(doc(context.firestore(), path), data),
      ),
  };
}
