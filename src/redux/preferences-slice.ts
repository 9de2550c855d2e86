import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Preferences {
  theme: 'dark' | 'light' | 'system';
  /** Null follows the phone's language. */
  language: 'en' | 'hi' | 'bn' | 'es' | null;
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
