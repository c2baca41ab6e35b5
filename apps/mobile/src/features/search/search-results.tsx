import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { parsePlaceText } from '@/components/place/place-text';
import { PostWall } from '@/components/post/post-wall';
import { useSearch } from '@/lib/posts/post-hooks';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';

import { openAskComposer } from './open-ask-composer';
import { PeopleResults } from './people-results';
import { PlaceBanner } from './place-banner';
import { hasActiveFilter, type SearchFilters } from './search-criteria';
import { useStyles } from './search-screen.styles';

type SearchResultsProps = {
  text: string;
  place: string;
  filters: SearchFilters;
  onClearFilters: () => void;
};

export function SearchResults({
  text,
  place,
  filters,
  onClearFilters,
}: SearchResultsProps): ReactNode {
  const styles = useStyles();
  const results = useSearch({ ...filters, q: text, place, budget: filters.budget.join(',') });
  const isFiltered = hasActiveFilter(filters);
  const correction = [results.correctedQuery, results.correctedPlace].filter(Boolean).join(', ');
  const [firstPost] = results.items;

  function getEmptyMessage(): string {
    if (isFiltered) return 'Nothing matches these filters. Try with fewer.';
    return text === ''
      ? 'Nobody has posted about this place yet. Ask the people who would know.'
      : 'Try other words, or ask the people who would know.';
  }

  return (
    <PostWall
      list={results}
      onScrollBeginDrag={Keyboard.dismiss}
      header={
        <>
          {correction !== '' && (
            <Text variant="bodySmall" style={styles.section}>
              Showing results for “{correction}”
            </Text>
          )}
          {place !== '' && text === '' && firstPost && (
            <PlaceBanner placeText={results.correctedPlace ?? place} post={firstPost} />
          )}
          <PeopleResults people={results.people} />
        </>
      }
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No posts found"
          message={getEmptyMessage()}
          action={
            isFiltered
              ? { label: 'Clear filters', onPress: onClearFilters }
              : { label: 'Ask for tips', onPress: () => openAskComposer(parsePlaceText(place)) }
          }
        />
      }
    />
  );
}
