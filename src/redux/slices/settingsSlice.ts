import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { type Language, LANGUAGES } from '../../translations/languages';

export const settingsStateSchema = z.object({
  /** The default for new rooms and reviews; empty until the user chooses one. */
  nickname: z.string(),
  /** Null follows the device's language. */
  language: z.enum(LANGUAGES).nullable(),
  isNotificationEnabled: z.boolean(),
});

const initialState: z.infer<typeof settingsStateSchema> = {
  nickname: '',
  language: null,
  isNotificationEnabled: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    setNickname(state, action: PayloadAction<string>) {
      state.nickname = action.payload;
    },
    setNicknameIfEmpty(state, action: PayloadAction<string>) {
      state.nickname ||= action.payload;
    },
    setLanguage(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    setIsNotificationEnabled(state, action: PayloadAction<boolean>) {
      state.isNotificationEnabled = action.payload;
    },
  },
});

export const {
  setNickname,
  setNicknameIfEmpty,
  setLanguage,
  setIsNotificationEnabled,
} = settingsSlice.actions;
