import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import {
  listOwnPhotos,
  readExportLists,
} from '../../../services/api/src/postgres/account/account-export';
import { buildInputArbitrary, operations } from '../../support/openapi-requests';
import { buildPhotoForm, uploadPhoto } from '../../support/photos';
import { createPopulatedAccount, PRIVATE_MARKER } from '../../support/populated-account';
import { createAsk, createGuide } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';
import { addItem, createTrip } from '../../support/trips';

const seed = Number(process.env.PROPERTY_SEED ?? 20_270_503);
const runScale = Number(process.env.PROPERTY_SCALE ?? 1);

const server = setUpTestServer();
let protectedAccount;
let secretPattern;

beforeAll(async () => {
  protectedAccount = await createPopulatedAccount(server);
  const { ownTrip, privateAsk, friendAsk, friend } = protectedAccount;
  const answerTokens = [privateAsk, friendAsk].map(({ answerUrl }) => answerUrl.split('/').at(-1));
  const secrets = [PRIVATE_MARKER, friend.email, ownTrip.inviteToken, ...answerTokens];
  secretPattern = new RegExp(secrets.join('|'), 'i');
});

/** Reads the part of the protected account's data that no stranger's request may change. */
async function readProtectedData() {
  const { posts, trips, answersReceived } = await readExportLists(
    server.database,
    protectedAccount.user.id,
  );
  return {
    posts,
    trips,
    answersReceived,
    photos: await listOwnPhotos(server.database, protectedAccount.user.id),
  };
}

/** Creates a stranger, and string samples that mix the ids of both accounts. */
async function createStranger(operation) {
  const stranger = await server.createUser();
  const trip = await createTrip(stranger);
  const getIds = (...entities) => fc.constantFrom(...entities.map(({ id }) => id));
  const ownPosts = [await createAsk(stranger), await createGuide(stranger)];
  const ids = {
    users: getIds(stranger, protectedAccount.user),
    posts: getIds(
      ...ownPosts,
      protectedAccount.tip,
      protectedAccount.privateTip,
      protectedAccount.privateAsk,
    ),
    trips: getIds(trip, protectedAccount.ownTrip),
    items: getIds(await addItem(stranger, trip), protectedAccount.ownItem),
    answers: getIds(
      protectedAccount.receivedAnswer,
      protectedAccount.givenAnswer,
      ...protectedAccount.receivedAnswer.tips,
    ),
    photos: getIds(await uploadPhoto(stranger), protectedAccount.photo),
  };
  const anyId = fc.oneof(...Object.values(ids));
  const samplesByName = {
    id: fc.oneof({ arbitrary: fc.uuid({ version: 4 }), weight: 2 }, anyId),
    userId: ids.users,
    itemId: ids.items,
    answerId: ids.answers,
    photoIds: ids.photos,
    sourceId: fc.oneof(ids.posts, ids.answers),
    inviteToken: fc.constant(trip.inviteToken),
    token: fc.constantFrom(ownPosts[0].answerUrl.split('/').at(-1), 'a'.repeat(22)),
    refreshToken: fc.constant(stranger.refreshToken),
    email: fc.constant(stranger.email),
    code: fc.constant('123456'),
    country: fc.constant('PT'),
    // Link previews are requested for this server only.
    url: fc.constant(`${server.url}/healthz`),
  };
  const samplesByFormat = {
    uuid: anyId,
    date: fc.constantFrom('2027-05-03', '2027-05-07'),
    'date-time': fc.constant('2099-01-01T00:00:00Z'),
  };
  const text = fc.constantFrom('Lisbon', 'Where do we eat?', PRIVATE_MARKER.slice(0, -1));

  function getSamples(name, format, location) {
    if (location === 'path' && name === 'id') return ids[operation.path.split('/')[1]] ?? anyId;
    return samplesByName[name] ?? samplesByFormat[format] ?? text;
  }
  return { stranger, getSamples };
}

const uploadArbitrary = fc
  .tuple(fc.uint8Array(), fc.constantFrom(undefined, 'a\u0000b', 'x'.repeat(2_000)))
  .map(([bytes, id]) => ({ body: buildPhotoForm(Buffer.from(bytes), id) }));

test.each(operations)('$operationId neither fails nor leaks on any input', async (operation) => {
  const { stranger, getSamples } = await createStranger(operation);
  const isUpload = operation.requestBody?.content['multipart/form-data'];
  const inputs = isUpload ? uploadArbitrary : buildInputArbitrary(operation, getSamples);
  const runCount = operation.requestBody ? 40 : operation.parameters ? 15 : 1;
  const expectedData = await readProtectedData();

  await fc.assert(
    fc.asyncProperty(inputs, async (input) => {
      const { status, body } = await stranger.request(operation.operationId, input);
      expect(status).toBeLessThan(500);
      expect(JSON.stringify(body)).not.toMatch(secretPattern);
    }),
    { seed, numRuns: runCount * runScale, endOnFailure: true },
  );
  expect(await readProtectedData()).toEqual(expectedData);
});

test.each(operations.filter(({ security }) => security.length > 0))(
  '$operationId refuses a signed-out caller',
  async ({ operationId, parameters = [] }) => {
    const params = Object.fromEntries(
      parameters.map(({ name }) => [name, protectedAccount.tip.id]),
    );
    expect((await server.anonymous.request(operationId, { params })).status).toBe(401);
  },
);
