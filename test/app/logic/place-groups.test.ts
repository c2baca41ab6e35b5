import { randomUUID } from 'node:crypto';

import type { Answer } from '@wayword/contract/answer';
import { expect, test } from 'vitest';

import { groupTipsByPlace } from '@/features/asks/detail/place-groups';

function buildAnswer(
  guestName: string | null,
  placeNames: string[],
  authorId: string | null = null,
): Answer {
  const id = randomUUID();
  const tips = placeNames.map((placeName) => ({
    id: randomUUID(),
    answerId: id,
    placeName,
    note: '',
    url: null,
  }));
  return {
    id,
    askId: 'ask',
    authorId,
    author: null,
    guestName,
    body: '',
    source: 'link',
    tips,
    createdAt: '2027-05-01T10:00:00.000Z',
  };
}

function listPlaceCounts(answers: Answer[]) {
  return groupTipsByPlace(answers).map((place) => [place.mainTip.placeName, place.responderCount]);
}

test('groups names that differ in case, accents and punctuation under the earliest spelling', () => {
  const answers = [
    buildAnswer('Jo', ['PASTEIS DE BELEM!']),
    buildAnswer('Tom', ['pasteis-de-belem']),
    buildAnswer('Marta', ['Pastéis de Belém']),
  ];
  expect(listPlaceCounts(answers)).toEqual([['Pastéis de Belém', 3]]);
});

test('names a place by its most common spelling', () => {
  const answers = [
    buildAnswer('Jo', ['Cais das Ostras']),
    buildAnswer('Tom', ['Cais das Ostras']),
    buildAnswer('Marta', ['cais das ostras']),
  ];
  expect(listPlaceCounts(answers)).toEqual([['Cais das Ostras', 3]]);
});

test('sorts the most recommended place first, then the newest', () => {
  const answers = [
    buildAnswer('Jo', ['Tile museum']),
    buildAnswer('Tom', ['Tram 28', 'Cais']),
    buildAnswer('Marta', ['Cais']),
  ];
  expect(listPlaceCounts(answers)).toEqual([
    ['Cais', 2],
    ['Tile museum', 1],
    ['Tram 28', 1],
  ]);
});

test.each([
  ['a guest', [buildAnswer('marta', ['Cais']), buildAnswer('Marta', ['Cais'])]],
  ['a user', [buildAnswer(null, ['Cais'], 'user'), buildAnswer(null, ['Cais'], 'user')]],
])('counts %s who names a place twice once, and keeps both tips', (_, answers) => {
  const [place] = groupTipsByPlace(answers);
  expect(place?.responderCount).toBe(1);
  expect(place?.mentions).toHaveLength(2);
});

test('counts deleted accounts as separate people', () => {
  expect(listPlaceCounts([buildAnswer(null, ['Cais']), buildAnswer(null, ['Cais'])])).toEqual([
    ['Cais', 2],
  ]);
});

test('keeps different names without Latin letters apart', () => {
  expect(groupTipsByPlace([buildAnswer('Yui', ['一蘭', '一風堂', '🍜', '🍣'])])).toHaveLength(4);
});
