import type { TripSummary } from '@wayword/contract/trip';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/ui/button';

import { useStyles } from './button-row.styles';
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
  const styles = useStyles();
  return (
    <>
      <OwnAsksLink destination={destination} country={country} />
      <View style={styles.row}>
        <Button
          label="Ask for tips"
          variant="outline"
          onPress={() => router.navigate(`/asks/new?tripId=${tripId}`)}
          style={styles.button}
        />
        <Button label="Add" icon={Plus} onPress={() => onOpenSheet('add')} style={styles.button} />
      </View>
    </>
  );
});
