import type { SessionStatus } from '@/lib/session/session-hooks';

/** The first screen of each session status. */
export const homePaths = {
  signedOut: '/welcome',
  needsProfile: '/profile-setup',
  signedIn: '/',
} as const satisfies Record<SessionStatus, string>;

/**
 * Returns the only status in which `routeName` may render, or undefined if it renders in any. An
 * unlisted route needs a profile.
 */
export function getRequiredStatus(routeName: string): SessionStatus | undefined {
  if (routeName === 'answer-link/[token]') return undefined;
  if (routeName === 'welcome' || routeName === 'code') return 'signedOut';
  return routeName === 'profile-setup' ? 'needsProfile' : 'signedIn';
}

type RouteLocation = {
  pathname: string;
  /** The route's file path, such as `['trips', '[id]']`. */
  segments: readonly string[];
  /** Path and query parameters together, as the router reports them. */
  params: Record<string, string | undefined>;
};

/** Rebuilds the link, with its query, that opened a route. */
export function createRouteLink({ pathname, segments, params }: RouteLocation): string {
  const query = Object.entries(params)
    .filter(([name, value]) => value !== undefined && !segments.includes(`[${name}]`))
    .map(([name, value]) => `${encodeURIComponent(name)}=${encodeURIComponent(String(value))}`)
    .join('&');
  return query === '' ? pathname : `${pathname}?${query}`;
}
