import { collectFieldErrors } from '@wayword/contract/error';
import { describe, expect, test } from 'vitest';
import type { ZodType } from 'zod';

import {
  answerFormSchema,
  emptyTipValues,
} from '@/features/asks/answer-composer/answer-form-values';
import { askFormSchema, createAskFormValues } from '@/features/asks/ask-composer/ask-form-values';

import { buildTripModel } from '../../support/trip-models';

function findErrors(schema: ZodType, values: unknown) {
  const { error } = schema.safeParse(values);
  return error && collectFieldErrors(error);
}

describe('the ask form', () => {
  const trip = buildTripModel();

  test('needs only the question when it is opened from a trip', () => {
    const ask = askFormSchema.parse({ ...createAskFormValues(trip), body: 'Where do we eat?' });
    expect(ask).toMatchObject({
      type: 'ask',
      city: 'Lisbon',
      country: 'PT',
      travelFrom: '2027-05-03',
      travelTo: '2027-05-07',
    });
  });

  test('takes the country from a destination that names one', () => {
    const { place } = createAskFormValues({ ...trip, destination: 'japan', country: null });
    expect(place.country).toBe('JP');
  });

  test('reports each missing value at its field', () => {
    expect(findErrors(askFormSchema, createAskFormValues())).toEqual({
      'place.city': 'Destination is required.',
      'place.country': 'Choose a country.',
      body: 'Your question needs at least 10 characters.',
    });
  });
});

describe('the answer form', () => {
  test('drops blank tips', () => {
    const tips = [
      { ...emptyTipValues, note: ' ' },
      { ...emptyTipValues, placeName: 'Cais' },
    ];
    expect(answerFormSchema.parse({ body: '', tips }).tips).toEqual([
      { placeName: 'Cais', note: '', url: null },
    ]);
  });

  test('accepts a message without tips', () => {
    expect(answerFormSchema.parse({ body: 'Walk a lot.', tips: [emptyTipValues] })).toEqual({
      body: 'Walk a lot.',
      tips: [],
    });
  });

  test('refuses an empty answer', () => {
    expect(findErrors(answerFormSchema, { body: ' ', tips: [emptyTipValues] })).toEqual({
      'tips.0.placeName': 'Name a place, or write a message below.',
    });
  });

  test('reports an error at the index of its tip, after a blank one', () => {
    const tips = [emptyTipValues, { placeName: 'Cais', note: '', url: 'javascript:alert(1)' }];
    expect(findErrors(answerFormSchema, { body: '', tips })).toEqual({
      'tips.1.url': 'Link must be a web address, like example.com.',
    });
  });
});
