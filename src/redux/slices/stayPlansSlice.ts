import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { ROOM_SIZES, ROOM_STANDARDS } from '../../../domain/stayCost';
import { removeReferral, replaceReferrals } from './deviceCopySlice';

const stayPlanSchema = z.object({
  roomType: z.object({
    size: z.enum(ROOM_SIZES),
    standard: z.enum(ROOM_STANDARDS),
  }),
  packedItemIds: z.array(z.string()),
  customItems: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type StayPlan = z.infer<typeof stayPlanSchema>;

export const stayPlansStateSchema = z.object({
  byReferralId: z.record(z.string(), stayPlanSchema),
});

const initialState: z.infer<typeof stayPlansStateSchema> = { byReferralId: {} };

export const stayPlansSlice = createSlice({
  name: 'stayPlans',
  initialState,
  reducers: {
    setStayPlan(
      state,
      { payload }: PayloadAction<{ referralId: string; plan: StayPlan }>,
    ) {
      state.byReferralId[payload.referralId] = payload.plan;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(removeReferral, (state, action) => {
        delete state.byReferralId[action.payload];
      })
      .addCase(replaceReferrals, (state, action) => {
        for (const referralId of Object.keys(state.byReferralId)) {
          if (!action.payload.some(referral => referral.id === referralId)) {
            delete state.byReferralId[referralId];
          }
        }
      }),
});

export const { setStayPlan } = stayPlansSlice.actions;
