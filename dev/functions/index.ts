import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { FUNCTIONS_REGION } from '../../domain/callableApi';
import { systemClock } from '../../domain/clock';
import { createFunctions } from '../../functions/src/createFunctions';
import { createInsurerClient } from '../../functions/src/insurer/insurerClient';
import { DEV_URLS } from '../addresses';

const app = initializeApp();

export const {
  createAccount,
  addReferral,
  checkReferral,
  deleteReferral,
  joinRoom,
  createReview,
  updateReview,
  deleteReview,
  reportContent,
  reportCrash,
  deleteAllData,
  checkDueReferrals,
  redactHiddenMessage,
} = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  insurerClient: createInsurerClient({
    baseUrl: DEV_URLS.insurerSite,
    // The local stack writes the fake insurer's certificate beside the bundle.
    caCertificate: readFileSync(path.join(__dirname, 'insurer-ca.pem'), 'utf8'),
    logger,
  }),
  clock: systemClock,
  logger,
});

/** The emulator does not fire schedules, so a request to this function starts a run. */
export const runScheduledChecks = onRequest(
  { region: FUNCTIONS_REGION, timeoutSeconds: 1800 },
  async (_request, response) => {
    await checkDueReferrals.run({
      scheduleTime: systemClock.getNow().toISOString(),
    });
    response.sendStatus(200);
  },
);
