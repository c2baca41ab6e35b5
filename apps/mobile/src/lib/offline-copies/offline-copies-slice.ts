import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { accountSwitched } from '../session/session-slice';

/** The `listCopyKeys` of every trip that is stored whole. */
type OfflineCopiesState = Record<string, true>;

const initialState: OfflineCopiesState = {};

export const offlineCopiesSlice = createSlice({
  name: 'offlineCopies',
  initialState,
  reducers: {
    copiesStored(state, action: PayloadAction<string[]>) {
      const copies = Object.fromEntries(action.payload.map((key) => [key, true as const]));
      return shallowEqual(original(state), copies) ? state : copies;
    },
  },
  extraReducers: (builder) => builder.addCase(accountSwitched, () => initialState),
});

export const { copiesStored } = offlineCopiesSlice.actions;
