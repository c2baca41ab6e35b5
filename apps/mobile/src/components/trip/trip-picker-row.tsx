import type { Trip } from '@wayword/contract/trip';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';

import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

import { TripCover } from './trip-cover';
import { useStyles } from './trip-picker-row.styles';
import { formatSchedule } from './trip-schedule';

type TripPickerRowProps = {
  trip: Trip;
  isSelected: boolean;
  /** `bookmark` is for a row that saves at once, `radio` for a choice that a form submits. */
  mark: 'bookmark' | 'radio';
  /** Follows the trip's dates: "same city". */
  note?: string | null;
  onPress: () => void;
};

export function TripPickerRow({
  trip,
  isSelected,
  mark,
  note,
  onPress,
}: TripPickerRowProps): ReactNode {
  const styles = useStyles();
  const rowProps = {
    title: trip.title,
    subtitle: note ? `${formatSchedule(trip)} · ${note}` : formatSchedule(trip),
    numberOfLines: 2,
    leading: <TripCover trip={trip} style={styles.cover} />,
    onPress,
  };
  if (mark === 'radio') return <ListRow {...rowProps} role="radio" checked={isSelected} />;
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Icon
          icon={Bookmark}
          color={isSelected ? 'selectedOutline' : 'textMuted'}
          fill={isSelected ? 'selected' : undefined}
        />
      }
    />
  );
}
