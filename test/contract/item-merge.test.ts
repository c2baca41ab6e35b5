import { mergeItemEdit } from '@wayword/contract/item-merge';
import { expect, test } from 'vitest';

function createInstant(minute) {
  return new Date(Date.UTC(2027, 0, 1, 12, minute)).toISOString();
}

const NOW = createInstant(30);
const ITEM = {
  title: 'Lunch',
  note: 'Book ahead',
  category: null,
  lat: null,
  lng: null,
  day: null,
  position: 1,
  visited: false,
  replacedTitle: null,
  replacedNote: null,
  updatedAt: createInstant(0),
  fieldEditedAt: {},
  titleEditedBy: 'ana',
  noteEditedBy: 'ana',
};

function mergeEdit(item, editorId, minute, changes) {
  const edit = { ...changes, updatedAt: createInstant(minute) };
  return mergeItemEdit(item, edit, { editorId, now: NOW });
}

test('an edit changes only the fields that it sends', () => {
  const { item, applied } = mergeEdit(ITEM, 'ben', 1, { visited: true });
  expect(applied).toBe(true);
  expect(item).toMatchObject({ title: 'Lunch', visited: true, updatedAt: createInstant(1) });
});

test('replaying an edit changes nothing', () => {
  const first = mergeEdit(ITEM, 'ben', 1, { title: 'Dinner' });
  expect(mergeEdit(first.item, 'ben', 1, { title: 'Dinner' })).toEqual(first);
});

test('a timestamp from the future is capped at now', () => {
  expect(mergeEdit(ITEM, 'ben', 24 * 60, { visited: true }).item.updatedAt).toBe(NOW);
});

test('an earlier edit of the same field is refused as a conflict', () => {
  const { item } = mergeEdit(ITEM, 'ana', 2, { title: 'Later' });
  expect(mergeEdit(item, 'ben', 1, { title: 'Earlier' })).toEqual({
    item,
    applied: false,
    conflictingFields: ['title'],
  });
});

test('an earlier edit of another field is refused without a conflict', () => {
  const { item } = mergeEdit(ITEM, 'ana', 2, { title: 'Later' });
  const result = mergeEdit(item, 'ben', 1, { visited: true });
  expect(result).toMatchObject({ applied: false, conflictingFields: [] });
});

test('a restamped edit of another field applies', () => {
  const { item } = mergeEdit(ITEM, 'ana', 2, { title: 'Later' });
  const result = mergeEdit(item, 'ben', 3, { visited: true, editedAt: createInstant(1) });
  expect(result.item).toMatchObject({ title: 'Later', visited: true });
});

test('restamping does not let an earlier edit beat a later one on the same field', () => {
  const { item } = mergeEdit(ITEM, 'ana', 2, { title: 'Later' });
  const result = mergeEdit(item, 'ben', 3, { title: 'Earlier', editedAt: createInstant(1) });
  expect(result).toMatchObject({ applied: false, conflictingFields: ['title'] });
});

test('two edits that set the same value do not conflict', () => {
  const { item } = mergeEdit(ITEM, 'ana', 2, { visited: true });
  expect(mergeEdit(item, 'ben', 1, { visited: true }).conflictingFields).toEqual([]);
});

test('a pin conflicts as a pair', () => {
  const { item } = mergeEdit(ITEM, 'ana', 2, { lat: 1, lng: 2 });
  expect(mergeEdit(item, 'ben', 1, { lat: 1, lng: 3 }).conflictingFields).toEqual(['lat', 'lng']);
});

test('text that another member wrote is kept when it is replaced', () => {
  const { item } = mergeEdit(ITEM, 'ben', 1, { title: 'Dinner', note: '' });
  expect(item).toMatchObject({ replacedTitle: 'Lunch', replacedNote: 'Book ahead' });
});

test('editing one’s own text leaves the replaced text as it is', () => {
  const { item } = mergeEdit(ITEM, 'ben', 1, { title: 'Diner' });
  expect(mergeEdit(item, 'ben', 2, { title: 'Dinner' }).item.replacedTitle).toBe('Lunch');
});
