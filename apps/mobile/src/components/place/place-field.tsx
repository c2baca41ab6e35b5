import { getCountryName } from '@wayword/contract/country';
import { createNameKey } from '@wayword/contract/text-folding';
import { MAX_COMPACT_TEXT_SCALE } from '@wayword/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCities } from '@/lib/places/place-hooks';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { Touchable } from '@/ui/touchable';

import { useSearchText } from '../use-search-text';
import { CityRail } from './city-rail';
import { CountryList } from './country-list';
import { useStyles } from './place-field.styles';
import { parsePlaceText, type Place } from './place-text';

type PlaceFieldProps = Pick<TextFieldProps, 'label' | 'placeholder' | 'hint' | 'error' | 'ref'> & {
  value: Place;
  onChange: (place: Place) => void;
  countryError?: string;
  isCountryOptional?: boolean;
};

/**
 * A city with its country. The country follows the text (a country's name in it, or the only known
 * city of that name) until the user picks one, so a changed city never keeps the previous country.
 */
export function PlaceField({
  value,
  onChange,
  error,
  countryError,
  isCountryOptional,
  ...fieldProps
}: PlaceFieldProps): ReactNode {
  const styles = useStyles();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isEdited, setIsEdited] = useState(false);
  const [isCountryPicked, setIsCountryPicked] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const cityPrefix = useSearchText(value.city);
  const { items: cities } = useCities(isEdited ? cityPrefix : undefined);

  const cityKey = createNameKey(value.city);
  const exactMatches = cities.filter(({ city }) => createNameKey(city) === cityKey);
  const isKnownPlace = exactMatches.some(({ country }) => country === value.country);
  const canInferCountry =
    isEdited && !isCountryPicked && !value.country && exactMatches.length === 1;
  const inferredCountry = canInferCountry ? exactMatches[0]?.country : undefined;
  const countryName = value.country ? getCountryName(value.country) : null;

  const fillCountry = useEffectEvent((country: string) => onChange({ city: value.city, country }));
  useEffect(() => {
    if (inferredCountry) fillCountry(inferredCountry);
  }, [inferredCountry]);

  function changeText(text: string): void {
    const { city, country } = parsePlaceText(text);
    setTypedText(text);
    setIsEdited(true);
    if (country) setIsCountryPicked(false);
    onChange({ city, country: country ?? (isCountryPicked ? value.country : null) });
  }

  function selectCity({ city, country }: Place): void {
    setTypedText(null);
    setIsCountryPicked(false);
    onChange({ city, country });
  }

  function selectCountry(country: string | null): void {
    setIsPickerOpen(false);
    setIsCountryPicked(true);
    onChange({ city: value.city, country });
  }

  return (
    <View>
      <TextField
        placeholder="City or region"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...fieldProps}
        value={typedText ?? value.city}
        error={error ?? countryError}
        onChangeText={changeText}
        onBlur={() => setTypedText(null)}
        trailing={
          <Touchable
            aria-label={countryName ? `Country: ${countryName}` : 'Choose a country'}
            onPress={() => setIsPickerOpen(true)}
            style={styles.countryButton}
          >
            <Text
              variant="label"
              color="action"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
              style={styles.countryName}
            >
              {countryName ?? 'Country'}
            </Text>
            <Icon icon={ChevronDown} size="xs" color="action" />
          </Touchable>
        }
      />
      {isEdited && !isKnownPlace && <CityRail cities={cities} onSelect={selectCity} />}
      <Sheet
        tall
        title="Choose a country"
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        footer={
          isCountryOptional &&
          countryName && (
            <Button label="Remove country" variant="tonal" onPress={() => selectCountry(null)} />
          )
        }
      >
        <CountryList selectedCode={value.country} onSelect={selectCountry} />
      </Sheet>
    </View>
  );
}
