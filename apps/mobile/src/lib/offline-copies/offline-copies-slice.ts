import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountSwitched } from '../session/session-slice';

const initialState = { readyTripIds: [] as string[] };

export const offlineCopiesSlice = createSlice({
  name: 'offlineCopies',
  initialState,
  reducers: {
    tripReadinessChanged(state, action: PayloadAction<{ tripId: string; isReady: boolean }>) {
      const { tripId, isReady } = action.payload;
      if (isReady === state.readyTripIds.includes(tripId)) return;
      if (isReady) state.readyTripIds.push(tripId);
      else state.readyTripIds = state.readyTripIds.filter((id) => id !== tripId);
    },
  },
  extraReducers: (builder) => builder.addCase(accountSwitched, () => initialState),
});

export const { tripReadinessChanged } = offlineCopiesSlice.actions;
