import { randomUUID } from 'node:crypto';

import type { ApiClient } from './api-client';

const commonFields = { city: 'Lisbon', country: 'PT', visibility: 'public' };

export function buildTip(fields: object = {}) {
  const content = { placeName: 'Cais das Ostras', body: 'Clams first, steak sandwich last.' };
  return { id: randomUUID(), type: 'tip', ...commonFields, ...content, ...fields };
}

export function buildAsk(fields: object = {}) {
  const body = 'First time there. What shouldn’t we miss?';
  return { id: randomUUID(), type: 'ask', ...commonFields, body, ...fields };
}

export function buildSection(fields: object = {}) {
  return { id: randomUUID(), heading: 'Morning', body: 'Start at the top.', ...fields };
}

export function buildGuide(fields: object = {}) {
  const content = { title: 'Lisbon without the queues', sections: [buildSection()] };
  return { id: randomUUID(), type: 'guide', ...commonFields, ...content, ...fields };
}

export function buildAnswerTip(fields: object = {}) {
  return { id: randomUUID(), placeName: 'The tile museum', note: 'For a rainy day.', ...fields };
}

export function buildAnswer(fields: object = {}) {
  return { id: randomUUID(), body: 'Have a lovely time.', tips: [buildAnswerTip()], ...fields };
}

export function createTip(author: ApiClient, fields?: object) {
  return author.call('createPost', { body: buildTip(fields) });
}

/** Publishes `count` tips, and returns them oldest first. */
export async function createTips(author: ApiClient, count: number, fields?: object) {
  const tips = [];
  for (let index = 0; index < count; index++) tips.push(await createTip(author, fields));
  return tips;
}

export function createAsk(author: ApiClient, fields?: object) {
  return author.call('createPost', { body: buildAsk(fields) });
}

export function createGuide(author: ApiClient, fields?: object) {
  return author.call('createPost', { body: buildGuide(fields) });
}

export function updatePost(author: ApiClient, { id }: { id: string }, changes: object) {
  return author.call('updatePost', { params: { id }, body: changes });
}

export function createAnswer(author: ApiClient, { id }: { id: string }, fields?: object) {
  return author.call('createAnswer', { params: { id }, body: buildAnswer(fields) });
}

/** Submits the answer page's form as a browser does, and follows the redirect. */
export function submitAnswerForm(
  answerUrl: string | undefined,
  fields: Record<string, string | string[]> = {},
) {
  const defaults = { name: 'Marta', place: 'Cais das Ostras', note: 'Go at six.', link: '' };
  const body = new URLSearchParams();
  for (const [name, values] of Object.entries({ ...defaults, ...fields })) {
    for (const value of [values].flat()) body.append(name, value);
  }
  return fetch(answerUrl!, { method: 'POST', body });
}
