import * as accountApi from '../../services/api/accountApi';
import { getFailureReason } from '../../services/api/failureReason';
import * as readingApi from '../../services/api/readingApi';
import * as referralApi from '../../services/api/referralApi';
import { clearDeviceData } from '../actions';
import { selectEntries, selectReferrals } from '../selectors';
import { setUser } from '../slices/accountSlice';
import {
  appendReadings,
  getReadingsRevision,
  replaceReferrals,
} from '../slices/deviceCopySlice';
import { setAccountStatus, setHasSyncFailed } from '../slices/sessionSlice';
import type { AppThunk } from '../store';
import { notifyAboutChanges } from './notificationThunks';

/** Resolves with true when the account is active. */
function syncAccount(userId: string): AppThunk<boolean> {
  return async (dispatch, getState, { firebase }) => {
    const signedInUserId = await accountApi.getSignedInUserId(firebase);
    if (signedInUserId === null) {
      dispatch(setAccountStatus('signInFailed'));
      return false;
    }
    if (signedInUserId !== userId) {
      // The device's data belongs to one account and must not appear under another.
      dispatch(clearDeviceData());
      return false;
    }
    const user = await accountApi.fetchUser(firebase, userId);
    if (getState().account.userId !== userId) {
      return false;
    }
    if (user === null || user.deletionStartedAt !== null) {
      dispatch(
        setAccountStatus(user === null ? 'notFound' : 'deletionStarted'),
      );
      return false;
    }
    dispatch(setUser(user));
    return true;
  };
}

function syncReferrals(userId: string): AppThunk {
  return async (dispatch, getState, { firebase }) => {
    const previousReferrals = selectReferrals(getState());
    const referrals = await referralApi.fetchReferrals(firebase, userId);
    if (getState().account.userId !== userId) {
      return;
    }
    if (selectReferrals(getState()) !== previousReferrals) {
      // An add, a check or a deletion finished during the read, which may predate it.
      return dispatch(syncReferrals(userId));
    }
    dispatch(replaceReferrals(referrals));
    await dispatch(notifyAboutChanges(previousReferrals));
  };
}

function fetchMissingReadings(): AppThunk {
  return async (dispatch, getState, { firebase }) => {
    const staleEntries = selectEntries(getState()).filter(
      entry => entry.readingsRevision !== getReadingsRevision(entry.referral),
    );
    const results = await Promise.all(
      staleEntries.map(async ({ referral, lastTakenAt }) => ({
        referral,
        readings: await readingApi.fetchReadings(
          firebase,
          referral,
          lastTakenAt,
        ),
      })),
    );
    results.forEach(result => dispatch(appendReadings(result)));
  };
}

function recordSyncFailure(error: unknown): AppThunk {
  return async (dispatch, _getState, { crashReporter }) => {
    dispatch(setHasSyncFailed(true));
    if (getFailureReason(error) === 'unknown') {
      await crashReporter.reportError(error);
    }
  };
}

/** Fetches the readings that an add or a check has just stored. Never rejects. */
export function syncReadings(): AppThunk {
  return (dispatch, _getState, { syncQueue }) =>
    syncQueue
      .enqueueTask(() => dispatch(fetchMissingReadings()))
      .catch(error => dispatch(recordSyncFailure(error)));
}

/** Brings the device copy up to date. Never rejects: a failure removes nothing and sets `hasSyncFailed`. */
export function syncDeviceCopy(): AppThunk {
  return (dispatch, getState, { syncQueue }) =>
    syncQueue
      .enqueueTask(async () => {
        const { account, session } = getState();
        if (account.userId === null || !session.isOnline) {
          return;
        }
        if (await dispatch(syncAccount(account.userId))) {
          await dispatch(syncReferrals(account.userId));
          await dispatch(fetchMissingReadings());
        }
        dispatch(setHasSyncFailed(false));
      })
      .catch(error => dispatch(recordSyncFailure(error)));
}
