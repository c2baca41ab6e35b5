import { describe, expect, test } from 'vitest';

import { formatPlace, parsePlaceText, searchCountries } from '@/components/place/place-text';

describe('parsePlaceText', () => {
  test.each([
    ['Lisbon, Portugal', 'Lisbon', 'PT'],
    ['Lisbon ,PORTUGAL ', 'Lisbon', 'PT'],
    ['Portland, Oregon, USA', 'Portland, Oregon', 'US'],
    ['京都，Japan', '京都', 'JP'],
    ['Prizren, Kosovo', 'Prizren', 'XK'],
    ['Japan', 'Japan', 'JP'],
    ['Washington, D.C.', 'Washington, D.C.', null],
    ['Lisbon', 'Lisbon', null],
    ['', '', null],
  ])('reads "%s" as "%s" in %s', (text, city, country) => {
    expect(parsePlaceText(text)).toEqual({ city, country });
  });
});

describe('searchCountries', () => {
  test('lists prefix matches first', () => {
    expect(searchCountries('oman').map(({ name }) => name)).toEqual(['Oman', 'Romania']);
  });

  test('ignores case and accents', () => {
    expect(searchCountries('CURACAO').map(({ code }) => code)).toEqual(['CW']);
  });

  test('matches other names of a country', () => {
    expect(searchCountries('great britain').map(({ code }) => code)).toEqual(['GB']);
  });
});

describe('formatPlace', () => {
  test.each([
    ['Lisbon', 'PT', 'Lisbon, Portugal'],
    ['Singapore', 'SG', 'Singapore'],
    ['The Alps', null, 'The Alps'],
  ])('formats %s in %s as "%s"', (city, country, expected) => {
    expect(formatPlace({ city, country })).toBe(expected);
  });
});
