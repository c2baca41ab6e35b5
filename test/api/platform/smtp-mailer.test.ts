import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';

import { listen } from '../../../dev/server/listen';
import { createLogger } from '../../../services/api/src/logger';
import { createSmtpMailer } from '../../../services/api/src/mail/smtp-mailer';
import { ServiceUnavailableError } from '../../../services/api/src/service-unavailable-error';

const refusalCodesByAddress = { 'unknown@example.test': 550, 'busy@example.test': 451 };

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, callback) =>
    password === 'p@ss/word' ? callback(null, { user: username }) : callback(new Error('Refused')),
  onRcptTo({ address }, _session, callback) {
    const responseCode = refusalCodesByAddress[address];
    callback(responseCode && Object.assign(new Error(`<${address}>: refused`), { responseCode }));
  },
});
const port = await listen(smtp.server);
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

function sendMail(to, password = 'p@ss/word') {
  const smtpUrl = `smtp://wayword:${encodeURIComponent(password)}@127.0.0.1:${port}`;
  return createSmtpMailer(smtpUrl, 'hello@wayword.test').send({ to, subject: 'Hi', text: 'Hello' });
}

test('the mailer signs in with the percent-encoded password of its URL', async () => {
  expect(await sendMail('mia@example.test')).toBe('accepted');
});

test('a recipient that is refused permanently is reported as rejected', async () => {
  expect(await sendMail('unknown@example.test')).toBe('rejected');
});

test('a temporary refusal is an outage', async () => {
  await expect(sendMail('busy@example.test')).rejects.toThrow(ServiceUnavailableError);
});

test('a wrong password is an outage and not a rejected recipient', async () => {
  await expect(sendMail('mia@example.test', 'wrong')).rejects.toThrow(ServiceUnavailableError);
});

test('a refusal that quotes the recipient is logged without the address', async () => {
  let log = '';
  const logger = createLogger('warn', { write: (line) => void (log += line) });
  await sendMail('busy@example.test').catch((error) => logger.warn({ err: error }));
  expect(log).toContain('451');
  expect(log).not.toContain('busy@example.test');
});
