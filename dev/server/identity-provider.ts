import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';

import {
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';

import type { OidcProvider } from '../../services/api/src/settings';
import { listen, type ListenOptions } from './listen';
import { sendPage } from './send-page';

const CLIENT_ID = 'wayword-local';

export interface ProviderAccount {
  email: string;
  displayName: string;
}

interface IdentityProviderOptions extends ListenOptions {
  /** The accounts that the sign-in page offers. The array is read on each visit. */
  accounts: readonly ProviderAccount[];
  /** Host name by which clients reach the provider. */
  publicHostname?: string;
}

export interface IdentityProvider {
  /** The provider's entry in `OIDC_PROVIDERS`. */
  settings: OidcProvider;
  /** Signs an ID token for our client. `claims` override the standard ones. */
  issueToken(claims: Record<string, unknown>): Promise<string>;
  stop(): Promise<void>;
}

/** Starts an OpenID provider whose sign-in page lists `accounts` and asks for no password. */
export async function startIdentityProvider(
  options: IdentityProviderOptions,
): Promise<IdentityProvider> {
  const { accounts, publicHostname = '127.0.0.1' } = options;
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  const accountsByCode = new Map<string, ProviderAccount>();

  function findSelectedAccount(request: IncomingMessage): ProviderAccount | undefined {
    const email = new URL(request.url ?? '', issuer.url).searchParams.get('login_hint');
    return accounts.find((account) => account.email === email);
  }

  service.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, request: IncomingMessage) => {
    const code = url.searchParams.get('code');
    const account = findSelectedAccount(request);
    if (code && account) accountsByCode.set(code, account);
  });
  service.on('beforeTokenSigning', (token: MutableToken, request: TokenRequestIncomingMessage) => {
    const account = accountsByCode.get(request.body.code ?? '');
    if (!account) throw new Error('The token request has an unknown authorization code');
    const { email, displayName } = account;
    Object.assign(token.payload, { sub: email, email, email_verified: true, name: displayName });
  });

  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '', issuer.url);
    if (url.pathname === '/authorize' && !findSelectedAccount(request)) {
      url.searchParams.delete('login_hint');
      sendPage(response, 'account-picker', { accounts, parameters: [...url.searchParams] });
    } else {
      service.requestHandler(request, response);
    }
  });
  const issuerUrl = `http://${publicHostname}:${await listen(server, options)}`;
  issuer.url = issuerUrl;

  return {
    settings: { id: 'local', name: 'a sample traveller', issuer: issuerUrl, clientId: CLIENT_ID },
    issueToken: (claims) =>
      issuer.buildToken({
        scopesOrTransform: (_header, payload) => Object.assign(payload, { aud: CLIENT_ID }, claims),
      }),
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
