import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { User } from '../../services/api/accountApi';

export const accountStateSchema = z.object({
  userId: z.string().nullable(),
  // Copies of the user document's fields.
  autoCheck: z.boolean(),
  lastSeenAt: z.string().nullable(),
});

const initialState: z.infer<typeof accountStateSchema> = {
  userId: null,
  autoCheck: true,
  lastSeenAt: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setUserId(state, action: PayloadAction<string>) {
      state.userId = action.payload;
    },
    setUser(state, { payload }: PayloadAction<User>) {
      state.autoCheck = payload.autoCheck;
      state.lastSeenAt = payload.lastSeenAt;
    },
    setAutoCheck(state, action: PayloadAction<boolean>) {
      state.autoCheck = action.payload;
    },
  },
});

export const { setUserId, setUser, setAutoCheck } = accountSlice.actions;
