import type { Trip } from '@wayword/contract/trip';
import { router } from 'expo-router';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { FollowedTipsRail } from '@/components/post/followed-tips-rail';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

export function EmptyPlan({ trip: { destination, country } }: { trip: Trip }): ReactNode {
  return (
    <>
      <EmptyState
        icon={MapPinned}
        title="No tips yet"
        message="Ask someone who has been, or add the places you already know. They’ll all be here, offline too."
      >
        <Button
          label="See what travellers loved"
          icon={Search}
          variant="text"
          onPress={() => router.navigate({ pathname: '/search', params: { place: destination } })}
        />
      </EmptyState>
      <FollowedTipsRail city={destination} country={country} />
    </>
  );
}
