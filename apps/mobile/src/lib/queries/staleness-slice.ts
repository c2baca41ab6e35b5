import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * A counter per topic; a mounted query refetches when its topic's counter changes. RTK Query's
 * tags are not used, because invalidating one evicts the unmounted entries needed offline.
 */
const initialState = {
  answers: 0,
  config: 0,
  discovery: 0,
  followingFeed: 0,
  notifications: 0,
  people: 0,
  points: 0,
  posts: 0,
  profiles: 0,
};

export type QueryTopic = keyof typeof initialState;

export const stalenessSlice = createSlice({
  name: 'staleness',
  initialState,
  reducers: {
    queriesInvalidated(state, action: PayloadAction<QueryTopic[]>) {
      for (const topic of action.payload) state[topic] += 1;
    },
  },
});

export const { queriesInvalidated } = stalenessSlice.actions;
