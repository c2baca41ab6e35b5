import { beforeEach, describe, expect, test } from 'vitest';

import { blockUser } from '../../support/people';
import { uploadPhoto } from '../../support/photos';
import {
  buildAnswerTip,
  createAnswer,
  createAsk,
  createGuide,
  createTip,
  updatePost,
} from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';
import {
  addItem,
  buildItem,
  createSharedTrip,
  createTrip,
  listItems,
  removeItem,
} from '../../support/trips';

const MAP_LINK = 'https://maps.apple.com/?ll=38.7,-9.1&q=Museum';
const server = setUpTestServer();
let owner, editor, author, trip;

beforeEach(async () => {
  [owner, editor, author] = await Promise.all([1, 2, 3].map(() => server.createUser()));
  trip = await createSharedTrip(owner, editor);
});

async function getPoints(user) {
  return (await user.call('getAccount')).points;
}

async function listPostIds(member) {
  const page = await member.call('listTripPosts', { params: trip });
  return page.items.map((post) => post.id);
}

describe('a saved post', () => {
  let tip, item;

  beforeEach(async () => {
    tip = await createTip(author, { category: 'food', budgetBand: 2, lat: 38.7, lng: -9.1 });
    item = await addItem(owner, trip, { sourceType: 'post', sourceId: tip.id, note: 'Friday' });
  });

  test('is read with its place, text and author', () => {
    expect(item).toMatchObject({ title: tip.placeName, category: 'food', lat: 38.7, lng: -9.1 });
    expect(item.source).toEqual({
      postId: tip.id,
      postType: 'tip',
      budgetBand: 2,
      recommendations: [{ name: author.displayName, userId: author.id, text: tip.body }],
    });
  });

  test('shows the post’s current text and photo', async () => {
    const photo = await uploadPhoto(author);
    await updatePost(author, tip, { body: 'Closed on Mondays.', photoIds: [photo.id] });
    expect(await listItems(editor, trip)).toMatchObject([
      { imageUrl: photo.cardUrl, source: { recommendations: [{ text: 'Closed on Mondays.' }] } },
    ]);
  });

  test('is listed with the trip’s posts', async () => {
    expect(await listPostIds(editor)).toEqual([tip.id]);
  });

  test.each([
    ['deleted', () => author.call('deletePost', { params: tip })],
    ['made private', () => updatePost(author, tip, { visibility: 'private' })],
    ['blocked', () => blockUser(author, editor)],
  ])('keeps only its place and the members’ note once it is %s', async (_change, hidePost) => {
    await hidePost();
    expect(await listItems(editor, trip)).toEqual([{ ...item, source: null }]);
    expect(await listPostIds(editor)).toEqual([]);
  });

  test('stays whole for a member whom a block does not concern', async () => {
    await blockUser(author, editor);
    expect(await listItems(owner, trip)).toEqual([item]);
  });

  test('awards points to its author once per saver', async () => {
    const source = { sourceType: 'post', sourceId: tip.id };
    await addItem(owner, await createTrip(owner), source);
    await addItem(editor, trip, source);
    expect(await getPoints(author)).toBe(10 + 2 + 2);
  });

  test('awards no points when another member restores it', async () => {
    await removeItem(editor, item);
    await addItem(editor, trip, { sourceType: 'post', restoresItemId: item.id });
    expect(await getPoints(author)).toBe(10 + 2);
  });

  test('stays beside another member’s save of the same post', async () => {
    await addItem(editor, trip, { sourceType: 'post', sourceId: tip.id });
    expect(await listItems(owner, trip)).toHaveLength(2);
  });
});

test('a saved guide is titled after its city, not with its author’s text', async () => {
  const guide = await createGuide(author);
  const item = await addItem(owner, trip, { sourceType: 'post', sourceId: guide.id });
  expect(item).toMatchObject({
    title: 'Guide to Lisbon',
    source: { postId: guide.id, postType: 'guide' },
  });
});

