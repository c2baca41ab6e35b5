import { toCalendarDate } from '@wayword/contract/calendar-date';
import { formatDate } from '@wayword/contract/date-format';
import type { Post } from '@wayword/contract/post';
import { formatQuantity } from '@wayword/contract/text';
import type { ReactNode } from 'react';

import { Text } from '@/ui/text';

/** "Written 3 May · Saved by 4 travellers", with the date in the device's time zone. */
export function PostFootnote({ post }: { post: Post }): ReactNode {
  const date = formatDate(toCalendarDate(post.createdAt));
  const saves =
    post.saveCount > 0 ? ` · Saved by ${formatQuantity(post.saveCount, 'traveller')}` : '';
  return <Text variant="caption">{`Written ${date}${saves}`}</Text>;
}
