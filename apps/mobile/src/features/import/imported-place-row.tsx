import { formatLinkHost } from '@wayword/contract/link';
import type { ImportedPlace } from '@wayword/contract/place-import';
import { sanitizeLine } from '@wayword/contract/text';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { joinFacts } from '@/lib/text-direction';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

const NOTE_EXCERPT_LENGTH = 80;

type ImportedPlaceRowProps = { place: ImportedPlace; isSelected: boolean; onPress: () => void };

export function ImportedPlaceRow({ place, isSelected, onPress }: ImportedPlaceRowProps): ReactNode {
  const { title, note, url, lat } = place;
  const hasPin = lat !== undefined;
  const detail = note ? sanitizeLine(note, NOTE_EXCERPT_LENGTH) : url && formatLinkHost(url);
  return (
    <ListRow
      title={title}
      subtitle={joinFacts([!hasPin && 'No pin', detail])}
      leading={<Icon icon={hasPin ? MapPin : MapPinOff} color={hasPin ? 'action' : 'textMuted'} />}
      checked={isSelected}
      onPress={onPress}
    />
  );
}
