import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { readingSchema } from '../../../domain/reading';
import { type Referral, referralSchema } from '../../../domain/referral';
import {
  findReferralChange,
  referralChangeSchema,
} from '../../../domain/referralChange';
import type { StoredReading } from '../../services/api/readingApi';

const referralEntrySchema = z.object({
  referral: referralSchema,
  /** Oldest first. */
  readings: z.array(readingSchema),
  lastTakenAt: z.string().nullable(),
  /** The `getReadingsRevision` for which `readings` is complete. */
  readingsRevision: z.string().nullable(),
  /** The last change of status or stay, until the user dismisses it. */
  change: referralChangeSchema.nullable(),
});
export type ReferralEntry = z.infer<typeof referralEntrySchema>;

export const deviceCopyStateSchema = z.object({
  /** False until the first successful read of the referral list. */
  isLoaded: z.boolean(),
  entries: z.record(z.string(), referralEntrySchema),
});

interface FetchedReadings {
  referral: Referral;
  readings: StoredReading[];
}

/** Changes whenever the server may have stored a new reading. */
export function getReadingsRevision(referral: Referral): string {
  return `${referral.lastCheckedAt}/${referral.status}`;
}

function mergeEntry(
  entry: ReferralEntry | undefined,
  referral: Referral,
): ReferralEntry {
  if (entry === undefined) {
    return {
      referral,
      readings: [],
      lastTakenAt: null,
      readingsRevision: null,
      change: null,
    };
  }
  const change = findReferralChange(entry.referral, referral);
  if (change === null || change.kind === 'positionChanged') {
    return { ...entry, referral };
  }
  if (change.kind === 'stayChanged' && entry.change?.kind === 'stayChanged') {
    // Compares with the stay before the undismissed change, so that the notice covers both.
    const earliestReferral = { ...entry.referral, ...entry.change.previous };
    const combinedChange = findReferralChange(earliestReferral, referral);
    return { ...entry, referral, change: combinedChange ?? change };
  }
  return { ...entry, referral, change };
}

const initialState: z.infer<typeof deviceCopyStateSchema> = {
  isLoaded: false,
  entries: {},
};

export const deviceCopySlice = createSlice({
  name: 'deviceCopy',
  initialState,
  reducers: {
    /** Takes the complete list from a successful server read. */
    replaceReferrals(state, action: PayloadAction<Referral[]>) {
      state.isLoaded = true;
      state.entries = Object.fromEntries(
        action.payload.map(referral => [
          referral.id,
          mergeEntry(state.entries[referral.id], referral),
        ]),
      );
    },
    storeReferral(state, { payload }: PayloadAction<Referral>) {
      state.entries[payload.id] = mergeEntry(
        state.entries[payload.id],
        payload,
      );
    },
    setLabel(
      state,
      { payload }: PayloadAction<{ referralId: string; label: string }>,
    ) {
      const entry = state.entries[payload.referralId];
      if (entry) {
        entry.referral.label = payload.label;
      }
    },
    removeReferral(state, action: PayloadAction<string>) {
      delete state.entries[action.payload];
    },
    appendReadings(state, { payload }: PayloadAction<FetchedReadings>) {
      const entry = state.entries[payload.referral.id];
      if (!entry) {
        return;
      }
      for (const { takenAt, ...reading } of payload.readings) {
        entry.readings.push(reading);
        entry.lastTakenAt = takenAt;
      }
      entry.readingsRevision = getReadingsRevision(payload.referral);
    },
    dismissChange(state, action: PayloadAction<string>) {
      const entry = state.entries[action.payload];
      if (entry) {
        entry.change = null;
      }
    },
  },
});

export const {
  replaceReferrals,
  storeReferral,
  setLabel,
  removeReferral,
  appendReadings,
  dismissChange,
} = deviceCopySlice.actions;
