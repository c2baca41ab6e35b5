import { File } from 'expo-file-system';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { DeviceEventEmitter, Platform } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';

import { createMemoryServer } from '../../support/memory-server/memory-server';
import { pressButton } from '../../support/native/interactions';
import { advanceTime, renderApp } from '../../support/native/render-app';
import { createAsk } from '../../support/posts';
import { addItem, createTrip, listItems } from '../../support/trips';

jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  clearSharedPayloads: jest.fn(),
  shareAsync: jest.fn(),
}));

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  getCustomTabsSupportingBrowsersAsync: async () => ({ preferredBrowserPackage: 'a.browser' }),
  openBrowserAsync: jest.fn(),
}));

const PAGE_URL = 'https://blog.example/t?q=fish%20%26%20chips';
const PAGE_TITLE = 'Ten rooftop bars worth the stairs';
let server, user, trip;

beforeEach(async () => {
  server = createMemoryServer();
  user = await server.createUser();
  trip = await createTrip(user);
  server.setHandler('unfurlLink', () => ({
    title: PAGE_TITLE,
    imageUrl: null,
    photoId: null,
    lat: null,
    lng: null,
  }));
});

/** Leaves a share for the app as the system does, and returns the route that it opens. */
function deliverShare(shareType, value) {
  jest.mocked(getSharedPayloads).mockReturnValue([{ shareType, value }]);
  jest
    .mocked(clearSharedPayloads)
    .mockImplementation(() => jest.mocked(getSharedPayloads).mockReturnValue([]));
  return redirectSystemPath({ path: 'wayword://expo-sharing' });
}

describe('an incoming share', () => {
  test('of a URL becomes a web item with its page’s title in the chosen trip', async () => {
    const chosenTrip = await createTrip(user, { title: 'Porto', bucketList: true });
    await renderApp(deliverShare('url', PAGE_URL), { server, user });

    await screen.findByText(PAGE_TITLE);
    fireEvent.press(screen.getByRole('radio', { name: /Porto/ }));
    await pressButton('Save to Porto');

    expect(await screen.findByLabelText(`Visited: ${PAGE_TITLE}`)).toBeOnTheScreen();
    expect(await listItems(user, chosenTrip)).toMatchObject([
      { sourceType: 'web', url: PAGE_URL, title: PAGE_TITLE },
    ]);
  });

  test('is not covered by a sheet that was left open', async () => {
    await renderApp(`/trips/${trip.id}`, { server, user });
    await pressButton('Add');

    act(() => router.navigate(deliverShare('url', PAGE_URL)));

    expect(await screen.findByRole('button', { name: 'Save to Lisbon' })).toBeVisible();
  });

  test('is read only once', () => {
    deliverShare('url', PAGE_URL);
    expect(redirectSystemPath({ path: 'wayword://expo-sharing' })).toBe('/');
  });

  test('that is delivered again at a restart makes one item, even offline', async () => {
    const { device, setConnected } = await renderApp(deliverShare('url', PAGE_URL), {
      server,
      user,
    });
    await advanceTime(5000);
    await setConnected(false);
    await pressButton('Save to Lisbon');

    await renderApp(deliverShare('url', PAGE_URL), { device });
    await pressButton('Open Lisbon');
    await setConnected(true);
    await advanceTime(2000);

    expect(await listItems(user, trip)).toHaveLength(1);
  });

  test('survives a restart and signing in', async () => {
    const { device } = await renderApp(deliverShare('url', PAGE_URL), { server, user: null });
    const { actions } = await renderApp('/', { device });

    await actions.requestCode(user.email);
    void actions.verifyCode(user.email, server.getSignInCode(user.email));
    await advanceTime(1000);
    await pressButton('Save to Lisbon');

    expect(await listItems(user, trip)).toMatchObject([{ url: PAGE_URL }]);
  });

  test('of text without a link becomes a friend’s tips', async () => {
    const message = '[03/05/2027, 14:02] Marta: 1. Casa Azul - 100% worth it\n2. The zoo';
    await renderApp(deliverShare('text', message), { server, user });

    await pressButton('Find the tips');
    await pressButton('Save 2 tips to Lisbon');

    expect(await listItems(user, trip)).toMatchObject([
      { title: 'Casa Azul', note: '100% worth it', recommendedBy: 'Marta' },
      { title: 'The zoo', recommendedBy: 'Marta' },
    ]);
  });
});

describe('an incoming link', () => {
  test.each([
    ['https://wayword.example/i/Token1?from=chat', '/join/Token1'],
    ['https://wayword.example/p/0f8f-1a/', '/posts/0f8f-1a'],
    ['https://wayword.example/a/Token1', '/answer-link/Token1'],
    ['wayword://i/Token1', '/join/Token1'],
    ['wayword://join/Token1', 'wayword://join/Token1'],
  ])('%s opens %s', (path, expected) => {
    expect(redirectSystemPath({ path })).toBe(expected);
  });

  test('to a public ask opens it in the app', async () => {
    const ask = await createAsk(await server.createUser());
    server.setHandler('resolveAnswerLink', () => ({ postId: ask.id }));
    await renderApp('/answer-link/Token1', { server, user });
    expect(await screen.findByText(ask.body)).toBeOnTheScreen();
  });

  test('to an ask can be answered without signing in', async () => {
    await renderApp('/answer-link/Token1', { server, user: null });
    await pressButton('Read and answer');
    expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringMatching(/\/a\/Token1$/), {
      browserPackage: Platform.select({ android: 'a.browser' }),
    });
  });
});

test('a picked file’s ticked places are added to the trip', async () => {
  const result = new Blob(['Name\nMarket\nZoo']);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result, canceled: false });
  server.setHandler('importPlaces', () => ({
    items: [{ title: 'Market' }, { title: 'Zoo' }],
    skipped: 0,
    skippedReasons: [],
  }));
  await renderApp(`/trips/${trip.id}/import`, { server, user });

  await pressButton('Choose a file');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Zoo/ }));
  await pressButton('Add 1 place');

  expect(await listItems(user, trip)).toMatchObject([{ title: 'Market' }]);
});

test('an export is handed to the share sheet as a file', async () => {
  await addItem(user, trip, { lat: 41.1, lng: -8.6 });
  server.setHandler('exportTrip', () => '<gpx/>');
  await renderApp(`/trips/${trip.id}`, { server, user });

  await pressButton('Trip options');
  await pressButton('Export');
  await pressButton(/GPX/);

  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  const file = new File(uri);
  expect([file.name, mimeType, file.textSync()]).toEqual([
    'Lisbon.gpx',
    'application/gpx+xml',
    '<gpx/>',
  ]);
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    async function pressBack() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await advanceTime(500);
    }

    test('closes a sheet and stays on its screen', async () => {
      await renderApp(`/trips/${trip.id}`, { server, user });
      await pressButton('Add');

      await pressBack();

      expect(screen.queryByText('Write a note')).toBeNull();
      expect(screen).toHavePathname(`/trips/${trip.id}`);
    });

    test('returns from a message’s tips to the message', async () => {
      await renderApp(deliverShare('text', '[14:02] Marta: The zoo'), { server, user });
      await pressButton('Find the tips');

      await pressBack();

      expect(screen.getByLabelText('Their message')).toBeOnTheScreen();
    });
  });
}
