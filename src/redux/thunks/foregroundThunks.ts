import { DAY_MS } from '../../../domain/calendarDate';
import * as accountApi from '../../services/api/accountApi';
import type { AppThunk } from '../store';
import { submitPendingDrafts } from './draftThunks';
import { syncDeviceCopy } from './syncThunks';

/** Postpones the retention deadline, with at most one write a day. */
function updateLastSeenAtIfDue(): AppThunk {
  return async (_dispatch, getState, { firebase, clock }) => {
    const { userId, lastSeenAt } = getState().account;
    if (
      userId === null ||
      lastSeenAt === null ||
      clock.getNow().getTime() - Date.parse(lastSeenAt) < DAY_MS
    ) {
      return;
    }
    try {
      await accountApi.updateLastSeenAt(firebase, userId);
    } catch {
      // lastSeenAt stays old, so the next sync repeats the write.
    }
  };
}

/** The sync for when the user has the app open: it also submits drafts and records the visit. */
export function syncInForeground(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(syncDeviceCopy());
    const { isOnline, hasSyncFailed, accountStatus } = getState().session;
    if (isOnline && !hasSyncFailed && accountStatus === 'active') {
      await Promise.all([
        dispatch(submitPendingDrafts()),
        dispatch(updateLastSeenAtIfDue()),
      ]);
    }
  };
}
