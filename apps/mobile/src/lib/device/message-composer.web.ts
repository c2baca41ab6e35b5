import { createMailtoUrl, createSmsUrl, type EmailMessage } from './message-urls';
import { openLink } from './open-link';

/** Always resolves to true: a browser does not report that the user cancelled. */
export async function composeSms(phoneNumber: string, body: string): Promise<boolean> {
  await openLink(createSmsUrl(phoneNumber, body));
  return true;
}

/** Always resolves to true: a browser does not report that the user cancelled. */
export async function composeEmail(message: EmailMessage): Promise<boolean> {
  await openLink(createMailtoUrl(message));
  return true;
}
