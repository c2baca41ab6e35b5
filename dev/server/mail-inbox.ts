import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listen } from './listen';

interface ReceivedMail {
  to: string[];
  subject: string;
  text: string;
  /** Header values by lower-case name. */
  headers: Record<string, string>;
  receivedAt: Date;
}

export interface MailInbox {
  port: number;
  smtpUrl: string;
  /** Oldest first. A message is listed before its sender receives the acknowledgement. */
  messages: ReceivedMail[];
  getMessagesTo(address: string): ReceivedMail[];
  /** Returns the sign-in code most recently sent to `address`. */
  getSignInCode(address: string): string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every message in memory and relays none. */
export async function startMailInbox(onMail?: (mail: ReceivedMail) => void): Promise<MailInbox> {
  const messages: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    greetingDelay: 0,
    onData(stream, session, callback) {
      simpleParser(stream).then((parsed) => {
        const mail: ReceivedMail = {
          to: session.envelope.rcptTo.map(({ address }) => address),
          subject: parsed.subject ?? '',
          text: parsed.text ?? '',
          headers: Object.fromEntries(
            parsed.headerLines.map(({ key, line }) => [key, line.slice(key.length + 1).trim()]),
          ),
          receivedAt: new Date(),
        };
        messages.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  smtp.on('error', (error) => console.warn(`Mail inbox: ${error.message}`));
  const port = await listen(smtp.server);

  function getMessagesTo(address: string): ReceivedMail[] {
    return messages.filter(({ to }) => to.includes(address));
  }

  return {
    port,
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages,
    getMessagesTo,
    getSignInCode(address) {
      const code = getMessagesTo(address)
        .map(({ subject }) => /^\d{6}\b/.exec(subject)?.[0])
        .findLast(Boolean);
      if (!code) throw new Error(`No sign-in code was sent to ${address}`);
      return code;
    },
    stop: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
