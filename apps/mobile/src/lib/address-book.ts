export interface ContactAddress {
  channel: 'sms' | 'email';
  /** A phone number or an e-mail address, as the address book formats it. */
  value: string;
}

export interface Contact {
  id: string;
  /** Empty when the contact has no name. */
  name: string;
  addresses: ContactAddress[];
}

/** With `limited` access, the app reads only the contacts that the user has selected for it. */
export type ContactAccess = 'full' | 'limited' | 'denied';

/** Read access to the device's contacts. The app never stores or uploads them. */
export interface AddressBook {
  /** Prompts for permission if the user has not decided yet. */
  requestAccess(): Promise<ContactAccess>;
  /** Reads the permission without prompting. */
  getAccess(): Promise<ContactAccess>;
  /** Opens the system picker that adds contacts to `limited` access. */
  extendAccess(): Promise<void>;
  listContacts(): Promise<Contact[]>;
}

type OptionalValues = readonly (string | null | undefined)[];

/** Lists phone numbers, then e-mail addresses, without blank or repeated values. */
export function createAddresses(
  phoneNumbers: OptionalValues,
  emails: OptionalValues,
): ContactAddress[] {
  function createChannelAddresses(
    channel: ContactAddress['channel'],
    values: OptionalValues,
  ): ContactAddress[] {
    const uniqueValues = new Set(values.flatMap((value) => value?.trim() || []));
    return [...uniqueValues].map((value) => ({ channel, value }));
  }
  return [
    ...createChannelAddresses('sms', phoneNumbers),
    ...createChannelAddresses('email', emails),
  ];
}
