import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers lack `randomUUID` on plain http, such as a LAN address. */
export function createRandomId(): string {
  const hex = Array.from(getRandomValues(new Uint8Array(16)), (byte, index) => {
    if (index === 6) return (byte & 0x0f) | 0x40; // Version.
    if (index === 8) return (byte & 0x3f) | 0x80; // Variant.
    return byte;
  })
    .map((byte) => byte.toString(16).padStart(2, '0'))
    .join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
