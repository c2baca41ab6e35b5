import type { TripSummary } from '@wayword/contract/trip';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';

import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';

import { OwnAsksLink } from './own-asks-link';

type TripFooterProps = Pick<TripSummary, 'destination' | 'country'> & {
  tripId: string;
  onOpenSheet: (sheet: 'add') => void;
};

export const TripFooter = memo(function TripFooter({
  tripId,
  destination,
  country,
  onOpenSheet,
}: TripFooterProps): ReactNode {
  return (
    <>
      <OwnAsksLink destination={destination} country={country} />
      <ButtonRow>
        <Button
          label="Ask for tips"
          variant="outline"
          onPress={() => router.navigate(`/asks/new?tripId=${tripId}`)}
          fill
        />
        <Button label="Add" icon={Plus} onPress={() => onOpenSheet('add')} fill />
      </ButtonRow>
    </>
  );
});
