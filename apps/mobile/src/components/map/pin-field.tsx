import type { Coordinates } from '@wayword/contract/coordinates';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';

import { PickerField } from '@/ui/picker-field';
import { Sheet } from '@/ui/sheet';

import { formatCoordinates } from './coordinate-text';
import { PinPicker } from './pin-picker';

type PinFieldProps = {
  value: Coordinates | null;
  onChange: (value: Coordinates | null) => void;
  /** The map opens on these while there is no `value`. */
  nearbyPins?: Coordinates[];
};

export function PinField({ value, onChange, nearbyPins = [] }: PinFieldProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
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
          nearbyPins={nearbyPins}
          onConfirm={(pin) => {
            setIsPicking(false);
            onChange(pin);
          }}
        />
      </Sheet>
    </>
  );
}
