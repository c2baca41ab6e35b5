import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactNode } from 'react';

import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';

type TripHeaderProps = {
  tripId: string;
  title: string;
  schedule: string;
  onOpenSheet: (sheet: 'menu') => void;
};

export const TripHeader = memo(function TripHeader({
  tripId,
  title,
  schedule,
  onOpenSheet,
}: TripHeaderProps): ReactNode {
  return (
    <Header
      title={title}
      subtitle={schedule}
      fallbackHref="/trips"
      actions={
        <>
          <IconButton
            icon={UserPlus}
            label="Members"
            onPress={() => router.navigate(`/trips/${tripId}/members`)}
          />
          <IconButton icon={Ellipsis} label="Trip options" onPress={() => onOpenSheet('menu')} />
        </>
      }
    />
  );
});