test('another user’s private post cannot be saved', async () => {
  const tip = await createTip(author, { visibility: 'private' });
  const body = buildItem({ sourceType: 'post', sourceId: tip.id });
  expect((await owner.request('addItem', { params: trip, body })).status).toBe(404);
});

test('saving one’s own private post does not show its text to the members', async () => {
  const tip = await createTip(owner, { visibility: 'private' });
  await addItem(owner, trip, { sourceType: 'post', sourceId: tip.id });
  expect(await listItems(editor, trip)).toMatchObject([{ title: tip.placeName, source: null }]);
});

describe('a tip saved from a private ask', () => {
  let ask, answer, item;

  beforeEach(async () => {
    ask = await createAsk(owner);
    answer = await createAnswer(author, ask, { tips: [buildAnswerTip({ url: MAP_LINK })] });
    await createAnswer(editor, ask, {
      tips: [
        buildAnswerTip({ placeName: 'the TILE muséum!', note: 'Go early.' }),
        buildAnswerTip({ placeName: 'Zoo' }),
      ],
    });
    await updatePost(owner, ask, { visibility: 'private' });
    item = await addItem(owner, trip, { sourceType: 'answerTip', sourceId: answer.tips[0].id });
  });

  test('takes its name from the tip and its pin from the tip’s map link', () => {
    expect(item).toMatchObject({ title: 'The tile museum', url: MAP_LINK, lat: 38.7, lng: -9.1 });
  });

  test('shows everyone’s text on that place, the saved tip first', () => {
    expect(item.source.recommendations).toEqual([
      { name: author.displayName, userId: author.id, text: 'For a rainy day.' },
      { name: editor.displayName, userId: editor.id, text: 'Go early.' },
    ]);
  });

  test('is read by the members, who still cannot open the ask', async () => {
    expect(await listItems(editor, trip)).toEqual([
      { ...item, source: { ...item.source, postId: null } },
    ]);
    expect(await listPostIds(editor)).toEqual([]);
  });

  test('lists the ask with the asker’s trip posts', async () => {
    expect(await listPostIds(owner)).toEqual([ask.id]);
  });

  test('cannot be saved onward by a member', async () => {
    const body = buildItem({ sourceType: 'answerTip', sourceId: item.sourceId });
    const reply = await editor.request('addItem', { params: await createTrip(editor), body });
    expect(reply.status).toBe(404);
  });

  test('keeps its text when a member removes and restores it', async () => {
    await removeItem(editor, item);
    const restored = await addItem(editor, trip, {
      sourceType: 'answerTip',
      restoresItemId: item.id,
    });
    expect(restored.source.recommendations).toEqual(item.source.recommendations);
  });

  test('awards points to the tip’s author', async () => {
    expect(await getPoints(author)).toBe(5 + 2);
  });

  test('leaves out the text of someone whom the viewer blocked', async () => {
    await blockUser(owner, editor);
    const [{ source }] = await listItems(owner, trip);
    expect(source.recommendations.map(({ userId }) => userId)).toEqual([author.id]);
  });

  test.each([
    ['the ask is deleted', () => owner.call('deletePost', { params: ask })],
    [
      'the answer is removed',
      () => owner.call('removeAnswer', { params: { id: ask.id, answerId: answer.id } }),
    ],
    ['its author is blocked', () => blockUser(editor, author)],
    ['the asker is blocked', () => blockUser(editor, owner)],
  ])('keeps only its name and pin once %s', async (_change, hideTip) => {
    await hideTip();
    expect(await listItems(editor, trip)).toEqual([{ ...item, source: null, url: null }]);
  });
});

test('a tip saved from someone else’s ask is hidden when that ask becomes private', async () => {
  const ask = await createAsk(author);
  const answer = await createAnswer(editor, ask);
  await addItem(owner, trip, { sourceType: 'answerTip', sourceId: answer.tips[0].id });
  await updatePost(author, ask, { visibility: 'private' });
  expect(await listItems(owner, trip)).toMatchObject([{ source: null }]);
});
