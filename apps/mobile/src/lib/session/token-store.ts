import type { Tokens } from '@wayword/contract/auth';

import type { Adapters } from '../adapters';
import { createSignedOutError, toApiError } from '../api/api-error';
import type { SendRequest } from '../api/transport';
import { decodeRecord, encodeRecord } from '../storage/record-storage';

const TOKENS_KEY = 'wayword.tokens';
const TOKENS_LOCK = 'tokens';

type StoredTokens = Tokens & { accountId: string };

export interface TokenStore {
  getAccessToken(accountId: string): Promise<string>;
  /** Returns a successor of `rejectedToken`. Concurrent callers and tabs share one refresh. */
  refreshAccessToken(accountId: string, rejectedToken: string): Promise<string>;
  saveTokens(accountId: string, tokens: Tokens): Promise<void>;
  /** Returns the tokens that were stored. */
  removeTokens(): Promise<Tokens | undefined>;
}

/**
 * `onSessionEnd` is called only when the server refuses the refresh token or none is stored. A
 * network error or a failure of the secure storage rejects the call and keeps the session.
 */
export function createTokenStore(
  { secureStorage, locks }: Adapters,
  sendRequest: SendRequest,
  onSessionEnd: (accountId: string) => void,
): TokenStore {
  let cachedTokens: StoredTokens | undefined;
  const refreshesByToken = new Map<string, Promise<string>>();

  async function loadTokens(accountId: string): Promise<StoredTokens> {
    cachedTokens = decodeRecord<StoredTokens>(await secureStorage.get(TOKENS_KEY));
    if (cachedTokens?.accountId === accountId) return cachedTokens;
    onSessionEnd(accountId);
    throw createSignedOutError();
  }

  /** New tokens are used only once stored, because their first use invalidates the old ones. */
  async function writeTokens(accountId: string, tokens: Tokens): Promise<void> {
    const stored = {
      accountId,
      accessToken: tokens.accessToken,
      refreshToken: tokens.refreshToken,
    };
    const write = (): Promise<void> => secureStorage.set(TOKENS_KEY, encodeRecord(stored));
    // A sign-in code works once, so a transient keychain failure gets a second try.
    await write().catch(write);
    cachedTokens = stored;
  }

  async function rotateTokens(accountId: string, rejectedToken: string): Promise<string> {
    const { accessToken, refreshToken } = await loadTokens(accountId);
    if (accessToken !== rejectedToken) return accessToken;

    try {
      const tokens = await sendRequest('refreshTokens', { body: { refreshToken } });
      await writeTokens(accountId, tokens);
      return tokens.accessToken;
    } catch (error) {
      const { status } = toApiError(error);
      if (status !== 401 && status !== 403) throw error;
      cachedTokens = undefined;
      onSessionEnd(accountId);
      await secureStorage.remove(TOKENS_KEY);
      throw createSignedOutError();
    }
  }

  return {
    // Under the lock, so that a request made during a refresh waits for the new token.
    getAccessToken: (accountId) =>
      locks.runExclusive(TOKENS_LOCK, async () => {
        if (cachedTokens?.accountId === accountId) return cachedTokens.accessToken;
        return (await loadTokens(accountId)).accessToken;
      }),
    refreshAccessToken(accountId, rejectedToken) {
      const refresh =
        refreshesByToken.get(rejectedToken) ??
        locks
          .runExclusive(TOKENS_LOCK, () => rotateTokens(accountId, rejectedToken))
          .finally(() => refreshesByToken.delete(rejectedToken));
      refreshesByToken.set(rejectedToken, refresh);
      return refresh;
    },
    saveTokens: (accountId, tokens) =>
      locks.runExclusive(TOKENS_LOCK, () => writeTokens(accountId, tokens)),
    removeTokens: () =>
      locks.runExclusive(TOKENS_LOCK, async () => {
        cachedTokens = undefined;
        try {
          return decodeRecord<StoredTokens>(await secureStorage.get(TOKENS_KEY));
        } finally {
          await secureStorage.remove(TOKENS_KEY);
        }
      }),
  };
}
