import type { Reducer } from '@reduxjs/toolkit';
import { type PersistState, persistReducer } from 'redux-persist';
import type * as z from 'zod';
import type { AppServices } from '../services/AppServices';
import { clearDeviceData } from './actions';

/** Raise this, and convert the older state in `migrate`, whenever a persisted schema changes. */
const STORAGE_VERSION = 1;

/** Stores a slice under its own key, so that an unreadable slice resets no other. */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  schema: z.ZodType<State>,
  { storage, crashReporter }: AppServices,
): Reducer<State & { _persist: PersistState }> {
  return persistReducer<State>(
    {
      key: slice.name,
      version: STORAGE_VERSION,
      storage,
      // With a timeout, a slow read would be overwritten by the initial state.
      timeout: 0,
      async migrate(storedState) {
        const result = schema.safeParse(storedState);
        return storedState && result.success
          ? { ...result.data, _persist: storedState._persist }
          : undefined;
      },
      writeFailHandler: error => crashReporter.reportError(error),
    },
    (state, action) =>
      slice.reducer(clearDeviceData.match(action) ? undefined : state, action),
  );
}
