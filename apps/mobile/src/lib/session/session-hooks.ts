import type { Account } from '@wayword/contract/user';
import { useState } from 'react';

import { useAppSelector } from '../store/use-app-selector';
import { selectAccount } from './session-slice';

export type SessionStatus = 'signedOut' | 'needsProfile' | 'signedIn';

export function useSessionStatus(): SessionStatus {
  return useAppSelector(({ session: { account } }) => {
    if (!account) return 'signedOut';
    return account.profileComplete ? 'signedIn' : 'needsProfile';
  });
}

export function useAccount(): Account | null {
  return useAppSelector(selectAccount);
}

/** For screens behind the sign-in guard. Keeps its last value while such a screen unmounts. */
export function useMe(): Account {
  const account = useAccount();
  const [lastAccount, setLastAccount] = useState(account);
  if (account && account !== lastAccount) setLastAccount(account);

  const me = account ?? lastAccount;
  if (!me) throw new Error('useMe() was called while signed out. Use useAccount() instead.');
  return me;
}
