import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { startFakeInsurer } from '../../../dev/insurer/fakeInsurer';
import { createFunctions } from '../../../functions/src/createFunctions';
import { createInsurerClient } from '../../../functions/src/insurer/insurerClient';
import { START_TIME } from './records';

/** The dependencies of the current test. `setUpBackend` replaces them before each test. */
export const backend = {};

/** Gives each test an empty emulator project, a stopped clock and a recording logger. */
export function setUpBackend() {
  beforeAll(async () => {
    backend.insurer = await startFakeInsurer({ sitePort: 0, controlPort: 0 });
  });

  beforeEach(() => {
    const projectId = `demo-${randomUUID().slice(0, 18)}`;
    const app = initializeApp({ projectId }, projectId);
    const logger = { info: jest.fn(), warn: jest.fn(), error: jest.fn() };
    const httpsClient = createInsurerClient({
      baseUrl: backend.insurer.siteUrl,
      caCertificate: backend.insurer.certificatePem,
      logger,
    });
    Object.assign(backend, {
      app,
      firestore: getFirestore(app),
      auth: getAuth(app),
      insurerClient: {
        lookUpReferral: jest.fn(query => httpsClient.lookUpReferral(query)),
      },
      clock: { getNow: jest.fn(() => new Date(START_TIME)) },
      logger,
    });
  });

  afterEach(async () => {
    await backend.firestore.terminate();
    await deleteApp(backend.app);
  });

  afterAll(() => backend.insurer.stop());
}

export function setTime(time) {
  backend.clock.getNow.mockReturnValue(new Date(time));
}

export function advanceTime(durationMs) {
  setTime(backend.clock.getNow().getTime() + durationMs);
}

/** Runs a callable in this process. A null `userId` sends no auth. */
export function callFunction(name, userId, data = null) {
  const auth = userId === null ? undefined : { uid: userId };
  return createFunctions(backend)[name].run({ auth, data });
}

/** Resolves with the summary that the run logs. */
export async function runScheduledChecks(options) {
  await createFunctions(backend, options).checkDueReferrals.run({});
  return backend.logger.info.mock.lastCall[1];
}

export function getLookupCount() {
  return backend.insurerClient.lookUpReferral.mock.calls.length;
}

/** Runs `action` to completion while the next lookup is in flight. */
export function runDuringNextLookup(action) {
  const { lookUpReferral } = backend.insurerClient;
  const lookUpOverHttps = lookUpReferral.getMockImplementation();
  lookUpReferral.mockImplementationOnce(async query => {
    await action();
    return lookUpOverHttps(query);
  });
}

/** Runs `action` before the write batch with the given index commits. Transactions are not counted. */
export function runBeforeBatchCommit(batchIndex, action) {
  const createBatch = backend.firestore.batch.bind(backend.firestore);
  let commitCount = 0;
  jest.spyOn(backend.firestore, 'batch').mockImplementation(() => {
    const batch = createBatch();
    const commitBatch = batch.commit.bind(batch);
    batch.commit = async () => {
      if (commitCount++ === batchIndex) {
        await action();
      }
      return commitBatch();
    };
    return batch;
  });
}

export function failBatchCommit(batchIndex) {
  runBeforeBatchCommit(batchIndex, () =>
    Promise.reject(new Error('Injected commit failure')),
  );
}
