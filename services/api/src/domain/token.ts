import { hash, randomBytes, randomInt } from 'node:crypto';

const LINK_TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const LINK_TOKEN_LENGTH = 22;

/** Returns 22 random letters and digits (130 bits). Messengers corrupt links with `_` or `-`. */
export function generateLinkToken(): string {
  return Array.from({ length: LINK_TOKEN_LENGTH }, () =>
    LINK_TOKEN_ALPHABET.charAt(randomInt(LINK_TOKEN_ALPHABET.length)),
  ).join('');
}

/** Returns a 256-bit access or refresh token. */
export function generateSessionToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
