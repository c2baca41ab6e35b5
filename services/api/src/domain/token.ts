import { hash, randomBytes, randomInt } from 'node:crypto';

const LINK_TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const LINK_TOKEN_LENGTH = 22;

/** Returns 22 random letters and digits (130 bits). Messengers corrupt links with `_` or `-`. */
export function generateLinkToken(): string {
  return Array.from({ length: LINK_TOKEN_LENGTH }, () =>
    LINK_TOKEN_ALPHABET.charAt(randomInt(LINK_TOKEN_ALPHABET.length)),
  ).join('');
}

export function isLinkToken(text: string): boolean {
  return text.length === LINK_TOKEN_LENGTH && /^[A-Za-z0-9]+$/.test(text);
}

/** Returns the same version 8 UUID (RFC 9562) for the same `text`. */
export function deriveUuid(text: string): string {
  return hash('sha256', text).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

/** Returns a 256-bit access or refresh token. */
export function generateSessionToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
