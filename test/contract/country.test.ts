import { countryCodeSchema, findCountryByName } from '@wayword/contract/country';
import { expect, test } from 'vitest';

test.each([
  [' pt ', 'PT'],
  ['XK', 'XK'],
  ['ZZ', undefined],
])('the country code %j parses to %s', (text, expected) => {
  expect(countryCodeSchema.safeParse(text).data).toBe(expected);
});

test.each([
  ['portugal', 'PT'],
  ["cote d'ivoire", 'CI'],
  ['U.S.A.', 'US'],
  ['Lisbon', undefined],
])('the name %j is the country %s', (name, code) => {
  expect(findCountryByName(name)?.code).toBe(code);
});
