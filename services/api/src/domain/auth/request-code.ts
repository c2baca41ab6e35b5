import { buildSignInCodeMail } from '../../mail/sign-in-code-mail';
import { replaceSignInCode } from '../../postgres/auth/sign-in-codes';
import { decrementRateLimit } from '../../postgres/rate-limiter';
import type { Context } from '../context';
import { createFieldError } from '../domain-error';
import { consumeRateLimit } from '../rate-limit';
import { rateLimits } from '../rate-limit-table';
import { generateSignInCode, hashSignInCode } from './sign-in-code';
import { CODE_LIFETIME_MINUTES } from './sign-in-rules';

/**
 * The outcome never depends on whether `email` has an account. A request that is refused by one
 * limit, or meets a mail outage, counts toward no limit and leaves the previous code valid.
 */
export async function requestCode(
  { database, mailer }: Context,
  email: string,
  clientNetwork: string,
): Promise<void> {
  const limits = [
    [rateLimits.codesPerNetwork, clientNetwork],
    [rateLimits.codesPerDay, email],
    [rateLimits.codesPerHour, email],
  ] as const;
  await database.transaction(async (transaction) => {
    for (const [limit, key] of limits) await consumeRateLimit(transaction, limit, key);
  });

  const code = generateSignInCode();
  const mail = buildSignInCodeMail(email, code, CODE_LIFETIME_MINUTES);
  const delivery = await mailer.send(mail).catch(async (error: unknown) => {
    for (const [limit, key] of limits) await decrementRateLimit(database, limit, key);
    throw error;
  });
  if (delivery === 'rejected') {
    throw createFieldError('email', 'We couldn’t send mail to this address. Check the spelling.');
  }
  await replaceSignInCode(database, email, hashSignInCode(email, code), CODE_LIFETIME_MINUTES);
}
