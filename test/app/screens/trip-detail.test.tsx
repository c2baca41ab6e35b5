import { addDays, lightFormat } from 'date-fns';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { createMemoryServer } from '../../support/memory-server/memory-server';
import { pressButton, pressText, typeText } from '../../support/native/interactions';
import { advanceTime, renderApp } from '../../support/native/render-app';
import { createGuide } from '../../support/posts';
import {
  addItem,
  createSharedTrip,
  createTrip,
  editItem,
  getTrip,
  listItems,
  removeItem,
} from '../../support/trips';

async function renderTrip() {
  const server = createMemoryServer();
  const [user, member] = [await server.createUser(), await server.createUser()];
  const trip = await createSharedTrip(user, member);
  const ferry = await addItem(user, trip, { title: 'Ferry', day: 1, lat: 38.7, lng: -9.1 });
  await addItem(user, trip, { title: 'Market', day: 1 });
  await renderApp(`/trips/${trip.id}`, { server, user });
  await screen.findByLabelText('Move: Ferry');

  async function listSyncedItems() {
    await advanceTime(1000);
    return listItems(member, trip);
  }
  return { member, trip, ferry, listSyncedItems };
}

test('the tick marks an item visited', async () => {
  const { listSyncedItems } = await renderTrip();

  fireEvent.press(screen.getByLabelText('Visited: Ferry'));

  expect(screen.getByLabelText('Visited: Ferry')).toBeChecked();
  expect(await listSyncedItems()).toMatchObject([{ visited: true }, { visited: false }]);
});

test('the move sheet puts an item on another day', async () => {
  const { listSyncedItems } = await renderTrip();

  fireEvent.press(screen.getByLabelText('Move: Ferry'));
  await advanceTime(500);
  fireEvent.press(screen.getByRole('radio', { name: /^Day 3/ }));

  expect(await listSyncedItems()).toContainEqual(
    expect.objectContaining({ title: 'Ferry', day: 3 }),
  );
});

test('Undo puts a removed item back where it was', async () => {
  const { listSyncedItems } = await renderTrip();
  await pressText('Ferry');
  await pressText('Remove from trip');
  expect(await listSyncedItems()).toHaveLength(1);

  await pressText('Undo');

  expect(await listSyncedItems()).toMatchObject([{ title: 'Ferry', day: 1 }, { title: 'Market' }]);
});

test('a numbered marker leads to the platform’s maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderTrip();
  await pressText('Map');

  // Without a maps key, Android lists the numbered pins in place of the map.
  fireEvent.press(screen.getAllByText('1')[0]!);
  await advanceTime(500);
  await pressText('Open in maps');

  expect(openUrl).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?q=Ferry&ll=38.7,-9.1'
      : 'geo:38.7,-9.1?q=38.7,-9.1(Ferry)',
  );
});

test('the edit form offers back the title that another member replaced', async () => {
  const { member, ferry, listSyncedItems } = await renderTrip();
  await act(() => editItem(member, ferry, { title: 'Boat' }));
  await advanceTime(1000);

  await pressText('Boat');
  await pressText('Edit');
  await pressText('Restore title');
  await pressText('Save');

  expect(await listSyncedItems()).toMatchObject([{ title: 'Ferry' }, { title: 'Market' }]);
});

test('a note typed while another member removes the item is kept for its author', async () => {
  const { member, ferry } = await renderTrip();
  await pressText('Ferry');
  await pressText('Edit');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Sit on the left');
  await act(() => removeItem(member, ferry));
  await advanceTime(1000);

  await pressText('Save');
  await pressText('1 change didn’t sync.');

  expect(screen.getByText('Note: Sit on the left')).toBeOnTheScreen();
});

test('a short plan that opens at today also shows the earlier days', async () => {
  const server = createMemoryServer();
  const user = await server.createUser();
  const [startDate, endDate] = [-2, 2].map((dayOffset) =>
    lightFormat(addDays(new Date(), dayOffset), 'yyyy-MM-dd'),
  );
  const trip = await createTrip(user, { startDate, endDate });
  await addItem(user, trip, { title: 'Ferry', day: 1 });

  await renderApp(`/trips/${trip.id}`, { server, user });

  expect(await screen.findByText('Ferry')).toBeOnTheScreen();
});

test('a link that no app opens says so', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
  const { member, trip } = await renderTrip();
  const link = { sourceType: 'web', title: 'Rooftop bars', url: 'https://blog.example/bars' };
  await act(() => addItem(member, trip, link));

  await pressText('Rooftop bars');
  await pressText('blog.example');

  expect(screen.getByText('We couldn’t find an app to open that.')).toBeOnTheScreen();
});

test('a missing category is added from the category view', async () => {
  const { listSyncedItems } = await renderTrip();

  await pressText('By category');
  await pressButton('Add category: Ferry');
  await pressText('Activity');

  expect((await listSyncedItems())[0].category).toBe('activity');
});

test('a saved guide opens as itself', async () => {
  const { member, trip } = await renderTrip();
  const guide = await createGuide(member);
  const item = await act(() => addItem(member, trip, { sourceType: 'post', sourceId: guide.id }));

  await pressText(item.title);

  expect(screen).toHavePathname(`/posts/${guide.id}`);
});

test('saving the trip form keeps a field that another member changed while it was open', async () => {
  const { member, trip } = await renderTrip();
  await pressButton('Trip options');
  await pressButton('Edit trip');
  await act(() => member.call('updateTrip', { params: trip, body: { bucketList: true } }));

  await typeText('Title (optional)', 'Spring break');
  await pressButton('Save changes');

  expect(await getTrip(member, trip)).toMatchObject({ title: 'Spring break', bucketList: true });
});
