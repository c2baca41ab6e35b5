export type Random = {
  /** Returns an integer in the closed range from `min` to `max`. */
  nextInteger(min: number, max: number): number;
  pick<Value>(values: readonly [Value, ...Value[]]): Value;
};

const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Creates a Lehmer generator that yields the same sequence for `seed` on every platform. */
export function createRandom(seed: string): Random {
  let state = 1;
  for (let index = 0; index < seed.length; index += 1) {
    state = ((state + seed.charCodeAt(index)) * MULTIPLIER) % MODULUS || 1;
  }

  function nextInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }

  return {
    nextInteger,
    pick: (values) => values[nextInteger(0, values.length - 1)] ?? values[0],
  };
}
