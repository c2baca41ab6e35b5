import { expect, test } from 'vitest';

import { parseSettings } from '../../../services/api/src/settings';

const required = {
  DATABASE_URL: 'postgres://localhost/wayword',
  PUBLIC_URL: 'https://wayword.example/',
  SMTP_URL: 'smtps://user:password@mail.example',
  MAIL_FROM: 'Wayword <hello@wayword.example>',
};

test('optional features are off by default', () => {
  expect(parseSettings(required)).toMatchObject({
    trustedProxies: [],
    oidcProviders: [],
    unfurlAllowedNetworks: [],
    mapTileUrl: undefined,
    s3: undefined,
  });
});

test('PUBLIC_URL loses its trailing slash', () => {
  expect(parseSettings(required).publicUrl).toBe('https://wayword.example');
});

test('the contact address defaults to the sender', () => {
  expect(parseSettings(required).contactEmail).toBe('hello@wayword.example');
});

test('a blank value counts as unset', () => {
  expect(parseSettings({ ...required, PORT: '', S3_BUCKET: ' ' })).toEqual(parseSettings(required));
});

test.each(Object.keys(required))('a missing %s is named', (name) => {
  expect(() => parseSettings({ ...required, [name]: undefined })).toThrow(`${name} is required`);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/wayword'],
  ['PUBLIC_URL', 'wayword.example'],
  ['PUBLIC_URL', 'https://example.com/wayword'],
  ['SMTP_URL', 'mail.example:25'],
  ['MAIL_FROM', 'Wayword'],
  ['PORT', '70000'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'sometimes'],
  ['OIDC_PROVIDERS', '[{'],
  ['OIDC_PROVIDERS', '[{"id":"example"}]'],
  ['MAP_TILE_URL', 'https://tiles.example/map.png'],
  ['UNFURL_ALLOWED_NETWORKS', '10.0.0.0/8, intranet'],
  ['IOS_APP_ID', 'app.wayword'],
  ['ANDROID_APP_FINGERPRINTS', 'AB:CD'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseSettings({ ...required, [name]: value })).toThrow(name);
});

test('one S3 setting requires the others', () => {
  expect(() => parseSettings({ ...required, S3_BUCKET: 'photos' })).toThrow(
    'S3_ENDPOINT is required',
  );
});

test('an error does not repeat the value, which may hold a password', () => {
  expect(() => parseSettings({ ...required, SMTP_URL: 'imap://user:hunter2@host' })).toThrow(
    /^(?!.*hunter2)/,
  );
});
