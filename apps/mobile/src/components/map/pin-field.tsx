import { getCoordinates, type Coordinates } from '@wayword/contract/coordinates';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';

import { formatPlace, type Place } from '@/components/place/place-text';
import { useSearch } from '@/lib/posts/post-hooks';
import { PickerField } from '@/ui/picker-field';
import { Sheet } from '@/ui/sheet';

import { formatCoordinates } from './coordinate-text';
import { PinPicker } from './pin-picker';

type PinFieldProps = {
  value: Coordinates | null;
  onChange: (value: Coordinates | null) => void;
  /** The map opens on these while there is no `value`. */
  nearbyPins?: Coordinates[];
  /** Without `nearbyPins`, the map opens on the tips that travellers pinned in this place. */
  place?: Place;
};

export function PinField({ value, onChange, nearbyPins = [], place }: PinFieldProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const needsRegion = isPicking && !value && nearbyPins.length === 0;
  const placeTips = useSearch(
    needsRegion && place?.city.trim() ? { place: formatPlace(place), type: 'tip' } : undefined,
  );
  const placePins = placeTips.items.flatMap((tip) => getCoordinates(tip) ?? []);
  return (
    <>
      <PickerField
        label="Pin (optional)"
        icon={MapPinIcon}
        value={value && formatCoordinates(value)}
        placeholder="Put it on the map"
        onPress={() => setIsPicking(true)}
        onClear={() => onChange(null)}
      />
      <Sheet tall visible={isPicking} title="Drop a pin" onClose={() => setIsPicking(false)}>
        <PinPicker
          initialPin={value}
          nearbyPins={nearbyPins.length > 0 ? nearbyPins : placePins}
          onConfirm={(pin) => {
            setIsPicking(false);
            onChange(pin);
          }}
        />
      </Sheet>
    </>
  );
}
