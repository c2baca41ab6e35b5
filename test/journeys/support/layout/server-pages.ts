import type { LayoutData } from './layout-data';

/** The paths that render each file in `services/api/src/pages/templates`. */
export const serverPages: Record<string, (data: LayoutData) => string[]> = {
  'answer-form': ({ ownPosts }) => [ownPosts.ask.answerUrl!],
  'answer-sent': ({ ownPosts }) => [`${ownPosts.ask.answerUrl}/sent`],
  'answer-closed': ({ closedAsk }) => [closedAsk.answerUrl!],
  post: ({ ownPosts }) => Object.values(ownPosts).map((post) => `/p/${post.id}`),
  invite: ({ friendTrip }) => [`/i/${friendTrip.inviteToken}`],
  unsubscribe: ({ unsubscribeToken }) => [`/unsubscribe/${unsubscribeToken}`],
  terms: () => ['/terms'],
  privacy: () => ['/privacy'],
  error: () => ['/no-such-page'],
};
