import { sizes } from '@wayword/tokens';
import { bounds, type Bounds, type Map, type Point } from 'leaflet';
import { useMemo } from 'react';

import type { MapPin } from '../map-canvas-props';
import { useMapZoom } from './use-map-zoom';

export const LABEL_WIDTH = 132;
const LABEL_HEIGHT = 22;
const DISC_RADIUS = sizes.avatar.sm / 2;

function getDiscBounds(point: Point): Bounds {
  return bounds(point.subtract([DISC_RADIUS, DISC_RADIUS]), point.add([DISC_RADIUS, DISC_RADIUS]));
}

function getLabelBounds(point: Point): Bounds {
  const topLeft = point.add([-LABEL_WIDTH / 2, DISC_RADIUS + 1]);
  return bounds(topLeft, topLeft.add([LABEL_WIDTH, LABEL_HEIGHT]));
}

/** The pins whose label covers no pin and no earlier label at the map's current zoom. */
export function useLabelledPinIds(map: Map, pins: MapPin[]): Set<string> {
  const zoom = useMapZoom(map);

  return useMemo(() => {
    const occupiedBounds = pins.map((pin) => getDiscBounds(map.project(pin, zoom)));
    const labelledIds = new Set<string>();
    for (const pin of pins) {
      const labelBounds = getLabelBounds(map.project(pin, zoom));
      if (occupiedBounds.some((occupied) => occupied.overlaps(labelBounds))) continue;
      occupiedBounds.push(labelBounds);
      labelledIds.add(pin.id);
    }
    return labelledIds;
  }, [map, pins, zoom]);
}
