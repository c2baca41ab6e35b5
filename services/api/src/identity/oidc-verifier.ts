import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';

import { ServiceUnavailableError } from '../service-unavailable-error';
import type { IdentityVerifier } from './identity-verifier';

const TIMEOUT_MS = 5_000;
const CLOCK_TOLERANCE_SECONDS = 5;

const discoverySchema = z.object({ jwks_uri: z.url() });

const claimsSchema = z.object({
  // OpenID Connect limits a subject to 255 ASCII characters.
  sub: z.string().regex(/^[ -~]{1,255}$/),
  email: z.string().optional().catch(undefined),
  // Apple sends this claim as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  name: z.string().optional().catch(undefined),
});

async function discoverKeySet(issuer: string): Promise<JWTVerifyGetKey> {
  const response = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const discovery = discoverySchema.parse(await response.json());
  return createRemoteJWKSet(new URL(discovery.jwks_uri), { timeoutDuration: TIMEOUT_MS });
}

/** Distinguishes a token that matches no published key from a failure to download the keys. */
function isKeyMismatch(error: unknown): boolean {
  return (
    error instanceof errors.JWKSNoMatchingKey ||
    error instanceof errors.JWKSMultipleMatchingKeys ||
    error instanceof errors.JOSENotSupported
  );
}

export function createOidcVerifier(): IdentityVerifier {
  const keySetsByIssuer = new Map<string, JWTVerifyGetKey>();

  function createKeyResolver(issuer: string): JWTVerifyGetKey {
    return async (header, token) => {
      try {
        const keySet = keySetsByIssuer.get(issuer) ?? (await discoverKeySet(issuer));
        keySetsByIssuer.set(issuer, keySet);
        return await keySet(header, token);
      } catch (error) {
        throw isKeyMismatch(error) ? error : new ServiceUnavailableError('identity', error);
      }
    };
  }

  return {
    async verify({ issuer, clientId }, idToken) {
      try {
        const { payload } = await jwtVerify(idToken, createKeyResolver(issuer), {
          issuer,
          audience: clientId,
          requiredClaims: ['exp'],
          clockTolerance: CLOCK_TOLERANCE_SECONDS,
        });
        const claims = claimsSchema.parse(payload);
        const verifiedEmail = claims.email_verified ? claims.email : undefined;
        return { issuer, subject: claims.sub, verifiedEmail, name: claims.name };
      } catch (error) {
        if (error instanceof ServiceUnavailableError) throw error;
        return undefined;
      }
    },
  };
}
