import type { IdentityProvider } from '@wayword/contract/server-config';
import {
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  loadAsync,
  makeRedirectUri,
  type AuthRequest,
  type DiscoveryDocument,
} from 'expo-auth-session';
import { Platform } from 'react-native';

const PROVIDER_TIMEOUT_MS = 15_000;

/** Android also passes the redirect to the router, so it must name the screen that is open. */
const REDIRECT_PATH =
  Platform.OS === 'web' ? `${process.env.EXPO_BASE_URL ?? ''}/welcome` : 'welcome';

export type Authorization = { request: AuthRequest; discovery: DiscoveryDocument };

/** expo-auth-session's requests accept neither a timeout nor an abort signal. */
function rejectOnTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The provider did not respond within ${PROVIDER_TIMEOUT_MS} ms.`)),
      PROVIDER_TIMEOUT_MS,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Builds a single-use request for the authorization code flow with PKCE. */
export async function prepareAuthorization({
  issuer,
  clientId,
}: Pick<IdentityProvider, 'issuer' | 'clientId'>): Promise<Authorization> {
  const discovery = await rejectOnTimeout(fetchDiscoveryAsync(issuer.replace(/\/$/, '')));
  const request = await loadAsync(
    {
      clientId,
      redirectUri: makeRedirectUri({ path: REDIRECT_PATH }),
      scopes: ['openid', 'email', 'profile'],
    },
    discovery,
  );
  return { request, discovery };
}

/** Opens the provider's sign-in page. Resolves to its ID token, or to null if the user cancels. */
export async function requestIdToken({
  request,
  discovery,
}: Authorization): Promise<string | null> {
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const { idToken } = await rejectOnTimeout(
    exchangeCodeAsync(
      {
        clientId: request.clientId,
        redirectUri: request.redirectUri,
        code: result.params.code ?? '',
        extraParams: { code_verifier: request.codeVerifier ?? '' },
      },
      discovery,
    ),
  );
  if (!idToken) throw new Error('The token response has no id_token.');
  return idToken;
}
