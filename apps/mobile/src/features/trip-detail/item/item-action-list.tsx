import { getCoordinates } from '@wayword/contract/coordinates';
import { formatLinkHost } from '@wayword/contract/link';
import type { TripItem } from '@wayword/contract/trip-item';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useOpenInMaps } from '@/components/map/use-open-in-maps';
import { isPlace } from '@/components/trip/item-kind';
import { formatDay } from '@/components/trip/trip-days';
import { useRemoveItem } from '@/components/trip/use-remove-item';
import { useOpenLink } from '@/components/use-open-link';
import { ListRow } from '@/ui/list-row';

import type { Plan } from '../plan/use-plan';
import type { OpenItemSheet } from './item-sheet-request';

type ItemActionListProps = {
  plan: Plan;
  item: TripItem;
  onOpenSheet: OpenItemSheet;
  onClose: () => void;
};

export function ItemActionList({
  plan: { trip },
  item,
  onOpenSheet,
  onClose,
}: ItemActionListProps): ReactNode {
  const removeItem = useRemoveItem();
  const openInMaps = useOpenInMaps();
  const openLink = useOpenLink();
  const { title, url, source } = item;
  const coordinates = getCoordinates(item);
  // Without a pin, the maps app searches for the name, which needs its city.
  const mapName = coordinates ? title : `${title}, ${trip.destination}`;

  return (
    <View>
      <Divider />
      {isPlace(item) && (
        <ListRow
          title="Open in maps"
          icon={Navigation}
          onPress={() => openInMaps({ name: mapName, coordinates })}
        />
      )}
      {url !== null && (
        <ListRow
          role="link"
          title={formatLinkHost(url)}
          icon={ExternalLink}
          onPress={() => openLink(url)}
        />
      )}
      {source && source.postId !== null && (
        <ListRow
          title={`Open the ${source.postType}`}
          icon={BookOpen}
          onPress={() => {
            onClose();
            router.navigate(`/posts/${source.postId}`);
          }}
        />
      )}
      {coordinates === null && (
        <ListRow
          title="Add a pin"
          icon={MapPinPlus}
          onPress={() => onOpenSheet({ kind: 'pin', item })}
        />
      )}
      <ListRow
        title="Move"
        icon={CalendarDays}
        subtitle={formatDay(item.day, trip.startDate)}
        chevron
        onPress={() => onOpenSheet({ kind: 'move', item })}
      />
      <ListRow
        title="Remove from trip"
        icon={Trash}
        destructive
        onPress={() => {
          onClose();
          removeItem(item, `Removed ${title}`);
        }}
      />
    </View>
  );
}
