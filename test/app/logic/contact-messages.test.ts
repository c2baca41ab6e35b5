import { describe, expect, test } from 'vitest';

import { indexContacts, searchContacts } from '@/features/asks/contacts/contact-search';
import { planDeliveries } from '@/features/asks/contacts/deliveries';
import { createAddresses } from '@/lib/address-book';
import { createMailtoUrl, createSmsUrl } from '@/lib/device/message-urls';

const contacts = indexContacts([
  { id: '1', name: 'Zoë O’Neill', addresses: createAddresses(['+44 7700 900101'], []) },
  { id: '2', name: 'Élodie', addresses: createAddresses([], ['elo+trips@example.com']) },
  { id: '3', name: 'No address', addresses: createAddresses([' '], [undefined]) },
  { id: '4', name: '', addresses: createAddresses([], ['marta@example.com']) },
  { id: '5', name: 'dad', addresses: createAddresses(['(07700) 900-202'], []) },
]);

test('lists reachable contacts alphabetically, the unnamed by their address', () => {
  expect(contacts.map(({ name }) => name)).toEqual([
    'dad',
    'Élodie',
    'marta@example.com',
    'Zoë O’Neill',
  ]);
});

test.each([
  ['ELODIE', '2'],
  [" o'neill zoe ", '1'],
  ['900202', '5'],
  ['marta@', '4'],
])('the query %j finds one contact', (query, expectedId) => {
  expect(searchContacts(contacts, query).map(({ id }) => id)).toEqual([expectedId]);
});

test('plans one SMS for each number and one Bcc e-mail', () => {
  const recipients = contacts.map(({ id, name, defaultAddress }) => ({
    contactId: id,
    name,
    address: defaultAddress,
  }));
  expect(planDeliveries(recipients)).toMatchObject([
    { channel: 'sms', phoneNumber: '(07700) 900-202' },
    { channel: 'sms', phoneNumber: '+44 7700 900101' },
    { channel: 'email', bccRecipients: ['elo+trips@example.com', 'marta@example.com'] },
  ]);
});

describe('message URLs', () => {
  test('a mailto URL encodes text that would add a header', () => {
    const url = createMailtoUrl({
      bccRecipients: ['a+b@example.com', 'c@example.com'],
      subject: 'Fish &cc=x',
      body: 'One\nTwo',
    });
    expect(url).toBe(
      'mailto:?bcc=a%2Bb%40example.com,c%40example.com&subject=Fish%20%26cc%3Dx&body=One%0D%0ATwo',
    );
  });

  test('an sms URL drops the formatting of the number', () => {
    expect(createSmsUrl('+44 (7700) 900-101', 'Tips? Go')).toBe(
      'sms:+447700900101?body=Tips%3F%20Go',
    );
  });
});
