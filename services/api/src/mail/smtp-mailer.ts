import { createTransport, type NodemailerError } from 'nodemailer';

import { ServiceUnavailableError } from '../service-unavailable-error';
import type { Mailer } from './mailer';

/** Shorter than the app's 15 s request timeout, so that the caller receives the 503. */
const TIMEOUT_MS = 10_000;

function isRecipientRejection({ command, responseCode = 0 }: NodemailerError): boolean {
  return command === 'RCPT TO' && responseCode >= 500;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, ...content }) {
      try {
        // The object form keeps `to` from being parsed as a list of addresses.
        await transport.sendMail({ ...content, from, to: { name: '', address: to } });
        return 'accepted';
      } catch (error) {
        if (error instanceof Error && isRecipientRejection(error)) return 'rejected';
        // The error is logged, and an SMTP reply often quotes the recipient.
        const redactedMessage = String(error).replaceAll(to, '[recipient]');
        throw new ServiceUnavailableError('mail', new Error(redactedMessage));
      }
    },
  };
}
