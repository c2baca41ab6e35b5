import { screen } from 'expo-router/testing-library';

import { createMemoryServer } from '../../support/memory-server/memory-server';
import { pressButton, pressButtonTwice, typeText } from '../../support/native/interactions';
import { renderApp } from '../../support/native/render-app';
import { buildSection, createGuide, createTip } from '../../support/posts';
import { addItem, createTrip, listItems } from '../../support/trips';

let server, user;

beforeEach(async () => {
  server = createMemoryServer();
  user = await server.createUser();
});

test('the new trip screen creates one trip', async () => {
  await renderApp('/trips/new', { server, user });
  await typeText('Destination', 'Porto');

  await pressButtonTwice('Create trip');

  expect((await user.call('listTrips')).items).toHaveLength(1);
});

test('the new trip sheet creates one trip', async () => {
  await renderApp('/save', { server, user });
  await pressButton('New trip');
  await typeText('Destination', 'Porto');

  await pressButtonTwice('Create trip');

  expect((await user.call('listTrips')).items).toHaveLength(1);
});

test('the note form adds one note each time it opens', async () => {
  const trip = await createTrip(user);
  await renderApp(`/trips/${trip.id}`, { server, user });

  for (const title of ['Flat keys', 'Ferry times']) {
    await pressButton('Add');
    await pressButton(/^Write a note/);
    await typeText('Title', title);
    await pressButtonTwice('Add to trip');
  }

  expect(await listItems(user, trip)).toMatchObject([
    { title: 'Flat keys' },
    { title: 'Ferry times' },
  ]);
});

test('a pasted message adds each tip once', async () => {
  const trip = await createTrip(user);
  await renderApp('/paste-message?text=The%20zoo', { server, user });
  await typeText('Their name', 'Marta');
  await pressButton('Find the tips');

  await pressButtonTwice('Save 1 tip to Lisbon');

  expect(await listItems(user, trip)).toHaveLength(1);
});

test('a past trip’s card creates one draft, and opens it again later', async () => {
  const trip = await createTrip(user, { startDate: '2020-05-03', endDate: '2020-05-07' });
  await addItem(user, trip, { category: 'food', visited: true });
  await renderApp('/trips', { server, user });

  await pressButtonTwice('Turn into a guide');
  await pressButton('Close');
  await pressButton('Turn into a guide');

  expect(server.state.posts.size).toBe(1);
  expect(screen.getByLabelText('Heading')).toHaveDisplayValue('Lunch');
});

test('a post card opens one screen', async () => {
  await createTip(user, { placeName: 'Senhora do Monte' });
  await renderApp('/profile', { server, user });

  await pressButtonTwice(/^Tip/);
  await pressButton('Back');

  expect(screen).toHavePathname('/profile');
});

test('a guide’s linked tip opens one screen above the guide', async () => {
  const tip = await createTip(user);
  const guide = await createGuide(user, { sections: [buildSection({ tipId: tip.id })] });
  await renderApp(`/posts/${guide.id}`, { server, user });

  await pressButtonTwice(/^Cais das Ostras/);
  await pressButton('Back');

  expect(screen).toHavePathname(`/posts/${guide.id}`);
});
