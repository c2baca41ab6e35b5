import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { CityRail } from '@/components/place/city-rail';
import { useSearchText } from '@/components/use-search-text';
import { useCities } from '@/lib/places/place-hooks';
import { TextField } from '@/ui/text-field';

import type { ProfileForm } from './use-profile-form';

export function HomeCityField({ control }: Pick<ProfileForm, 'control'>): ReactNode {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name: 'homeCity' });
  const text = value ?? '';
  const { items: cities } = useCities(useSearchText(text));

  return (
    <View>
      <TextField
        ref={ref}
        label="Home city (optional)"
        placeholder="Where you know best"
        autoCapitalize="words"
        autoCorrect={false}
        value={text}
        onChangeText={onChange}
        error={fieldState.error?.message}
      />
      {fieldState.isDirty && (
        <CityRail
          cities={cities.filter(({ city }) => city !== text)}
          onSelect={({ city }) => onChange(city)}
        />
      )}
    </View>
  );
}
