import type { LayoutData } from './layout-data';

export interface AppRoute {
  getPath: (data: LayoutData) => string;
  /** Defaults to a user with a complete profile. */
  session?: 'signedOut' | 'needsProfile';
  /** A root screen has no Back or Close. */
  isRoot?: boolean;
}

const getAnswerToken = ({ closedAsk }: LayoutData) => closedAsk.answerUrl!.split('/').at(-1);

/** One entry for each file under `apps/mobile/src/app`, without its extension. */
export const appRoutes: Record<string, AppRoute> = {
  welcome: { getPath: () => '/welcome', session: 'signedOut', isRoot: true },
  code: { getPath: ({ user }) => `/code?email=${user.email}`, session: 'signedOut' },
  'answer-link/[token]': {
    getPath: (data) => `/answer-link/${getAnswerToken(data)}`,
    session: 'signedOut',
  },
  'profile-setup': { getPath: () => '/profile-setup', session: 'needsProfile', isRoot: true },

  '(tabs)/index': { getPath: () => '/', isRoot: true },
  '(tabs)/search': { getPath: ({ texts }) => `/search?place=${texts.city}`, isRoot: true },
  '(tabs)/trips': { getPath: () => '/trips', isRoot: true },
  '(tabs)/profile': { getPath: () => '/profile', isRoot: true },
  '+not-found': { getPath: () => '/no-such-route' },

  'posts/[id]': { getPath: ({ friendPosts }) => `/posts/${friendPosts.tip.id}` },
  'tips/new': { getPath: () => '/tips/new' },
  'tips/[id]/edit': { getPath: ({ ownPosts }) => `/tips/${ownPosts.tip.id}/edit` },
  'guides/new': { getPath: () => '/guides/new' },
  'guides/[id]/edit': { getPath: ({ ownPosts }) => `/guides/${ownPosts.guide.id}/edit` },
  'asks/new': { getPath: () => '/asks/new' },
  'asks/[id]/answer': { getPath: ({ friendPosts }) => `/asks/${friendPosts.ask.id}/answer` },
  'asks/[id]/contacts': { getPath: ({ ownPosts }) => `/asks/${ownPosts.ask.id}/contacts` },

  'trips/new': { getPath: () => '/trips/new' },
  'trips/[id]/index': { getPath: ({ trip }) => `/trips/${trip.id}` },
  'trips/[id]/edit': { getPath: ({ trip }) => `/trips/${trip.id}/edit` },
  'trips/[id]/import': { getPath: ({ trip }) => `/trips/${trip.id}/import` },
  'trips/[id]/members': { getPath: ({ trip }) => `/trips/${trip.id}/members` },
  'join/[token]': { getPath: ({ friendTrip }) => `/join/${friendTrip.inviteToken}` },
  save: { getPath: () => '/save' },
  'paste-message': { getPath: ({ texts }) => `/paste-message?text=${texts.placeName}` },
  'pending-changes': { getPath: () => '/pending-changes' },

  'users/[id]/index': { getPath: ({ friend }) => `/users/${friend.id}` },
  'users/[id]/followers': { getPath: ({ user }) => `/users/${user.id}/followers` },
  'users/[id]/following': { getPath: ({ user }) => `/users/${user.id}/following` },
  'edit-profile': { getPath: () => '/edit-profile' },
  notifications: { getPath: () => '/notifications' },
  points: { getPath: () => '/points' },
  'settings/index': { getPath: () => '/settings' },
  'settings/blocked': { getPath: () => '/settings/blocked' },
  'settings/delete-account': { getPath: () => '/settings/delete-account' },
};
