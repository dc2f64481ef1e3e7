import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

const blockedUserSchema = z.object({
  userId: z.string(),
  nickname: z.string(),
});
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const blockedUsersStateSchema = z.object({
  items: z.array(blockedUserSchema),
});

const initialState: z.infer<typeof blockedUsersStateSchema> = { items: [] };

export const blockedUsersSlice = createSlice({
  name: 'blockedUsers',
  initialState,
  reducers: {
    blockUser(state, { payload }: PayloadAction<BlockedUser>) {
      if (!state.items.some(user => user.userId === payload.userId)) {
        state.items.push({
          userId: payload.userId,
          nickname: payload.nickname,
        });
      }
    },
    unblockUser(state, action: PayloadAction<string>) {
      state.items = state.items.filter(user => user.userId !== action.payload);
    },
  },
});

export const { blockUser, unblockUser } = blockedUsersSlice.actions;
