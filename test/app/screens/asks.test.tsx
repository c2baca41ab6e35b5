import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { createMemoryServer } from '../../support/memory-server/memory-server';
import { pressButton, pressText } from '../../support/native/interactions';
import { advanceTime, renderApp } from '../../support/native/render-app';
import { createAsk } from '../../support/posts';
import { createTrip } from '../../support/trips';

const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
beforeEach(() => share.mockClear());

async function renderComposerFromTrip() {
  const server = createMemoryServer();
  const user = await server.createUser();
  const trip = await createTrip(user, { country: 'PT' });
  const app = await renderApp(`/trips/${trip.id}`, { server, user });
  await pressButton('Ask for tips');
  fireEvent.changeText(screen.getByLabelText('Your question'), 'Where do we eat?');
  return app;
}

async function renderOwnAsk(fields?: object) {
  const server = createMemoryServer();
  const user = await server.createUser();
  const ask = await createAsk(user, fields);
  await renderApp(`/posts/${ask.id}`, { server, user });
  async function receiveAnswer() {
    act(() => void server.answerByLink(ask, 'Marta'));
    await screen.findByText('The tile museum');
    await advanceTime();
  }
  return { user, ask, receiveAnswer };
}

test('an ask from a trip needs only the question, and opens the share sheet once', async () => {
  const { user } = await renderComposerFromTrip();

  await pressButton('Ask and share the link');
  await advanceTime(2000);

  const {
    items: [ask],
  } = await user.call('listUserPosts', { params: { id: user.id } });
  expect(ask).toMatchObject({ city: 'Lisbon', travelFrom: '2031-05-03', travelTo: '2031-05-07' });
  expect(share.mock.calls).toEqual([[{ message: expect.stringContaining(ask!.answerUrl!) }]]);
});

test('an ask that is kept off the feed is private', async () => {
  const { server } = await renderComposerFromTrip();

  await pressText('Also post to the feed');
  await pressButton('Ask and share the link');

  expect([...server.state.posts.values()]).toMatchObject([{ visibility: 'private' }]);
});

test('an ask written offline is shared once it syncs', async () => {
  const { setConnected } = await renderComposerFromTrip();
  await setConnected(false);
  await pressButton('Ask when I’m back online');
  expect(screen.getByText(/its link comes when it syncs/)).toBeOnTheScreen();

  await setConnected(true);

  expect(await screen.findByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
  expect(share).toHaveBeenCalledTimes(1);
});

test('the share sheet does not interrupt someone who closed the link sheet while offline', async () => {
  const { setConnected } = await renderComposerFromTrip();
  await setConnected(false);
  await pressButton('Ask when I’m back online');
  await pressButton('Close');

  await setConnected(true);
  await pressButton('Share your ask');

  expect(await screen.findByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
  expect(share).not.toHaveBeenCalled();
});

test('closing the composer keeps the question', async () => {
  await renderComposerFromTrip();

  await pressButton('Close');
  await pressButton('Ask for tips');

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Where do we eat?');
});

test('an answer that appears on the open ask is marked read', async () => {
  const { user, receiveAnswer } = await renderOwnAsk();

  await receiveAnswer();

  expect((await user.call('listNotifications')).items).toMatchObject([{ read: true }]);
});

test('an ask can be closed and reopened', async () => {
  const { user, ask } = await renderOwnAsk();
  const getAsk = () => user.call('getPost', { params: { id: ask.id } });

  await pressButton('Ask options');
  await pressButton('Close ask');
  expect(await getAsk()).toMatchObject({ closed: true });

  await pressButton('Ask options');
  await pressButton('Reopen ask');
  expect(await getAsk()).toMatchObject({ closed: false });
});

test('a private ask can be posted to the feed only until it is answered', async () => {
  const { receiveAnswer } = await renderOwnAsk({ visibility: 'private' });
  await pressButton('Ask options');
  expect(screen.getByText('Post to the feed')).toBeOnTheScreen();
  await pressButton('Close');

  await receiveAnswer();
  await pressButton('Ask options');

  expect(screen.queryByText('Post to the feed')).toBeNull();
});

test('an answer is sent once its invalid link is corrected', async () => {
  const server = createMemoryServer();
  const asker = await server.createUser();
  const ask = await createAsk(asker);
  await renderApp(`/posts/${ask.id}`, { server });
  await pressButton('Answer');
  fireEvent.changeText(screen.getByLabelText('Place'), 'Senhora do Monte');

  fireEvent.changeText(screen.getByLabelText('Link (optional)'), 'not a link');
  await pressButton('Send answer');
  expect(screen.getByRole('alert')).toHaveTextContent(/must be a web address/);
  fireEvent.changeText(screen.getByLabelText('Link (optional)'), 'example.com');
  await pressButton('Send answer');

  const { items } = await asker.call('listAnswers', { params: { id: ask.id } });
  expect(items).toMatchObject([
    { tips: [{ placeName: 'Senhora do Monte', url: 'https://example.com/' }] },
  ]);
});
