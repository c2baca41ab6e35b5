import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { buildAnswer, buildGuide, buildTip, createAnswer, createAsk } from '../../support/posts';
import { saveToNewTrip } from '../../support/saves';
import { setUpTestServer } from '../../support/test-server';

const USER_COUNT = 3;
const server = setUpTestServer();

const userIndexArbitrary = fc.nat(USER_COUNT - 1);
const actionArbitrary = fc.record({
  kind: fc.constantFrom(
    'publish',
    'show',
    'hide',
    'delete',
    'savePost',
    'saveAnswerTips',
    'answer',
    'follow',
    'unfollow',
  ),
  actorIndex: userIndexArbitrary,
  targetIndex: userIndexArbitrary,
  postIndex: fc.nat(2),
});

/** The actions of one batch run at once. */
const batchesArbitrary = fc.array(fc.array(actionArbitrary, { minLength: 6, maxLength: 12 }), {
  minLength: 4,
  maxLength: 6,
});

/** Each user starts with a published tip, two posts to publish, and an ask with their own answer. */
async function createParticipant() {
  const user = await server.createUser();
  const posts = [buildTip(), buildTip(), buildGuide()];
  await user.call('createPost', { body: posts[0] });
  const ask = await createAsk(user);
  const [answerTip] = (await createAnswer(user, ask)).tips;
  return { ...user, posts, ask, answerTip, amountsByCause: new Map() };
}

/** Sends the action and, if it succeeds, records the expected points. */
async function runAction(users, { kind, actorIndex, targetIndex, postIndex }) {
  const [actor, target] = [users[actorIndex], users[targetIndex]];
  const [ownPost, targetPost] = [actor.posts[postIndex], target.posts[postIndex]];
  const tipAuthors = [target, users[postIndex]];
  const requests = {
    publish: () => actor.request('createPost', { body: ownPost }),
    show: () => actor.request('updatePost', { params: ownPost, body: { visibility: 'public' } }),
    hide: () => actor.request('updatePost', { params: ownPost, body: { visibility: 'private' } }),
    delete: () => actor.request('deletePost', { params: ownPost }),
    savePost: () => saveToNewTrip(actor, 'post', [targetPost]),
    saveAnswerTips: () =>
      saveToNewTrip(
        actor,
        'answerTip',
        tipAuthors.map((user) => user.answerTip),
      ),
    answer: () => actor.request('createAnswer', { params: target.ask, body: buildAnswer() }),
    follow: () => actor.request('followUser', { params: target }),
    unfollow: () => actor.request('unfollowUser', { params: target }),
  };
  const { status } = await requests[kind]();
  expect(status).toBeLessThan(500);
  if (status >= 400) return;

  if (kind === 'saveAnswerTips') {
    for (const author of tipAuthors.filter((user) => user !== actor)) {
      author.amountsByCause.set(`${actor.id} saved ${author.answerTip.id}`, 2);
    }
  }
  if (actor === target) return;
  if (kind === 'answer') actor.amountsByCause.set(`answered ${target.ask.id}`, 5);
  if (kind === 'follow') target.amountsByCause.set(`${actor.id} followed`, 1);
  if (kind === 'savePost' && targetPost.type === 'tip') {
    target.amountsByCause.set(`${actor.id} saved ${targetPost.id}`, 2);
  }
}

async function assertBalance(user) {
  const { items } = await user.call('listUserPosts', { params: user });
  const heldAmounts = items
    .filter((post) => post.visibility === 'public')
    .map((post) => ({ tip: 10, guide: 25, ask: 0 })[post.type]);
  const expected = [...heldAmounts, ...user.amountsByCause.values()].reduce(
    (sum, amount) => sum + amount,
  );
  const { balance } = await user.call('listPoints');
  const { entrySum } = await server.database.queryRequired(
    'SELECT coalesce(sum(amount), 0) AS "entrySum" FROM point_entries WHERE user_id = $1',
    [user.id],
  );
  expect({ balance, entrySum }).toEqual({ balance: expected, entrySum: expected });
}

/** Transactions are retried after a deadlock, which would otherwise hide a wrong lock order. */
function trackTransactionRetries() {
  const runTransaction = server.database.transaction;
  const retries = { count: 0 };
  vi.spyOn(server.database, 'transaction').mockImplementation((work) => {
    let hasRun = false;
    return runTransaction((transaction) => {
      if (hasRun) retries.count += 1;
      hasRun = true;
      return work(transaction);
    });
  });
  return retries;
}

test('concurrent actions award points once per cause, and each balance equals its entries', async () => {
  const retries = trackTransactionRetries();
  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const users = await Promise.all(Array.from({ length: USER_COUNT }, createParticipant));
    for (const actions of batches) {
      await Promise.all(actions.map((action) => runAction(users, action)));
      await Promise.all(users.map(assertBalance));
    }
  });
  await fc.assert(property, { seed: 20270503, numRuns: 10 });
  expect(retries.count).toBe(0);
});
