import { endpoints } from '@wayword/contract/endpoints/all';

import type { TokenStore } from '../session/token-store';
import { createSignedOutError, toApiError } from './api-error';
import type { CallApi } from './operation-types';
import type { SendRequest } from './transport';

type ApiClientOptions = {
  sendRequest: SendRequest;
  tokenStore: TokenStore;
  getAccountId(): string | undefined;
  /** Called after each request, with whether our server gave a valid reply to it. */
  onRequestEnd(hasReachedServer: boolean): void;
};

/**
 * Adds the access token and, on a 401, refreshes it and repeats the request once. A request
 * belongs to the account that was signed in when it started: no other account sends it or
 * receives its data.
 */
export function createApiClient(options: ApiClientOptions): CallApi {
  const { sendRequest, tokenStore, getAccountId, onRequestEnd } = options;

  const sendAsAccount: CallApi = async (name, request) => {
    const accountId = getAccountId();
    if (accountId === undefined) throw createSignedOutError();

    const accessToken = await tokenStore.getAccessToken(accountId);
    const reply = await sendRequest(name, request, accessToken).catch(async (error: unknown) => {
      if (toApiError(error).status !== 401) throw error;
      return sendRequest(
        name,
        request,
        await tokenStore.refreshAccessToken(accountId, accessToken),
      );
    });
    if (reply !== undefined && getAccountId() !== accountId) throw createSignedOutError();
    return reply;
  };

  return async (name, request) => {
    const send: CallApi = endpoints[name].access === 'public' ? sendRequest : sendAsAccount;
    try {
      const reply = await send(name, request);
      onRequestEnd(true);
      return reply;
    } catch (error) {
      const apiError = toApiError(error);
      onRequestEnd(apiError.status !== undefined);
      throw apiError;
    }
  };
}
