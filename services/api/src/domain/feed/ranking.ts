export interface Scored {
  /** The listing id. Of two equal scores, the newer listing wins. */
  id: number;
  score: number;
}

function compareScores(first: Scored, second: Scored): number {
  return second.score - first.score || second.id - first.id;
}

/**
 * Sorts `entries` best first, after lowering each score by `getPenalty` of the number of better
 * entries with the same key. The best entry of each key keeps its score.
 */
export function penalizeRepeats<Entry extends Scored>(
  entries: Entry[],
  getKey: (entry: Entry) => string | number,
  getPenalty: (repeatCount: number) => number,
): Entry[] {
  const countsByKey = new Map<string | number, number>();
  return entries
    .toSorted(compareScores)
    .map((entry) => {
      const repeatCount = countsByKey.get(getKey(entry)) ?? 0;
      countsByKey.set(getKey(entry), repeatCount + 1);
      return repeatCount === 0 ? entry : { ...entry, score: entry.score - getPenalty(repeatCount) };
    })
    .sort(compareScores);
}
