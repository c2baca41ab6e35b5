import { randomUUID } from 'node:crypto';

import { newPostSchema } from '@wayword/contract/post-input';
import type { TripItem } from '@wayword/contract/trip-item';
import { expect, test } from 'vitest';

import { buildGuideDraft, listGuidePlaces } from '@/components/trip-guide/guide-draft';

import { buildItemModel, buildItemSource, buildTripModel } from '../../support/trip-models';

function buildDraft(items: TripItem[], trip = buildTripModel()) {
  return buildGuideDraft(trip, listGuidePlaces(items, 'sam'), randomUUID);
}

test('a draft holds a place’s name but no recommendation, note, picture or trip title', () => {
  const item = buildItemModel('Senhora do Monte', {
    sourceType: 'post',
    sourceId: 'post',
    source: buildItemSource(),
    note: 'Door code 4711',
    imageUrl: 'https://wayword.test/media/photo',
  });
  expect(buildDraft([item], buildTripModel({ title: 'Surprise for Mum' }))).toEqual({
    type: 'guide',
    status: 'draft',
    visibility: 'public',
    title: '5 days in Lisbon',
    body: '',
    city: 'Lisbon',
    country: 'PT',
    sections: [{ id: expect.any(String), heading: 'Senhora do Monte', body: '', tipId: null }],
  });
});

test.each<[string, Partial<TripItem>]>([
  ['a reminder', { sourceType: 'note' }],
  ['an article', { sourceType: 'web', url: 'https://example.com/' }],
  ['a saved guide', { sourceType: 'post', source: buildItemSource({ postType: 'guide' }) }],
])('%s is not a stop', (title, fields) => {
  expect(buildDraft([buildItemModel(title, fields)]).sections).toEqual([]);
});

test('links the author’s own tip', () => {
  const source = buildItemSource({ recommendations: [{ name: 'Sam', userId: 'sam', text: '' }] });
  const item = buildItemModel('Ferry', { sourceType: 'post', sourceId: 'own tip', source });
  expect(buildDraft([item]).sections).toMatchObject([{ tipId: 'own tip' }]);
});

test('a place that was planned twice is one stop', () => {
  expect(buildDraft([buildItemModel('Belém'), buildItemModel('belem')]).sections).toHaveLength(1);
});

test('the longest destination and 60 places still make a valid draft', () => {
  const items = Array.from({ length: 60 }, (_, index) => buildItemModel(`Place ${index}`));
  const draft = buildDraft(items, buildTripModel({ destination: 'x'.repeat(120), country: null }));
  expect(newPostSchema.safeParse({ ...draft, id: randomUUID() }).error).toBeUndefined();
});
