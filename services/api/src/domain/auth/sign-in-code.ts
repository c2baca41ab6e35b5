import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH } from '@wayword/contract/auth';

import { hashToken } from '../token';

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function hashSignInCode(email: string, code: string): Buffer {
  return hashToken(`${email}:${code}`);
}
