import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import {
  ROOM_SIZES,
  ROOM_STANDARDS,
  type RoomType,
} from '../../../domain/stayCost';
import { removeReferral, replaceReferrals } from './deviceCopySlice';

const stayPlanSchema = z.object({
  roomType: z.object({
    size: z.enum(ROOM_SIZES),
    standard: z.enum(ROOM_STANDARDS),
  }),
  packedItemIds: z.array(z.string()),
  customItems: z.array(z.object({ id: z.string(), name: z.string() })),
});
type StayPlan = z.infer<typeof stayPlanSchema>;

export const stayPlansStateSchema = z.object({
  byReferralId: z.record(z.string(), stayPlanSchema),
});
type StayPlansState = z.infer<typeof stayPlansStateSchema>;

type PlanAction<Fields> = PayloadAction<Fields & { referralId: string }>;

const DEFAULT_PLAN: StayPlan = {
  roomType: { size: 'double', standard: 'ownBathroom' },
  packedItemIds: [],
  customItems: [],
};

const initialState: StayPlansState = { byReferralId: {} };

function getPlan(state: StayPlansState, referralId: string): StayPlan {
  return state.byReferralId[referralId] ?? DEFAULT_PLAN;
}

function updatePlan(
  state: StayPlansState,
  referralId: string,
  fields: Partial<StayPlan>,
): void {
  state.byReferralId[referralId] = { ...getPlan(state, referralId), ...fields };
}

export const stayPlansSlice = createSlice({
  name: 'stayPlans',
  initialState,
  selectors: { selectStayPlan: getPlan },
  reducers: {
    setRoomType(state, action: PlanAction<{ roomType: RoomType }>) {
      const { referralId, roomType } = action.payload;
      updatePlan(state, referralId, { roomType });
    },
    togglePackedItem(state, action: PlanAction<{ itemId: string }>) {
      const { referralId, itemId } = action.payload;
      const { packedItemIds } = getPlan(state, referralId);
      updatePlan(state, referralId, {
        packedItemIds: packedItemIds.includes(itemId)
          ? packedItemIds.filter(id => id !== itemId)
          : [...packedItemIds, itemId],
      });
    },
    addCustomItem(state, action: PlanAction<{ itemId: string; name: string }>) {
      const { referralId, itemId, name } = action.payload;
      const { customItems } = getPlan(state, referralId);
      // A second tap can arrive before the render that removes the suggestion.
      if (!customItems.some(item => item.name === name)) {
        updatePlan(state, referralId, {
          customItems: [...customItems, { id: itemId, name }],
        });
      }
    },
    removeCustomItem(state, action: PlanAction<{ itemId: string }>) {
      const { referralId, itemId } = action.payload;
      const { customItems, packedItemIds } = getPlan(state, referralId);
      updatePlan(state, referralId, {
        customItems: customItems.filter(item => item.id !== itemId),
        packedItemIds: packedItemIds.filter(id => id !== itemId),
      });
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

export const {
  setRoomType,
  togglePackedItem,
  addCustomItem,
  removeCustomItem,
} = stayPlansSlice.actions;
export const { selectStayPlan } = stayPlansSlice.selectors;
