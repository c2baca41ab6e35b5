import {
  buildItemFields,
  getAnswerTipItemDefaults,
  hasProvisionalTitle,
} from '@wayword/contract/item-creation';
import { POSITION_STEP } from '@wayword/contract/item-position';
import { expect, test } from 'vitest';

const PAGE_LINK = 'https://www.example.com/menu/';
const MAP_LINK = 'https://maps.apple.com/?ll=41.1,-8.6&q=Casa+Azul';

function buildFields(input, context = {}) {
  return buildItemFields(
    { id: 'item', sourceType: 'web', updatedAt: '2027-01-01T00:00:00.000Z', ...input },
    { trip: { startDate: '2027-05-03', endDate: '2027-05-05' }, lastPosition: 5, ...context },
  );
}

test.each([
  [{ url: MAP_LINK, title: 'Dinner' }, 'Dinner'],
  [{ url: MAP_LINK, fallbackTitle: 'Look' }, 'Casa Azul'],
  [{ url: PAGE_LINK, fallbackTitle: 'Best tascas' }, 'Best tascas'],
  [{ url: PAGE_LINK }, 'example.com/menu'],
  [{ sourceType: 'note', note: 'Flat keys\nSecond bell' }, 'Flat keys'],
])('%j is titled %s', (input, title) => {
  expect(buildFields(input).title).toBe(title);
});

test('a map link pins the item', () => {
  expect(buildFields({ url: MAP_LINK })).toMatchObject({ lat: 41.1, lng: -8.6 });
});

test('a given pin at 0, 0 wins over the pin of a map link', () => {
  expect(buildFields({ url: MAP_LINK, lat: 0, lng: 0 })).toMatchObject({ lat: 0, lng: 0 });
});

test('an answer tip gives its place name and the pin of its map link', () => {
  const defaults = getAnswerTipItemDefaults({ placeName: 'The blue house', url: MAP_LINK });
  const fields = buildFields({ sourceType: 'answerTip', sourceId: 'tip' }, { defaults });
  expect(fields).toMatchObject({ title: 'The blue house', lat: 41.1, lng: -8.6, url: null });
});

test('an item without a position goes last', () => {
  expect(buildFields({ url: PAGE_LINK }).position).toBe(5 + POSITION_STEP);
});

test('a day past the end of the trip becomes no day', () => {
  expect(buildFields({ url: PAGE_LINK, day: 4 }).day).toBeNull();
});

test.each([
  [{ url: PAGE_LINK }, true],
  [{ url: PAGE_LINK, title: 'Typed' }, false],
  [{ url: MAP_LINK }, false],
])('%j waits for a preview title: %s', (input, expected) => {
  expect(hasProvisionalTitle({ sourceType: 'web', ...input })).toBe(expected);
});
