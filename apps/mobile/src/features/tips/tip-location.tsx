import { getCoordinates } from '@wayword/contract/coordinates';
import type { Post } from '@wayword/contract/post';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { PinMap } from '@/components/map/pin-map';
import { useOpenInMaps } from '@/components/map/use-open-in-maps';
import { formatPlace } from '@/components/place/place-text';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

import { useStyles } from './tip-detail-screen.styles';

export function TipLocation({ tip }: { tip: Post }): ReactNode {
  const styles = useStyles();
  const openInMaps = useOpenInMaps();
  const coordinates = getCoordinates(tip);
  const name = tip.placeName || tip.city;
  const place = formatPlace(tip);
  return (
    <Card padded={false}>
      {coordinates && (
        <PinMap
          interactive={false}
          pins={[{ ...coordinates, id: tip.id, label: name, category: tip.category }]}
          style={styles.map}
        />
      )}
      <ListRow
        icon={MapPin}
        title={name}
        subtitle="Open in maps"
        chevron
        style={styles.locationRow}
        onPress={() => openInMaps({ name: coordinates ? name : `${name}, ${place}`, coordinates })}
      />
      <ListRow
        icon={Compass}
        title={`More in ${tip.city}`}
        chevron
        style={styles.locationRow}
        onPress={() => router.dismissTo({ pathname: '/search', params: { place } })}
      />
    </Card>
  );
}
