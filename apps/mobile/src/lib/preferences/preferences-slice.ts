import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Preferences = {
  appearance: 'system' | 'light' | 'dark';
  recentSearches: string[];
  /** By trip id, the last guide that was created from the trip on this device. */
  tripGuides: Record<string, { guideId: string; placeCount: number }>;
  /** The route to open once the user has signed in. */
  resumeLink: string | null;
};

export type PreferenceName = keyof Preferences;

export const defaultPreferences: Preferences = {
  appearance: 'system',
  recentSearches: [],
  tripGuides: {},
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
