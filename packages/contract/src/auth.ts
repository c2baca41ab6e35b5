import * as z from 'zod';

import { textLimits } from './limits';
import { accountSchema } from './user';

export const SIGN_IN_CODE_LENGTH = 6;

const EMAIL_MESSAGE = 'Enter an e-mail address, like you@example.com.';
const CODE_MESSAGE = `The code has ${SIGN_IN_CODE_LENGTH} digits.`;

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(textLimits.email, {
    error: `E-mail can be at most ${textLimits.email} characters.`,
    abort: true,
  })
  .check(z.email(EMAIL_MESSAGE));

/** Removes the spaces and hyphens that a pasted code may hold. */
export function normalizeSignInCode(code: string): string {
  return code.normalize('NFKC').replace(/[\s-]/g, '');
}

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string(CODE_MESSAGE)
    .max(100, { error: CODE_MESSAGE, abort: true })
    .overwrite(normalizeSignInCode)
    .length(SIGN_IN_CODE_LENGTH, CODE_MESSAGE)
    .regex(/^\d*$/, CODE_MESSAGE),
});

export const socialSignInSchema = z.object({
  provider: z.string().min(1).max(100),
  token: z.string().min(1).max(16_384).meta({ description: 'An OpenID Connect ID token.' }),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Tokens' });
export type Tokens = z.infer<typeof tokensSchema>;

export const signInResultSchema = tokensSchema
  .extend({ user: accountSchema })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.infer<typeof signInResultSchema>;
