import { expect, test } from 'vitest';

import { isConnectionAllowed } from '../../../services/api/src/unfurl/address-policy';

test.each([
  '0.0.0.0',
  '10.1.2.3',
  '100.64.0.1',
  '127.0.0.1',
  '169.254.1.1',
  '172.31.255.255',
  '192.168.0.1',
  '198.18.0.1',
  '224.0.0.1',
  '255.255.255.255',
  '::',
  '::1',
  '::7f00:1',
  '::ffff:10.1.2.3',
  '64:ff9b::a01:203',
  '2002:a01:203::1',
  'fd00::1',
  'fe80::1',
  'fec0::1',
])('%s is not public', (address) => {
  expect(isConnectionAllowed(address, 443, [])).toBe(false);
});

test.each(['172.32.0.1', '::ffff:172.32.0.1', '2a00::1'])('%s is public', (address) => {
  expect(isConnectionAllowed(address, 443, [])).toBe(true);
});

test('a public address is allowed only on the web ports', () => {
  const allowedPorts = [22, 25, 80, 443, 5432].filter((port) =>
    isConnectionAllowed('172.32.0.1', port, []),
  );
  expect(allowedPorts).toEqual([80, 443]);
});

test.each([
  ['10.1.2.3', true],
  ['::ffff:10.1.2.3', true],
  ['fd00::1', true],
  ['10.2.0.1', false],
])('with allowed networks, %s on any port is allowed: %s', (address, expected) => {
  expect(isConnectionAllowed(address, 8080, ['10.1.0.0/16', 'fd00::/8'])).toBe(expected);
});
