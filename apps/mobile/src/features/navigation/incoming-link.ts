import { takeIncomingShare } from '@/lib/device/incoming-share';

/** The link with which expo-sharing opens the app on both platforms. */
const SHARE_LINK = /^[\w+.-]+:\/\/expo-sharing\b/;
/** One of the server's pages, under its https host or the app's own scheme. */
const PAGE_LINK = /^(?:https?:\/\/[^/]+\/|[\w+.-]+:\/\/\/?|\/)([aip])\/([\w-]+)\/?(?:[?#]|$)/;
const routesByPage: Record<string, string> = { a: '/answer-link', i: '/join', p: '/posts' };

/** Returns the route for a link that the system hands to the app. Other links are routes already. */
export function resolveIncomingLink(link: string): string {
  if (SHARE_LINK.test(link)) {
    const text = takeIncomingShare();
    return text === '' ? '/' : `/save?text=${encodeURIComponent(text)}`;
  }
  const [, page, id] = PAGE_LINK.exec(link) ?? [];
  return page === undefined ? link : `${routesByPage[page]}/${id}`;
}
