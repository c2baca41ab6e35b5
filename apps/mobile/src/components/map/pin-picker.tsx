import type { Coordinates } from '@wayword/contract/coordinates';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PermissionNotice } from '@/components/permission-notice';
import { readCurrentPosition } from '@/lib/device/current-position';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Notice } from '@/ui/notice';
import { TextField } from '@/ui/text-field';

import { formatCoordinates, parseCoordinateText } from './coordinate-text';
import { isMapAvailable } from './map-availability';
import { MapCanvas } from './map-canvas';
import { fitRegion } from './map-region';
import { useStyles as useMapStyles } from './pin-map.styles';
import { useStyles } from './pin-picker.styles';

type PinPickerProps = {
  initialPin: Coordinates | null;
  nearbyPins: Coordinates[];
  onConfirm: (pin: Coordinates) => void;
};

type PositionStatus = 'idle' | 'reading' | 'denied' | 'failed';

/** Takes a pin from a tap on the map, the current position, typed coordinates or a map link. */
export function PinPicker({ initialPin, nearbyPins, onConfirm }: PinPickerProps): ReactNode {
  const styles = useStyles();
  const mapStyles = useMapStyles();
  const [pin, setPin] = useState(initialPin);
  const [text, setText] = useState(initialPin ? formatCoordinates(initialPin) : '');
  // A tap moves the pin but not the map, so the map's center is separate state.
  const [center, setCenter] = useState(initialPin);
  const [positionStatus, setPositionStatus] = useState<PositionStatus>('idle');
  const [isSubmitted, setIsSubmitted] = useState(false);

  function selectPin(selectedPin: Coordinates): void {
    setPin(selectedPin);
    setText(formatCoordinates(selectedPin));
  }

  function changeText(nextText: string): void {
    const typedPin = parseCoordinateText(nextText);
    setText(nextText);
    setPin(typedPin);
    if (typedPin) setCenter(typedPin);
  }

  async function selectCurrentPosition(): Promise<void> {
    setPositionStatus('reading');
    const position = await readCurrentPosition().catch(() => 'failed' as const);
    if (position === 'denied' || position === 'failed') {
      setPositionStatus(position);
      return;
    }
    setPositionStatus('idle');
    selectPin(position);
    setCenter(position);
  }

  return (
    <View style={styles.picker}>
      <TextField
        label={isMapAvailable() ? 'Tap the map, or paste a map link' : 'Paste a map link'}
        placeholder="Map link or coordinates"
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        error={isSubmitted && !pin ? 'No pin yet. Coordinates look like 38.71, -9.13.' : undefined}
      />
      {isMapAvailable() && (
        <View style={[mapStyles.frame, styles.map]}>
          <MapCanvas
            interactive
            pins={pin ? [{ ...pin, id: 'selected', label: 'Your pin' }] : []}
            region={fitRegion(center ? [center] : nearbyPins)}
            onPressMap={selectPin}
          />
        </View>
      )}
      {positionStatus === 'denied' && (
        <PermissionNotice message="Wayword isn’t allowed to see your position." />
      )}
      {positionStatus === 'failed' && (
        <Notice tone="error" message="We couldn’t find your position. Is location turned on?" />
      )}
      <ButtonRow>
        <Button
          label="I’m here"
          icon={LocateFixed}
          variant="outline"
          loading={positionStatus === 'reading'}
          onPress={selectCurrentPosition}
          fill
        />
        <Button
          label="Use this pin"
          onPress={() => (pin ? onConfirm(pin) : setIsSubmitted(true))}
          fill
        />
      </ButtonRow>
    </View>
  );
}
