import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createMemoryServer } from '../../support/memory-server/memory-server';
import { pressButton, pressText, typeText } from '../../support/native/interactions';
import { advanceTime, renderApp } from '../../support/native/render-app';
import { buildTip, createGuide, createTip, updatePost } from '../../support/posts';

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

describe('a change that is not synced', () => {
  async function renderRefusedTrip() {
    const app = await renderApp('/pending-changes');
    app.device.faults.inject('createTrip', { type: 'refuse', code: 'limit_reached' }, 1);
    act(() => void app.actions.createTrip({ title: 'Lisbon', destination: 'Lisbon' }));
    await screen.findByText('Not synced · 1');
    return app;
  }

  test('is sent again on Retry', async () => {
    const { user } = await renderRefusedTrip();

    await pressButton('Retry');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
    expect((await user.call('listTrips')).items).toHaveLength(1);
  });

  test('is never sent after Discard is confirmed', async () => {
    const { user } = await renderRefusedTrip();

    await pressButton('Discard');
    await pressButton('Discard');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
    expect((await user.call('listTrips')).items).toEqual([]);
  });

  test('opens as a copy if it is a guide that another device changed', async () => {
    const server = createMemoryServer();
    const user = await server.createUser();
    const guide = await createGuide(user);
    await renderApp(`/guides/${guide.id}/edit`, { server, user });
    await typeText('Title', 'From the phone');
    await updatePost(user, guide, { title: 'From the tablet' });
    await pressButton('Save changes');

    await pressText('1 change didn’t sync.');
    await pressButton('Keep as a copy');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('From the phone (copy)');
  });
});
