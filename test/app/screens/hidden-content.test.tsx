import { act, screen } from 'expo-router/testing-library';

import { createMemoryServer } from '../../support/memory-server/memory-server';
import { pressButton, pressText } from '../../support/native/interactions';
import { advanceTime, renderApp } from '../../support/native/render-app';
import { createTip } from '../../support/posts';
import { addItem, createSharedTrip } from '../../support/trips';

let server, user, author;

beforeEach(async () => {
  server = createMemoryServer();
  user = await server.createUser();
  author = await server.createUser({ displayName: 'Inês Rocha' });
});

test('a post that was found deleted leaves the feed', async () => {
  const tip = await createTip(author, { placeName: 'Senhora do Monte' });
  await createTip(author, { placeName: 'The tile museum' });
  await renderApp('/', { server, user });
  await screen.findByText('Senhora do Monte');
  await author.call('deletePost', { params: tip });

  await pressText('Senhora do Monte');
  await pressButton('Go to the feed');

  expect(screen.getByText('The tile museum')).toBeOnTheScreen();
  expect(screen.queryByText('Senhora do Monte')).toBeNull();
});

test('the posts of a profile that was found hidden leave the feed', async () => {
  await createTip(author, { placeName: 'Senhora do Monte' });
  const { device } = await renderApp('/', { server, user });
  device.faults.inject('getUser', { type: 'refuse', code: 'not_found' });

  await pressText('Inês Rocha');
  await pressButton('Go back');

  expect(screen).toHavePathname('/');
  expect(screen.queryByText('Senhora do Monte')).toBeNull();
});

test('an open trip closes when its member is removed', async () => {
  const trip = await createSharedTrip(author, user);
  await addItem(author, trip, { title: 'Ferry' });
  await renderApp(`/trips/${trip.id}`, { server, user });
  await pressText('Ferry');

  await act(() => author.call('removeMember', { params: { id: trip.id, userId: user.id } }));
  await advanceTime(1000);

  expect(screen.getByText('This trip isn’t here')).toBeOnTheScreen();
  expect(screen.queryByText('Ferry', { includeHiddenElements: true })).toBeNull();
});
