import type { City } from '@wayword/contract/discovery';
import { foldText } from '@wayword/contract/text-folding';

import { listPeople } from './people-handlers';
import { findVisiblePost, isPublic } from './post-handlers';
import { buildPage, type HandlerInput, type Handlers } from './state';

function containsText(texts: (string | null)[], searchText = '') {
  return foldText(texts.join(' ')).includes(foldText(searchText));
}

/** The visible posts that match the query's filters, newest first. */
function listPosts({ state, userId, query }: HandlerInput) {
  return [...state.posts.keys()]
    .flatMap((id) => findVisiblePost(state, userId, id) ?? [])
    .filter((post) => !query.type || post.type === query.type)
    .filter((post) => !query.category || post.category === query.category)
    .filter((post) => !query.budget || query.budget.includes(post.budgetBand))
    .reverse();
}

function listFollowedPosts(input: HandlerInput) {
  return listPosts(input).filter((post) =>
    input.state.follows.has(`${input.userId} ${post.authorId}`),
  );
}

/** Matches by substring and orders by time: ranking and typo correction are the real server's. */
export const discoveryHandlers: Handlers = {
  getFeed(input) {
    const posts = input.query.tab === 'following' ? listFollowedPosts(input) : listPosts(input);
    return buildPage(posts.filter(isPublic), input.query.cursor);
  },
  listFollowedCityTips(input) {
    const tips = listFollowedPosts(input).filter((post) => post.type === 'tip');
    return buildPage(tips.filter((tip) => containsText([tip.city], input.query.city)));
  },
  listUserPosts(input) {
    const posts = listPosts(input).filter((post) => post.authorId === input.params.id);
    return buildPage(posts, input.query.cursor);
  },
  search(input) {
    const { q, place, cursor } = input.query;
    const posts = listPosts(input)
      .filter(isPublic)
      .filter((post) => containsText([post.title, post.placeName, post.body, post.city], q))
      .filter((post) => containsText([post.city], place?.split(',')[0]));
    const people =
      q && !cursor
        ? listPeople(input, (user) => containsText([user.handle, user.displayName], q))
        : [];
    return { ...buildPage(posts, cursor), people, correctedQuery: null };
  },
  listCities(input) {
    const cities = new Map<string, City>();
    for (const { city, country } of listPosts(input).filter(isPublic)) {
      if (!foldText(city).startsWith(foldText(input.query.q ?? ''))) continue;
      cities.set(city, {
        city,
        country: country!,
        postCount: (cities.get(city)?.postCount ?? 0) + 1,
      });
    }
    return buildPage([...cities.values()].sort((a, b) => b.postCount - a.postCount));
  },
};
