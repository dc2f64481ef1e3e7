import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clearDeviceData } from '../actions';
import { setUserId } from './accountSlice';

type AccountStatus = 'active' | 'signInFailed' | 'deletionStarted' | 'notFound';

interface SessionState {
  isOnline: boolean;
  hasSyncFailed: boolean;
  accountStatus: AccountStatus;
  submittingDraftIds: string[];
}

const initialState: SessionState = {
  isOnline: true,
  hasSyncFailed: false,
  accountStatus: 'active',
  submittingDraftIds: [],
};

/** The only slice that is not persisted. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setIsOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
      state.hasSyncFailed = false;
    },
    setHasSyncFailed(state, action: PayloadAction<boolean>) {
      state.hasSyncFailed = action.payload;
    },
    setAccountStatus(state, action: PayloadAction<AccountStatus>) {
      state.accountStatus = action.payload;
    },
    startDraftSubmission(state, action: PayloadAction<string>) {
      state.submittingDraftIds.push(action.payload);
    },
    endDraftSubmission(state, action: PayloadAction<string>) {
      state.submittingDraftIds = state.submittingDraftIds.filter(
        draftId => draftId !== action.payload,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(setUserId, state => {
        state.accountStatus = 'active';
      })
      .addCase(clearDeviceData, ({ isOnline }) => ({
        ...initialState,
        isOnline,
      })),
});

export const {
  setIsOnline,
  setHasSyncFailed,
  setAccountStatus,
  startDraftSubmission,
  endDraftSubmission,
} = sessionSlice.actions;
