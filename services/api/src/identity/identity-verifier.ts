import type { OidcProvider } from '../settings';

export interface Identity {
  issuer: string;
  subject: string;
  /** Present only if the provider has verified the address. */
  verifiedEmail: string | undefined;
  name: string | undefined;
}

export interface IdentityVerifier {
  /**
   * Resolves to `undefined` unless the signature, issuer, audience and expiry of `idToken` are all
   * valid. Throws `ServiceUnavailableError` if `provider` cannot be reached.
   */
  verify(provider: OidcProvider, idToken: string): Promise<Identity | undefined>;
}
