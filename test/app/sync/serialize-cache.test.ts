import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { serializeCache } from '@/lib/store/serialize-cache';

test('the cache is serialized as JSON.stringify would', () => {
  const states = fc.dictionary(fc.string(), fc.option(fc.jsonValue(), { nil: undefined }));
  fc.assert(
    fc.property(states, (state) => serializeCache(state) === JSON.stringify(state)),
    { seed: 1 },
  );
});

test('a change to one trip does not serialize another again', () => {
  const porto = { items: [{ toJSON: vi.fn(() => 'Market') }] };
  serializeCache({ replica: { trips: { porto, lisbon: { items: [] } } } });
  serializeCache({ replica: { trips: { porto, lisbon: { items: ['Ferry'] } } } });
  expect(porto.items[0].toJSON).toHaveBeenCalledOnce();
});
