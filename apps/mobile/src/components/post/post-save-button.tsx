import { getPostHeading, type Post } from '@wayword/contract/post';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';

import { useSavedTripIds } from '@/lib/trips/trip-hooks';
import { IconButton } from '@/ui/icon-button';

import { createPostSaveRequest } from '../save-to-trip/save-request';
import { useSaveToTrip } from '../save-to-trip/use-save-to-trip';

export function PostSaveButton({ post }: { post: Post }): ReactNode {
  const saveToTrip = useSaveToTrip();
  const isSaved = useSavedTripIds(post.id).length > 0;
  return (
    <IconButton
      icon={Bookmark}
      label={`${isSaved ? 'Saved' : 'Save'}: ${getPostHeading(post)}`}
      color={isSaved ? 'selectedOutline' : 'textMuted'}
      fill={isSaved ? 'selected' : undefined}
      onPress={() => saveToTrip(createPostSaveRequest(post))}
    />
  );
}
