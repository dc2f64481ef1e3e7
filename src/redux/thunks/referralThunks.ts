import { isCheckRateLimited, isFinalStatus } from '../../../domain/checkPolicy';
import type { Referral } from '../../../domain/referral';
import { RequestError } from '../../services/api/failureReason';
import * as referralApi from '../../services/api/referralApi';
import { selectReferrals } from '../selectors';
import {
  removeReferral,
  setLabel,
  storeReferral,
} from '../slices/deviceCopySlice';
import type { AppThunk } from '../store';
import { syncInForeground } from './foregroundThunks';
import { assertIsOnline } from './preconditions';
import { syncDeviceCopy, syncReadings } from './syncThunks';

export function checkReferral(referral: Referral): AppThunk {
  return async (dispatch, getState, { firebase, clock }) => {
    assertIsOnline(getState());
    if (isCheckRateLimited(referral, clock.getNow())) {
      throw new RequestError('checkRateLimited');
    }
    try {
      const checkedReferral = await referralApi.checkReferral(
        firebase,
        referral.id,
      );
      const isStillTracked = referral.id in getState().deviceCopy.entries;
      if (isStillTracked) {
        dispatch(storeReferral(checkedReferral));
        dispatch(syncReadings());
      }
    } catch (error) {
      // After a refusal the server holds a `lastError`, or a newer check than the device.
      dispatch(syncDeviceCopy());
      throw error;
    }
  };
}

/** Checks every referral that is due. Rejects with the first failure, once all checks have ended. */
export function checkAllReferrals(): AppThunk {
  return async (dispatch, getState, { clock }) => {
    assertIsOnline(getState());
    const activeReferrals = selectReferrals(getState()).filter(
      referral => !isFinalStatus(referral.status),
    );
    const hasPendingDraft = getState().drafts.items.some(
      draft => draft.status === 'pending',
    );
    const isSyncNeeded =
      activeReferrals.length === 0 ||
      hasPendingDraft ||
      getState().session.hasSyncFailed;
    const dueReferrals = activeReferrals.filter(
      referral => !isCheckRateLimited(referral, clock.getNow()),
    );

    const requests = dueReferrals.map(referral =>
      dispatch(checkReferral(referral)),
    );
    if (isSyncNeeded) {
      requests.push(dispatch(syncInForeground()));
    }
    if (requests.length === 0) {
      throw new RequestError('checkRateLimited');
    }
    const results = await Promise.allSettled(requests);
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
  };
}

export function renameReferral(referralId: string, label: string): AppThunk {
  return async (dispatch, getState, { firebase }) => {
    assertIsOnline(getState());
    await referralApi.updateLabel(firebase, referralId, label);
    dispatch(setLabel({ referralId, label }));
  };
}

export function deleteReferral(referralId: string): AppThunk {
  return async (dispatch, getState, { firebase, notifications }) => {
    assertIsOnline(getState());
    await referralApi.deleteReferral(firebase, referralId);
    dispatch(removeReferral(referralId));
    await notifications.cancelNotification(referralId);
  };
}
