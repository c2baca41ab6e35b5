import { getCountryName } from '@wayword/contract/country';
import { formatQuantity } from '@wayword/contract/text';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ListPlaceholder } from '@/components/list-placeholder';
import { formatPlace } from '@/components/place/place-text';
import { composePostActions } from '@/components/post/compose-post-actions';
import { getWallColumnCount } from '@/components/post/wall-columns';
import { useCities } from '@/lib/places/place-hooks';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Poster } from '@/ui/poster';
import { SectionLabel } from '@/ui/section-label';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { Text } from '@/ui/text';

import { useStyles } from './popular-cities.styles';

const SKELETON_CARD_COUNT = 6;
const SKELETON_CARD_HEIGHT = 170;

export function PopularCities({ onSelect }: { onSelect: (place: string) => void }): ReactNode {
  const styles = useStyles();
  const cities = useCities('');
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = `${100 / getWallColumnCount(width, fontScale)}%` as const;

  if (cities.items.length === 0) {
    return (
      <ListPlaceholder
        list={cities}
        skeleton={
          <SkeletonGroup>
            <Skeleton width="30%" />
            <View style={styles.grid}>
              {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
                <View key={index} style={[styles.cell, { width: cellWidth }]}>
                  <Skeleton height={SKELETON_CARD_HEIGHT} />
                </View>
              ))}
            </View>
          </SkeletonGroup>
        }
        emptyState={
          <EmptyState
            icon={Search}
            title="Where to?"
            message="Search for a friend, or put the first city here with a tip of your own."
            action={composePostActions.tip}
          />
        }
      />
    );
  }

  return (
    <View>
      <SectionLabel>Popular cities</SectionLabel>
      <View style={styles.grid}>
        {cities.items.map((city) => (
          <View key={formatPlace(city)} style={[styles.cell, { width: cellWidth }]}>
            <Card padded={false} onPress={() => onSelect(formatPlace(city))}>
              <Poster seed={city.city} country={city.country} style={styles.poster} />
              <View style={styles.texts}>
                <Text variant="subheading" numberOfLines={1}>
                  {city.city}
                </Text>
                <Text variant="caption" numberOfLines={1}>
                  {formatQuantity(city.postCount, 'post')} · {getCountryName(city.country)}
                </Text>
              </View>
            </Card>
          </View>
        ))}
      </View>
    </View>
  );
}
