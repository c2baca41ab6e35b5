import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type ConnectivityState = { isOnline: boolean };

/** Online until the first health check says otherwise, so that the banner does not flash. */
const initialState: ConnectivityState = { isOnline: true };

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    healthChecked(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
});

export const { healthChecked } = connectivitySlice.actions;

export function selectIsOnline(state: { connectivity: ConnectivityState }): boolean {
  return state.connectivity.isOnline;
}
