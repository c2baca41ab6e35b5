import { categoryLabels } from '@wayword/contract/fields';
import { postTypeLabels, type Post } from '@wayword/contract/post';
import { formatQuantity } from '@wayword/contract/text';

function formatKindDetail(post: Post): string | null {
  switch (post.type) {
    case 'tip':
      return post.category === 'other' ? null : categoryLabels[post.category];
    case 'guide':
      return post.sectionCount ? formatQuantity(post.sectionCount, 'stop') : null;
    case 'ask':
      if (post.closed) return 'Closed';
      return post.answerCount ? formatQuantity(post.answerCount, 'answer') : null;
  }
}

/** "Tip · Food", "Guide · 7 stops" or "Ask · 4 answers". */
export function formatPostKind(post: Post): string {
  const detail = formatKindDetail(post);
  return detail ? `${postTypeLabels[post.type]} · ${detail}` : postTypeLabels[post.type];
}
