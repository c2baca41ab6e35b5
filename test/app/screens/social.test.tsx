import { fireEvent, screen } from 'expo-router/testing-library';

import { createMemoryServer } from '../../support/memory-server/memory-server';
import {
  pressButton,
  pressText,
  pullToRefresh,
  typeText,
  waitForTransitions,
} from '../../support/native/interactions';
import { renderApp } from '../../support/native/render-app';
import { createTip } from '../../support/posts';
import { listItems } from '../../support/trips';

async function createServerWithTip() {
  const server = createMemoryServer();
  const author = await server.createUser({ displayName: 'Inês Rocha', handle: 'ines' });
  const tip = await createTip(author, { placeName: 'Senhora do Monte' });
  return { server, author, tip };
}

describe('sheets', () => {
  test('an open sheet hides the screen below it from screen readers', async () => {
    await renderApp('/');

    await pressButton('Create');

    expect(screen.getByText('Write a guide')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Discover' })).toBeNull();
  });

  test('a menu action opens another sheet', async () => {
    const { server, author } = await createServerWithTip();
    await renderApp(`/users/${author.id}`, { server });

    await pressButton('More options');
    await pressButton('Report');

    expect(screen.getByRole('heading', { name: /^Report/ })).toBeOnTheScreen();
  });
});

describe('place field', () => {
  beforeEach(async () => {
    const { server } = await createServerWithTip();
    await renderApp('/asks/new', { server });
  });

  test('a suggestion fills the city and its country', async () => {
    await typeText('Destination', 'lis');

    await pressButton('Lisbon, Portugal');

    expect(screen.getByLabelText('Destination')).toHaveDisplayValue('Lisbon');
    expect(screen.getByLabelText('Country: Portugal')).toBeOnTheScreen();
  });

  test('a known city typed in full fills its country', async () => {
    await typeText('Destination', 'LISBON');

    expect(screen.getByLabelText('Country: Portugal')).toBeOnTheScreen();
  });

  test('another city drops the country that the previous text filled', async () => {
    await typeText('Destination', 'Porto, Portugal');

    await typeText('Destination', 'Lyon');

    expect(screen.getByLabelText('Choose a country')).toBeOnTheScreen();
  });

  test('a picked country stays while the city is typed', async () => {
    await pressButton('Choose a country');
    await typeText('Search countries', 'usa');
    fireEvent.press(screen.getByRole('radio', { name: 'United States' }));
    await waitForTransitions();

    await typeText('Destination', 'Lisbon');

    expect(screen.getByLabelText('Country: United States')).toBeOnTheScreen();
  });
});

describe('profile editor', () => {
  test('a saved bio shows on the profile', async () => {
    await renderApp('/profile');
    await pressButton('Edit profile');

    await typeText('Bio (optional)', 'Ask me about ferries.');
    await pressButton('Save changes');

    expect(screen).toHavePathname('/profile');
    expect(screen.getByText('Ask me about ferries.')).toBeOnTheScreen();
  });

  test('a taken handle is refused beside its field', async () => {
    const { server } = await createServerWithTip();
    await renderApp('/edit-profile', { server });

    await typeText('Handle', 'Ines');
    await pressButton('Save changes');

    expect(screen.getByHintText(/taken/)).toHaveDisplayValue('Ines');
  });

  test('closing with changes asks first', async () => {
    await renderApp('/edit-profile');
    await typeText('Bio (optional)', 'Half a thought');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});

describe('the feed', () => {
  test('shows a new post after a pull to refresh', async () => {
    const { server, author } = await createServerWithTip();
    await renderApp('/', { server });
    await createTip(author, { placeName: 'The tile museum' });

    await pullToRefresh();

    expect(screen.getByText('The tile museum')).toBeOnTheScreen();
  });

  test('shows only the selected category', async () => {
    const { server, author } = await createServerWithTip();
    await createTip(author, { placeName: 'Cais das Ostras', category: 'food' });
    await renderApp('/', { server });

    await pressText('Food');

    expect(screen.getByText('Cais das Ostras')).toBeOnTheScreen();
    expect(screen.queryByText('Senhora do Monte')).toBeNull();
  });

  test('drops a post that was found deleted', async () => {
    const { server, author, tip } = await createServerWithTip();
    await createTip(author, { placeName: 'The tile museum' });
    await renderApp('/', { server });
    await author.call('deletePost', { params: tip });

    await pressText('Senhora do Monte');
    await pressButton('Go to the feed');

    expect(screen.getByText('The tile museum')).toBeOnTheScreen();
    expect(screen.queryByText('Senhora do Monte')).toBeNull();
  });

  test('drops the posts of a profile that was found hidden', async () => {
    const { server } = await createServerWithTip();
    const { device } = await renderApp('/', { server });
    device.faults.inject('getUser', { type: 'refuse', code: 'not_found' });

    await pressText('Inês Rocha');
    await pressButton('Go back');

    expect(screen.getByText('Nothing to discover yet')).toBeOnTheScreen();
  });

  test('saves a tip to a new bucket-list trip in two presses', async () => {
    const { server, tip } = await createServerWithTip();
    const { user } = await renderApp('/', { server });

    await pressButton('Save: Senhora do Monte');
    await pressText('Start a bucket-list trip');

    const { items: trips } = await user.call('listTrips');
    expect(trips).toMatchObject([{ title: 'Lisbon', bucketList: true }]);
    expect(await listItems(user, trips[0])).toMatchObject([{ sourceId: tip.id }]);
  });
});

test('a search is offered again once the field is cleared', async () => {
  await renderApp('/search');
  await typeText('Search posts and people', 'ramen');
  fireEvent(screen.getByDisplayValue('ramen'), 'blur');
  await pressButton('Clear ramen');

  await pressButton('ramen');

  expect(screen.getByDisplayValue('ramen')).toBeOnTheScreen();
});

test('a profile shows new points after a pull to refresh', async () => {
  const { user } = await renderApp('/profile');
  await waitForTransitions();
  await createTip(user);

  await pullToRefresh();

  expect(screen.getByRole('button', { name: 'points' })).toHaveTextContent(/^10/);
});

test('a points entry opens its cause', async () => {
  const { server, author, tip } = await createServerWithTip();
  const points = await author.call('listPoints');
  const subject = { kind: 'post', id: tip.id, name: tip.placeName };
  server.setHandler('listPoints', () => ({ ...points, items: [{ ...points.items[0], subject }] }));
  await renderApp('/points', { server, user: author });

  await pressButton(/You published a tip/);

  expect(screen).toHavePathname(`/posts/${tip.id}`);
});

test('a follower can be followed back from the list', async () => {
  const { server, author } = await createServerWithTip();
  const user = await server.createUser();
  await author.call('followUser', { params: { id: user.id } });
  await renderApp(`/users/${user.id}/followers`, { server, user });

  await pressButton('Follow Inês Rocha');

  expect(await user.call('getUser', { params: { id: author.id } })).toMatchObject({
    isFollowing: true,
  });
});

test('an empty following list leads to search', async () => {
  const { server, author } = await createServerWithTip();
  await renderApp(`/users/${author.id}/following`, { server });

  await pressButton('Find travellers');

  expect(screen).toHavePathname('/search');
});

test('unblocking empties the blocked list', async () => {
  const { server, author } = await createServerWithTip();
  const user = await server.createUser();
  await user.call('blockUser', { params: { id: author.id } });
  await renderApp('/settings/blocked', { server, user });

  await pressButton('Unblock Inês Rocha');

  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
});

test('an unknown link leads to the feed', async () => {
  await renderApp('/no-such-screen');

  await pressButton('Go to the feed');

  expect(screen.getByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
});
