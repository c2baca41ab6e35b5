import type { SignInResult } from '@wayword/contract/auth';

import { findOrInsertUser } from '../../postgres/account/accounts';
import { consumeSignInCode, recordCodeAttempt } from '../../postgres/auth/sign-in-codes';
import type { Context } from '../context';
import { createFieldError } from '../domain-error';
import { hashSignInCode } from './sign-in-code';
import { MAX_CODE_ATTEMPTS } from './sign-in-rules';
import { startSession } from './start-session';

/**
 * A code signs in once. Each attempt is committed before the comparison, so concurrent guesses
 * cannot exceed `MAX_CODE_ATTEMPTS`.
 */
export async function verifyCode(
  context: Context,
  { email, code }: { email: string; code: string },
): Promise<SignInResult> {
  if (!(await recordCodeAttempt(context.database, email, MAX_CODE_ATTEMPTS))) {
    throw createFieldError('code', 'That code no longer works. Ask for a new one.', 'invalid_code');
  }
  return context.database.transaction(async (transaction) => {
    if (!(await consumeSignInCode(transaction, email, hashSignInCode(email, code)))) {
      const message = 'That code isn’t right. Use the one in our newest e-mail.';
      throw createFieldError('code', message, 'invalid_code');
    }
    const userId = await findOrInsertUser(transaction, { email });
    return startSession(context, transaction, userId);
  });
}
