import type { Post } from '@wayword/contract/post';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactNode } from 'react';

import { createPostSaveRequest } from '@/components/save-to-trip/save-request';
import { useSaveToTrip } from '@/components/save-to-trip/use-save-to-trip';
import { useSavedTripIds, useTrips } from '@/lib/trips/trip-hooks';
import { Button } from '@/ui/button';

/** The main button of a tip or a guide. Once the post is saved, it names the trip. */
export function PostSaveFooter({ post }: { post: Post }): ReactNode {
  const saveToTrip = useSaveToTrip();
  const tripIds = useSavedTripIds(post.id);
  const firstTrip = useTrips().items.find((trip) => trip.id === tripIds[0]);

  function getLabel(): string {
    if (!firstTrip) return post.type === 'guide' ? 'Save guide to a trip' : 'Save to a trip';
    return `Saved in ${tripIds.length === 1 ? firstTrip.title : `${tripIds.length} trips`}`;
  }

  return (
    <Button
      label={getLabel()}
      variant={firstTrip ? 'selected' : 'primary'}
      icon={firstTrip ? BookmarkCheck : Bookmark}
      onPress={() => saveToTrip(createPostSaveRequest(post))}
    />
  );
}
