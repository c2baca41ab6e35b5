import {
  codeRequestSchema,
  codeVerificationSchema,
  refreshRequestSchema,
  signInResultSchema,
  socialSignInSchema,
  tokensSchema,
} from '../auth';
import type { Endpoint } from './endpoint';

export const authEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'E-mail a sign-in code',
    access: 'public',
    body: codeRequestSchema,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Sign in with a code',
    access: 'public',
    body: codeVerificationSchema,
    response: signInResultSchema,
  },
  signInWithProvider: {
    method: 'POST',
    path: '/auth/social',
    summary: 'Sign in with a provider’s ID token',
    access: 'public',
    body: socialSignInSchema,
    response: signInResultSchema,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshRequestSchema,
    response: tokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End one session',
    access: 'public',
    body: refreshRequestSchema,
  },
  signOutEverywhere: {
    method: 'POST',
    path: '/auth/sign-out-everywhere',
    summary: 'End every session of the account',
    access: 'account',
  },
} as const satisfies Record<string, Endpoint>;
