import { createDraft, type Draft } from '../../../domain/draft';
import type { Referral } from '../../../domain/referral';
import {
  findAddRefusal,
  type ReferralInput,
} from '../../../domain/referralInput';
import {
  getFailureReason,
  RequestError,
} from '../../services/api/failureReason';
import * as referralApi from '../../services/api/referralApi';
import { selectReferrals } from '../selectors';
import { storeReferral } from '../slices/deviceCopySlice';
import { addDraft, removeDraft, updateDraft } from '../slices/draftsSlice';
import {
  endDraftSubmission,
  setHasSyncFailed,
  startDraftSubmission,
} from '../slices/sessionSlice';
import type { AppThunk, RootState } from '../store';
import { assertIsOnline } from './preconditions';
import { syncDeviceCopy, syncReadings } from './syncThunks';

function isConnectionFailure(error: unknown): boolean {
  return ['noConnection', 'timeout'].includes(getFailureReason(error));
}

function assertCanAdd(
  state: RootState,
  input: ReferralInput,
  replacedDraft?: Draft,
): void {
  const otherDrafts = state.drafts.items.filter(
    draft => draft.id !== replacedDraft?.id,
  );
  const existingNumbers = [...selectReferrals(state), ...otherDrafts].map(
    item => item.referralNumber,
  );
  const refusal = findAddRefusal(existingNumbers, input.referralNumber);
  if (refusal !== null) {
    throw new RequestError(refusal);
  }
}

function submitDraft(draft: Draft): AppThunk<Referral> {
  return async (dispatch, getState, { firebase }) => {
    assertIsOnline(getState());
    dispatch(startDraftSubmission(draft.id));
    try {
      const referral = await referralApi.addReferral(firebase, draft);
      if (referral.ownerId === getState().account.userId) {
        dispatch(storeReferral(referral));
        dispatch(removeDraft(draft.id));
        dispatch(syncReadings());
      }
      return referral;
    } finally {
      dispatch(endDraftSubmission(draft.id));
    }
  };
}

/**
 * Resolves with the stored referral, or with null when the server was unreachable and a draft was kept.
 * A refusal rejects and leaves the drafts as they were.
 */
export function addReferral(
  input: ReferralInput,
  replacedDraft?: Draft,
): AppThunk<Referral | null> {
  return async (dispatch, getState) => {
    assertCanAdd(getState(), input, replacedDraft);
    // Stored before the request, so that the input survives if the app is killed.
    const draft = createDraft(input);
    if (replacedDraft) {
      dispatch(removeDraft(replacedDraft.id));
    }
    dispatch(addDraft(draft));

    try {
      return await dispatch(submitDraft(draft));
    } catch (error) {
      if (isConnectionFailure(error)) {
        // Schedules one more sync, which submits the draft again.
        dispatch(setHasSyncFailed(true));
        return null;
      }
      dispatch(removeDraft(draft.id));
      if (replacedDraft) {
        dispatch(addDraft(replacedDraft));
      }
      throw error;
    }
  };
}

/** Submits a stored draft, unless it is already in flight, and records the outcome on it. */
function submitStoredDraft(draftId: string): AppThunk {
  return async (dispatch, getState, { toast, i18n }) => {
    const { drafts, session } = getState();
    const draft = drafts.items.find(item => item.id === draftId);
    if (
      draft?.status !== 'pending' ||
      session.submittingDraftIds.includes(draftId)
    ) {
      return;
    }
    try {
      await dispatch(submitDraft(draft));
    } catch (error) {
      const failureReason = getFailureReason(error);
      if (failureReason === 'duplicateReferral') {
        dispatch(removeDraft(draftId));
        toast.showMessage(i18n.t('errors.duplicateReferral'));
        // An add that timed out may have finished after the last read of the list.
        await dispatch(syncDeviceCopy());
      } else if (!isConnectionFailure(error)) {
        const status =
          failureReason === 'referralNotFound' ? 'notFound' : 'pending';
        dispatch(updateDraft({ ...draft, status, failureReason }));
      }
    }
  };
}

export function submitPendingDrafts(): AppThunk {
  return async (dispatch, getState) => {
    for (const draft of getState().drafts.items) {
      await dispatch(submitStoredDraft(draft.id));
    }
  };
}
