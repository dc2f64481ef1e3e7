import { reconnectFirestore } from '../../services/api/firestoreAccess';
import { setIsOnline } from '../slices/sessionSlice';
import type { AppThunk } from '../store';

export function updateConnectivity(isOnline: boolean): AppThunk {
  return async (dispatch, getState, { firebase }) => {
    if (isOnline === getState().session.isOnline) {
      return;
    }
    dispatch(setIsOnline(isOnline));
    if (isOnline) {
      await reconnectFirestore(firebase);
    }
  };
}
