import { excludeSavedPlaces } from '@wayword/contract/place-import';
import { expect, test } from 'vitest';

const SAVED_ITEM = { title: 'Café Azul', url: 'https://azul.example/', lat: 41.1, lng: -8.6 };

test.each([
  ['the same title and link', { title: 'cafe azul', url: 'https://azul.example/' }],
  ['the same title and pin', { title: 'Café Azul', lat: 41.1000001, lng: -8.6 }],
  ['only the same title', { title: 'Café Azul' }],
])('a place with %s is left out', (_description, place) => {
  expect(excludeSavedPlaces([place], [SAVED_ITEM])).toEqual([]);
});

test.each([
  ['another title at the same pin', { title: 'Rooftop', lat: 41.1, lng: -8.6 }],
  ['the same title at another pin', { title: 'Café Azul', lat: 41.2, lng: -8.6 }],
  ['the same title and another link', { title: 'Café Azul', url: 'https://other.example/' }],
])('a place with %s is kept', (_description, place) => {
  expect(excludeSavedPlaces([place], [SAVED_ITEM])).toEqual([place]);
});
