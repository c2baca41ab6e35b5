import type { LinkPreview } from '@wayword/contract/link-preview';
import type { SharedLink } from '@wayword/contract/shared-text';

import type { ItemInput } from '@/lib/trips/item-actions';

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
