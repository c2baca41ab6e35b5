import type { MailMessage } from './mailer';

export function buildSignInCodeMail(
  to: string,
  code: string,
  lifetimeMinutes: number,
): MailMessage {
  return {
    to,
    // The code comes first so that a lock screen preview shows it.
    subject: `${code} is your Wayword code`,
    text: [
      `Your Wayword sign-in code is ${code}`,
      `It works once, for ${lifetimeMinutes} minutes.`,
      'If you didn’t ask for it, you can ignore this e-mail. Nobody can sign in without the code.',
    ].join('\n\n'),
  };
}
