import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  doc,
  type DocumentData,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { DEV_HOST, DEV_PORTS } from '../../../dev/addresses';

const RULES_PATH = join(__dirname, '../../../firestore.rules');

let environment: RulesTestEnvironment;

/** Registers the hooks that load firestore.rules into `projectId` for the current test file. */
export function setUpRulesEnvironment(projectId: string) {
  beforeAll(async () => {
    // The SDK logs every denied write as a warning.
    setLogLevel('error');
    const rules = await readFile(RULES_PATH, 'utf8');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host: DEV_HOST, port: DEV_PORTS.firestore, rules },
    });
  });

  afterAll(() => environment.cleanup());
}

export function getFirestoreForUser(userId: string) {
  return environment.authenticatedContext(userId).firestore();
}

export function getSignedOutFirestore() {
  return environment.unauthenticatedContext().firestore();
}

/** Writes as the server does, without evaluating the rules. */
export function seedDocument(path: string, data: DocumentData) {
  return environment.withSecurityRulesDisabled(context =>
    setDoc(doc(context.firestore(), path), data),
  );
}
