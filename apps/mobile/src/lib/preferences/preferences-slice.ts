import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Preferences = {
  appearance: 'system' | 'light' | 'dark';
  recentSearches: string[];
  /** The route to open once the user has signed in. */
  resumeLink: string | null;
};

export type PreferenceName = keyof Preferences;

export const defaultPreferences: Preferences = {
  appearance: 'system',
  recentSearches: [],
  resumeLink: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: defaultPreferences,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
