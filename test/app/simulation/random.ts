import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: string) {
  let drawCount = 0;

  /** An integer from 0 to `limit` - 1. */
  function drawInteger(limit: number) {
    return createHash('sha256').update(`${seed}/${drawCount++}`).digest().readUInt32BE() % limit;
  }

  return {
    drawInteger,
    drawBoolean: (percent: number) => drawInteger(100) < percent,
    pickOne: <Value>(values: readonly Value[]) => values[drawInteger(values.length || 1)],
  };
}
