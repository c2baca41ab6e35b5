import type { Coordinates } from '@wayword/contract/coordinates';
import type { Category } from '@wayword/contract/fields';

import type { MapRegion } from './map-region';

export type MapPin = Coordinates & {
  id: string;
  label: string;
  number?: number;
  category?: Category | null;
};

/** The interface that the phone's map and the browser's map both implement. */
export type MapCanvasProps = {
  pins: MapPin[];
  /** The map moves whenever a value of `region` changes. */
  region: MapRegion;
  /** False draws a still picture, which does not capture the screen's scrolling. */
  interactive: boolean;
  onPressPin?: (pinId: string) => void;
  onPressMap?: (coordinates: Coordinates) => void;
};
