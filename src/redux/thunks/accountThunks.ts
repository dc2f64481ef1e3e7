import * as accountApi from '../../services/api/accountApi';
import { removeStoredSignIn } from '../../services/api/authPersistence';
import { getFailureReason } from '../../services/api/failureReason';
import { clearDeviceData } from '../actions';
import { selectReferrals } from '../selectors';
import { setAutoCheck, setUserId } from '../slices/accountSlice';
import type { AppThunk } from '../store';
import { assertIsOnline } from './preconditions';
import { syncDeviceCopy } from './syncThunks';

export function deleteAllData(): AppThunk {
  return async (dispatch, getState, services) => {
    const { firebase, storage, notifications, imageCapture } = services;
    assertIsOnline(getState());
    const referrals = selectReferrals(getState());
    try {
      await accountApi.deleteAllData(firebase);
    } catch (error) {
      // The sync finds out whether the deletion started, and then the app offers to finish it.
      dispatch(syncDeviceCopy());
      throw error;
    }
    dispatch(clearDeviceData());
    await Promise.all([
      removeStoredSignIn(storage),
      imageCapture.deleteCapture(),
      ...referrals.map(referral =>
        notifications.cancelNotification(referral.id),
      ),
    ]);
  };
}

export function createAccount(): AppThunk {
  return async (dispatch, getState, { firebase }) => {
    assertIsOnline(getState());
    try {
      dispatch(setUserId(await accountApi.createAccount(firebase)));
    } catch (error) {
      // Without this, every retry would reuse the stored sign-in of the deleted account.
      if (getFailureReason(error) === 'accountNotFound') {
        await accountApi.deleteAllData(firebase);
      }
      throw error;
    }
  };
}

export function saveAutoCheck(userId: string, autoCheck: boolean): AppThunk {
  return async (dispatch, getState, { firebase, syncQueue }) => {
    assertIsOnline(getState());
    await syncQueue.enqueueTask(async () => {
      await accountApi.updateAutoCheck(firebase, userId, autoCheck);
      dispatch(setAutoCheck(autoCheck));
    });
  };
}
