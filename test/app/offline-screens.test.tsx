import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createMemoryServer } from '../support/memory-server/memory-server';
import { advanceTime, renderApp } from '../support/native/render-app';
import { buildTip, createTip } from '../support/posts';

async function renderFeedWithTip() {
  const server = createMemoryServer();
  await createTip(await server.createUser(), { placeName: 'Senhora do Monte' });
  const app = await renderApp('/', { server });
  await screen.findByText('Senhora do Monte');
  return app;
}

test('a cold start with no connection shows the cached feed under the banner', async () => {
  const { device } = await renderFeedWithTip();
  await advanceTime(5000);
  device.setConnected(false);

  await renderApp('/', { device });

  expect(await screen.findByText('You’re offline.')).toBeOnTheScreen();
  expect(screen.getByText('Senhora do Monte')).toBeOnTheScreen();
});

test('a tip posted offline shows at once, marked, and loses the mark when it syncs', async () => {
  const { actions, setConnected } = await renderFeedWithTip();
  await setConnected(false);

  const photo = await actions.storePhoto({ uri: 'file:///picked.jpg', width: 4, height: 3 });
  act(
    () => void actions.createPost(buildTip({ placeName: 'The tile museum', photoIds: [photo.id] })),
  );

  expect(await screen.findByText('The tile museum')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  await setConnected(true);
  await advanceTime(2000);
  expect(screen.queryByText('Waiting to sync')).toBeNull();
  expect(screen.getByText('The tile museum')).toBeOnTheScreen();
});

test('the banner counts waiting changes and opens the list of them', async () => {
  const { actions, setConnected } = await renderFeedWithTip();
  await setConnected(false);
  act(() => void actions.createTrip({ title: 'Lisbon', destination: 'Lisbon' }));

  fireEvent.press(await screen.findByText('You’re offline. 1 change will sync later.'));

  expect(screen).toHavePathname('/pending-changes');
});
