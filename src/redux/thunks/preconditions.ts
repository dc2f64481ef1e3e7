import { RequestError } from '../../services/api/failureReason';
import type { RootState } from '../store';

export function assertIsOnline(state: RootState): void {
  if (!state.session.isOnline) {
    throw new RequestError('noConnection');
  }
}
