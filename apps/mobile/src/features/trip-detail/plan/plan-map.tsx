import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { MapPin } from '@/components/map/map-canvas-props';
import { PinMap } from '@/components/map/pin-map';
import { Notice } from '@/ui/notice';

import { useStyles } from './plan-views.styles';

type PlanMapProps = { pins: MapPin[]; onPressPin: (itemId: string) => void };

/** Most edits, such as a tick, change no pin, and must not draw every marker again. */
function hasSameProps(previous: PlanMapProps, next: PlanMapProps): boolean {
  return (
    previous.onPressPin === next.onPressPin &&
    previous.pins.length === next.pins.length &&
    previous.pins.every((pin, index) => shallowEqual(pin, next.pins[index]))
  );
}

export const PlanMap = memo(function PlanMap({ pins, onPressPin }: PlanMapProps): ReactNode {
  const styles = useStyles();
  if (pins.length > 0) return <PinMap pins={pins} onPressPin={onPressPin} style={styles.map} />;
  return (
    <View style={styles.mapNotice}>
      <Notice message="Nothing is pinned yet. Add a pin to a tip and it shows on the map." />
    </View>
  );
}, hasSameProps);
