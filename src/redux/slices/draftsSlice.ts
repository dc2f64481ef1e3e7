import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { type Draft, draftSchema } from '../../../domain/draft';

export const draftsStateSchema = z.object({ items: z.array(draftSchema) });

const initialState: z.infer<typeof draftsStateSchema> = { items: [] };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    addDraft(state, action: PayloadAction<Draft>) {
      state.items.push(action.payload);
    },
    /** Does nothing when the draft was removed in the meantime. */
    updateDraft(state, { payload }: PayloadAction<Draft>) {
      state.items = state.items.map(draft =>
        draft.id === payload.id ? payload : draft,
      );
    },
    removeDraft(state, action: PayloadAction<string>) {
      state.items = state.items.filter(draft => draft.id !== action.payload);
    },
  },
});

export const { addDraft, updateDraft, removeDraft } = draftsSlice.actions;
