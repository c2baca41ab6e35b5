import type { LinkPreview } from '@wayword/contract/link-preview';
import type { SharedLink } from '@wayword/contract/shared-text';
import type { Trip } from '@wayword/contract/trip';

import type { ItemInput } from '@/lib/trips/item-actions';

export function hasLink(trip: Trip, url: string): boolean {
  return trip.items.some((item) => item.url === url);
}

/** Without a `preview` the item has no title, which makes the server fetch one later. */
export function buildLinkItem(link: SharedLink, preview: LinkPreview | undefined): ItemInput {
  return {
    ...preview,
    sourceType: 'web',
    url: link.url,
    title: preview?.title ?? undefined,
    fallbackTitle: link.title,
  };
}
