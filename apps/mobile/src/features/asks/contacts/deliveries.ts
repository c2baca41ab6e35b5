import type { ContactAddress } from '@/lib/address-book';

export type Recipient = { contactId: string; name: string; address: ContactAddress };

/** One message to compose in the phone's SMS or mail app. */
export type Delivery = { key: string; recipientNames: string } & (
  { channel: 'sms'; phoneNumber: string } | { channel: 'email'; bccRecipients: string[] }
);

/** One SMS for each person, and one e-mail with everyone in Bcc: nobody sees another's address. */
export function planDeliveries(recipients: readonly Recipient[]): Delivery[] {
  const smsDeliveries = recipients
    .filter(({ address }) => address.channel === 'sms')
    .map(({ contactId, name, address }): Delivery => ({
      key: `${contactId}:${address.value}`,
      recipientNames: name,
      channel: 'sms',
      phoneNumber: address.value,
    }));

  const emailRecipients = recipients.filter(({ address }) => address.channel === 'email');
  if (emailRecipients.length === 0) return smsDeliveries;

  const bccRecipients = emailRecipients.map(({ address }) => address.value);
  const recipientNames = emailRecipients.map(({ name }) => name).join(', ');
  return [
    ...smsDeliveries,
    { key: bccRecipients.join(), recipientNames, channel: 'email', bccRecipients },
  ];
}
