import type { CandidateSource, DiscoverCandidate } from '../../postgres/feed/discover-candidates';
import type { Interests } from '../../postgres/feed/interests';
import { penalizeRepeats, type Scored } from './ranking';

const SAVE_WEIGHT = 0.6;
const CATEGORY_WEIGHT = 1.5;
const BUDGET_WEIGHT = 1;
const AGE_PENALTY_PER_DAY = 1 / 14;
/** Below every personal bonus: an old tip for the viewer's trip outranks an unrelated new one. */
const MAX_AGE_PENALTY = 2;
const CITY_REPEAT_PENALTY = 0.25;

/** Every author's best two posts come before anyone's third, whatever their scores. */
const POSTS_PER_AUTHOR_ROUND = 2;
const AUTHOR_ROUND_PENALTY = 1000;
const SAVED_PENALTY = 1_000_000;

const sourceBonuses: Record<CandidateSource, number> = {
  justPublished: 10,
  tripCity: 3,
  tripCountry: 2.25,
  homeAsk: 3.5,
  friendsFollow: 2.5,
  savedCategory: 0,
  topScore: 0,
  newest: 0,
};

/** Popularity and freshness, plus the share of the viewer's saves that `candidate` resembles. */
function scoreCandidate(candidate: DiscoverCandidate, saves: Interests['saves']): number {
  if (candidate.isSaved) return -SAVED_PENALTY;
  let score =
    SAVE_WEIGHT * Math.log1p(candidate.saveCount) -
    Math.min(candidate.ageDays * AGE_PENALTY_PER_DAY, MAX_AGE_PENALTY);
  for (const { categoryMask, budgetBand } of saves) {
    if ((categoryMask & candidate.categoryMask) !== 0) score += CATEGORY_WEIGHT / saves.length;
    if (budgetBand !== null && budgetBand === candidate.budgetBand)
      score += BUDGET_WEIGHT / saves.length;
  }
  return score;
}

/** Returns the distinct listing ids of `candidates`, the best first and those already saved last. */
export function rankDiscoverCandidates(
  candidates: DiscoverCandidate[],
  saves: Interests['saves'],
): number[] {
  const entriesById = new Map<number, Scored & { authorId: string; cityKey: string }>();
  for (const candidate of candidates) {
    const { id, authorId, cityKey, source } = candidate;
    const score = entriesById.get(id)?.score ?? scoreCandidate(candidate, saves);
    entriesById.set(id, { id, authorId, cityKey, score: score + sourceBonuses[source] });
  }
  const rankedByCity = penalizeRepeats(
    [...entriesById.values()],
    (entry) => entry.cityKey,
    (repeatCount) => repeatCount * CITY_REPEAT_PENALTY,
  );
  return penalizeRepeats(
    rankedByCity,
    (entry) => entry.authorId,
    (repeatCount) => Math.floor(repeatCount / POSTS_PER_AUTHOR_ROUND) * AUTHOR_ROUND_PENALTY,
  ).map((entry) => entry.id);
}
