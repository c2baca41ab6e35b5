import * as Contacts from 'expo-contacts';
import * as MailComposer from 'expo-mail-composer';
import { fireEvent, screen } from 'expo-router/testing-library';
import * as SMS from 'expo-sms';
import { Linking, Share } from 'react-native';

import { createAddressBook } from '@/lib/device/device-address-book';

import { createMemoryServer } from '../../support/memory-server/memory-server';
import { pressButton } from '../../support/native/interactions';
import { renderApp } from '../../support/native/render-app';
import { createAsk } from '../../support/posts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones', EMAILS: 'emails' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn(async () => ({ result: 'sent' })) }));
jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  isAvailableAsync: jest.fn(async () => true),
  composeAsync: jest.fn(async () => ({ status: 'sent' })),
}));

const records = [
  { id: '1', fullName: 'Dad', phones: [{ number: '07700 900102' }], emails: [] },
  { id: '2', fullName: 'João', phones: [{ number: '07700 900106' }], emails: [] },
  {
    id: '3',
    fullName: 'Marta',
    phones: [{ number: '07700 900101' }],
    emails: [{ address: 'marta@example.test' }],
  },
  { id: '4', fullName: 'Zoë', phones: [], emails: [{ address: 'zoe@example.test' }] },
];
const getAllDetails = Contacts.Contact.getAllDetails as jest.Mock;

beforeEach(() => jest.clearAllMocks());

async function renderContacts(permission: object = { granted: true }, visibleRecords = records) {
  (Contacts.requestPermissionsAsync as jest.Mock).mockResolvedValue(permission);
  (Contacts.getPermissionsAsync as jest.Mock).mockResolvedValue(permission);
  getAllDetails.mockResolvedValue(visibleRecords);
  const server = createMemoryServer();
  const user = await server.createUser();
  const ask = await createAsk(user);
  await renderApp(`/asks/${ask.id}/contacts`, {
    server,
    user,
    adapters: { addressBook: createAddressBook() },
  });
  return { expectedMessage: expect.stringContaining(ask.answerUrl!) };
}

async function selectContacts(...names: string[]) {
  for (const name of names) fireEvent.press(await screen.findByRole('checkbox', { name }));
}

test('each selected person gets a text of their own', async () => {
  const { expectedMessage } = await renderContacts();
  await selectContacts('Dad');
  fireEvent.changeText(screen.getByLabelText('Search contacts'), 'joao');
  await selectContacts('João');

  await pressButton('Ask 2 people');
  await pressButton('Text Dad');
  await pressButton('Text João');

  expect(jest.mocked(SMS.sendSMSAsync).mock.calls).toEqual([
    ['07700 900102', expectedMessage],
    ['07700 900106', expectedMessage],
  ]);
});

test('one e-mail has every recipient in Bcc', async () => {
  const { expectedMessage } = await renderContacts();
  await selectContacts('Zoë', 'Marta');
  fireEvent.press(screen.getByRole('radio', { name: 'marta@example.test' }));

  await pressButton('Ask 2 people');
  await pressButton('E-mail Zoë, Marta');

  expect(MailComposer.composeAsync).toHaveBeenCalledWith({
    bccRecipients: ['zoe@example.test', 'marta@example.test'],
    subject: 'Any tips for Lisbon?',
    body: expectedMessage,
  });
});

test('without the system mail composer, the e-mail opens as a mailto URL', async () => {
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValueOnce(false);
  await renderContacts();
  await selectContacts('Zoë');

  await pressButton('Ask 1 person');
  await pressButton('E-mail Zoë');

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining('mailto:?bcc=zoe%40example.test&'),
  );
});

test('limited access can be extended to more contacts', async () => {
  await renderContacts({ granted: true, accessPrivileges: 'limited' }, records.slice(0, 1));
  (Contacts.Contact.presentAccessPicker as jest.Mock).mockImplementation(
    () => void getAllDetails.mockResolvedValue(records),
  );
  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);

  await pressButton('Choose more');

  expect(screen.getAllByRole('checkbox')).toHaveLength(records.length);
});

test('with permission denied, the link is shared and no contact is read', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { expectedMessage } = await renderContacts({ granted: false });

  await pressButton('Share the link');

  expect(share).toHaveBeenCalledWith({ message: expectedMessage });
  expect(getAllDetails).not.toHaveBeenCalled();
});
