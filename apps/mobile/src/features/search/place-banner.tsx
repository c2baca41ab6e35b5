import { findCountryByName } from '@wayword/contract/country';
import type { Post } from '@wayword/contract/post';
import { createNameKey } from '@wayword/contract/text-folding';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { parsePlaceText } from '@/components/place/place-text';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Poster } from '@/ui/poster';
import { Text } from '@/ui/text';

import { openAskComposer } from './open-ask-composer';
import { useStyles } from './place-banner.styles';

type PlaceBannerProps = {
  placeText: string;
  /** A search result, which supplies the place's spelling and country. */
  post: Post;
};

/** Heads the results for a place alone. Renders nothing until `placeText` is a complete name. */
export function PlaceBanner({ placeText, post: { city, country } }: PlaceBannerProps): ReactNode {
  const styles = useStyles();
  const isCity = createNameKey(parsePlaceText(placeText).city) === createNameKey(city);
  const name = isCity ? city : findCountryByName(placeText)?.name;
  if (!name) return null;

  return (
    <Card padded={false} style={styles.banner}>
      <Poster seed={name} country={country} style={styles.poster} />
      <View style={styles.content}>
        <View accessible role="heading" aria-level={2} style={styles.texts}>
          <Text variant="caption">What to do in</Text>
          <Text variant="heading">{name}</Text>
        </View>
        <Button
          label="Ask for tips"
          variant="tonal"
          size="small"
          onPress={() => openAskComposer({ city: name, country })}
        />
      </View>
    </Card>
  );
}
