import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import type { Day } from '@/components/trip/trip-days';
import { getTripGroup } from '@/components/trip/trip-schedule';
import { useExitTripAction } from '@/components/trip/use-exit-trip-action';
import { useToday } from '@/components/trip/use-today';
import { useTripToGuide } from '@/components/trip-guide/use-trip-to-guide';
import { ActionMenu } from '@/ui/action-menu';

import { ExportSheet } from './export/export-sheet';
import { DayPickerSheet } from './plan/day-picker-sheet';
import type { Plan } from './plan/use-plan';

type TripMenuProps = {
  plan: Plan;
  visible: boolean;
  onClose: () => void;
  onSelectDay: (day: Day) => void;
};

export function TripMenu({ plan, visible, onClose, onSelectDay }: TripMenuProps): ReactNode {
  const { trip } = plan;
  const today = useToday();
  const createGuide = useTripToGuide();
  const exitAction = useExitTripAction(trip);
  const [openSheet, setOpenSheet] = useState<'days' | 'export' | null>(null);
  const hasItems = trip.items.length > 0;
  const canCreateGuide =
    getTripGroup(trip, today) === 'past' || trip.items.some((item) => item.visited);

  return (
    <>
      <ActionMenu
        visible={visible}
        title={trip.title}
        onClose={onClose}
        actions={[
          {
            label: 'Edit trip',
            icon: Pencil,
            onPress: () => router.navigate(`/trips/${trip.id}/edit`),
          },
          {
            label: 'Members',
            icon: Users,
            onPress: () => router.navigate(`/trips/${trip.id}/members`),
          },
          hasItems &&
            plan.dayCount > 1 && {
              label: 'Go to a day',
              icon: CalendarDays,
              onPress: () => setOpenSheet('days'),
            },
          { label: 'Export', icon: Download, onPress: () => setOpenSheet('export') },
          canCreateGuide && {
            label: 'Turn into a guide',
            icon: BookOpen,
            onPress: () => createGuide(trip),
          },
          exitAction,
        ]}
      />
      <DayPickerSheet
        visible={openSheet === 'days'}
        title="Go to a day"
        plan={plan}
        onSelect={onSelectDay}
        onClose={() => setOpenSheet(null)}
      />
      <ExportSheet
        trip={trip}
        visible={openSheet === 'export'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
