import { expect, test } from 'vitest';

import { createLogger } from '../../../services/api/src/logger';
import { createAsk, submitAnswerForm } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';
import { createTrip } from '../../support/trips';

let log = '';
const logger = createLogger('debug', { write: (line) => void (log += line) });
const server = setUpTestServer({ logger });

test('requests are logged by route, without tokens or addresses', async () => {
  const user = await server.createUser();
  const { answerUrl } = await createAsk(user);
  const trip = await createTrip(user);
  await server.openEvents(user);
  await submitAnswerForm(answerUrl);
  await Promise.all(
    [trip.inviteUrl, `${answerUrl}/more`, `${answerUrl}%E0`].map((url) => fetch(url)),
  );
  await user.call('joinTrip', { params: trip });
  await user.call('signOut', { body: { refreshToken: user.refreshToken } });

  expect(log).toContain('"route":"/trips/join/:inviteToken"');
  const linkTokens = [answerUrl.split('/').at(-1), trip.inviteToken];
  for (const secret of [...linkTokens, user.accessToken, user.refreshToken, user.email]) {
    expect(log).not.toContain(secret);
  }
});

test('a database error is logged without the values of its row', async () => {
  const { email } = await server.signIn();
  await server.database
    .execute('INSERT INTO users (id, email) VALUES (gen_random_uuid(), $1)', [email])
    .catch((error) => logger.error({ err: error }));
  expect(log).toContain('users_email_key');
  expect(log).not.toContain(email);
});
