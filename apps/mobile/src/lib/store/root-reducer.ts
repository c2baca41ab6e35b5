import { combineReducers } from '@reduxjs/toolkit';

import { connectivitySlice } from '../connectivity/connectivity-slice';
import { offlineCopiesSlice } from '../offline-copies/offline-copies-slice';
import { reduceOutbox } from '../outbox/outbox-slice';
import { preferencesSlice } from '../preferences/preferences-slice';
import { queryApi } from '../queries/query-api';
import { stalenessSlice } from '../queries/staleness-slice';
import { sessionSlice } from '../session/session-slice';
import { reduceReplica } from './replica-slice';

export const rootReducer = combineReducers({
  connectivity: connectivitySlice.reducer,
  offlineCopies: offlineCopiesSlice.reducer,
  outbox: reduceOutbox,
  preferences: preferencesSlice.reducer,
  [queryApi.reducerPath]: queryApi.reducer,
  replica: reduceReplica,
  session: sessionSlice.reducer,
  staleness: stalenessSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
