import type { City } from '@wayword/contract/discovery';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-group';

import { formatPlace } from './place-text';

type CityRailProps = { cities: City[]; onSelect: (city: City) => void };

export function CityRail({ cities, onSelect }: CityRailProps): ReactNode {
  if (cities.length === 0) return null;
  return (
    <ChipRail insideGutter label="Suggestions">
      {cities.map((city) => {
        const label = formatPlace(city);
        return (
          <Chip key={label} label={label} icon={MapPin} hue="blue" onPress={() => onSelect(city)} />
        );
      })}
    </ChipRail>
  );
}
