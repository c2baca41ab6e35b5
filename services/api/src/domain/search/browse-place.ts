import type { SearchQuery } from '@wayword/contract/discovery';
import type { Page } from '@wayword/contract/page';
import type { Post, PostType } from '@wayword/contract/post';

import type { Place } from '../../postgres/search/place';
import { readPlaceCandidates, type PlaceCandidate } from '../../postgres/search/place-candidates';
import type { Context } from '../context';
import { readRankedPage } from '../feed/ranked-page';
import { penalizeRepeats } from '../feed/ranking';
import { buildFilterConditions } from './conditions';
import { matchWords } from './match-words';

const FOLLOWED_BONUS = 1;
const AGE_PENALTY_PER_DAY = 1 / 730;
const AUTHOR_REPEAT_PENALTY = 0.3;
const CATEGORY_REPEAT_PENALTY = 0.15;

/** A visitor is looking for recommendations, so other people's questions come last. */
const typeBonuses: Record<PostType, number> = { guide: 0.5, tip: 0, ask: -1000 };

function scoreCandidate({ type, saveCount, isFollowed, ageDays }: PlaceCandidate): number {
  const followedBonus = isFollowed ? FOLLOWED_BONUS : 0;
  return Math.log1p(saveCount) + typeBonuses[type] + followedBonus - ageDays * AGE_PENALTY_PER_DAY;
}

function rankCandidates(candidates: PlaceCandidate[]): number[] {
  const rankedByAuthor = penalizeRepeats(
    candidates.map((candidate) => ({
      id: candidate.id,
      score: scoreCandidate(candidate),
      candidate,
    })),
    (entry) => entry.candidate.authorId,
    (repeatCount) => repeatCount * AUTHOR_REPEAT_PENALTY,
  );
  return penalizeRepeats(
    rankedByAuthor,
    (entry) => entry.candidate.categoryMask,
    (repeatCount) => repeatCount * CATEGORY_REPEAT_PENALTY,
  ).map((entry) => entry.id);
}

/** What to do in `place`: a varied selection of its most saved posts, then all the others. */
export function browsePlace(
  context: Context,
  viewerId: string,
  place: Place,
  query: SearchQuery,
): Promise<Page<Post>> {
  const { database } = context;
  return readRankedPage(context, viewerId, query.cursor, {
    async rank() {
      const { candidates, maxListingId } = await readPlaceCandidates(
        database,
        viewerId,
        place,
        query,
      );
      return { rankedIds: rankCandidates(candidates), maxListingId };
    },
    async readRemainder(range) {
      const filters = buildFilterConditions(query, place);
      return (await matchWords(database, viewerId, [], filters, range)).rows;
    },
  });
}
