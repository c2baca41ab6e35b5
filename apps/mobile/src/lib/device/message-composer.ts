import * as MailComposer from 'expo-mail-composer';
import * as SMS from 'expo-sms';

import { createMailtoUrl, type EmailMessage } from './message-urls';
import { openLink } from './open-link';

/**
 * Opens the SMS app for one recipient, because a group message would show every number to all.
 * Resolves to false if the user cancelled, which only iOS reports. Rejects without an SMS app.
 */
export async function composeSms(phoneNumber: string, body: string): Promise<boolean> {
  const { result } = await SMS.sendSMSAsync(phoneNumber, body);
  return result !== 'cancelled';
}

/** Resolves to false if the user cancelled, which only iOS reports. Rejects without a mail app. */
export async function composeEmail(message: EmailMessage): Promise<boolean> {
  // The iOS composer needs an account in Apple Mail. Other mail apps handle `mailto:` URLs.
  if (!(await MailComposer.isAvailableAsync())) {
    await openLink(createMailtoUrl(message));
    return true;
  }
  const { status } = await MailComposer.composeAsync(message);
  return status !== MailComposer.MailComposerStatus.CANCELLED;
}
