import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';
import type { AppServices } from '../services/AppServices';
import { createSerialQueue, type SerialQueue } from '../utils/serialQueue';
import { persistSlice } from './persistSlice';
import { accountSlice, accountStateSchema } from './slices/accountSlice';
import {
  blockedUsersSlice,
  blockedUsersStateSchema,
} from './slices/blockedUsersSlice';
import {
  deviceCopySlice,
  deviceCopyStateSchema,
} from './slices/deviceCopySlice';
import { draftsSlice, draftsStateSchema } from './slices/draftsSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice, settingsStateSchema } from './slices/settingsSlice';
import { stayPlansSlice, stayPlansStateSchema } from './slices/stayPlansSlice';

export interface RootState {
  account: ReturnType<typeof accountSlice.reducer>;
  blockedUsers: ReturnType<typeof blockedUsersSlice.reducer>;
  deviceCopy: ReturnType<typeof deviceCopySlice.reducer>;
  drafts: ReturnType<typeof draftsSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
  settings: ReturnType<typeof settingsSlice.reducer>;
  stayPlans: ReturnType<typeof stayPlansSlice.reducer>;
}

interface ThunkDependencies extends AppServices {
  i18n: I18n;
  /** Orders the reads and writes that would otherwise overwrite each other's result. */
  syncQueue: SerialQueue;
}

export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: AppServices, i18n: I18n): AppStore {
  const extraArgument: ThunkDependencies = {
    ...services,
    i18n,
    syncQueue: createSerialQueue(),
  };
  const reducer = combineReducers({
    account: persistSlice(accountSlice, accountStateSchema, services),
    blockedUsers: persistSlice(
      blockedUsersSlice,
      blockedUsersStateSchema,
      services,
    ),
    deviceCopy: persistSlice(deviceCopySlice, deviceCopyStateSchema, services),
    drafts: persistSlice(draftsSlice, draftsStateSchema, services),
    session: sessionSlice.reducer,
    settings: persistSlice(settingsSlice, settingsStateSchema, services),
    stayPlans: persistSlice(stayPlansSlice, stayPlansStateSchema, services),
  });
  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      // Both debug checks would traverse thousands of readings on every action.
      getDefaultMiddleware({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
}
