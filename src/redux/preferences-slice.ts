import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../i18n/languages';
import type { ThemePreference } from '../themes/colors';

export interface Preferences {
  theme: ThemePreference;
  /** Null follows the phone's language. */
  language: Language | null;
  areNotificationsEnabled: boolean;
  hasSeenPrimer: boolean;
}

const initialState: Preferences = {
  theme: 'dark',
  language: null,
  areNotificationsEnabled: true,
  hasSeenPrimer: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
