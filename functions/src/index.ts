import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { systemClock } from '../../domain/clock';
import { createFunctions } from './createFunctions';
import { createInsurerClient } from './insurer/insurerClient';
import { INSURER_URL } from './insurer/insurerSite';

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
  insurerClient: createInsurerClient({ baseUrl: INSURER_URL, logger }),
  clock: systemClock,
  logger,
});
