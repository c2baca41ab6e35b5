import { copenhagen } from './cities/copenhagen';
import { kyoto } from './cities/kyoto';
import { lisbon } from './cities/lisbon';
import { marrakesh } from './cities/marrakesh';
import { naples } from './cities/naples';
import { oaxaca } from './cities/oaxaca';
import { saoPaulo } from './cities/sao-paulo';
import { tromso } from './cities/tromso';
import type { SampleCity } from './sample-types';

export const sampleCities: SampleCity[] = [
  lisbon,
  oaxaca,
  kyoto,
  naples,
  copenhagen,
  marrakesh,
  tromso,
  saoPaulo,
];
