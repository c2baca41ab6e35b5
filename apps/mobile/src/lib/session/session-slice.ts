import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account, UserSummary } from '@wayword/contract/user';

import { createSignedOutError } from '../api/api-error';

type SessionState = { account: Account | null };
type StateWithSession = { session: SessionState };

const initialState: SessionState = { account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Another account, or none, is now signed in. Every slice drops the previous one's data. */
    accountSwitched: (_state, action: PayloadAction<Account | null>) => ({
      account: action.payload,
    }),
    accountUpdated: (_state, action: PayloadAction<Account>) => ({ account: action.payload }),
  },
});

export const { accountSwitched, accountUpdated } = sessionSlice.actions;

export function selectAccount(state: StateWithSession): Account | null {
  return state.session.account;
}

export function selectAccountId(state: StateWithSession): string | undefined {
  return state.session.account?.id;
}

export function requireAccount(state: StateWithSession): Account {
  if (!state.session.account) throw createSignedOutError();
  return state.session.account;
}

export function toUserSummary({ id, handle, displayName, avatarUrl }: Account): UserSummary {
  return { id, handle: handle ?? '', displayName: displayName ?? '', avatarUrl };
}
