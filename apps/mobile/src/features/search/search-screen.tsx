import { textLimits } from '@wayword/contract/limits';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { OfflineBanner } from '@/components/sync/offline-banner';
import { useSearchText } from '@/components/use-search-text';
import { usePreference } from '@/lib/preferences/use-preference';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';

import { PopularCities } from './popular-cities';
import { RecentSearches } from './recent-searches';
import { addRecentSearch, emptyFilters, hasActiveFilter } from './search-criteria';
import { SearchFilterRails } from './search-filter-rails';
import { SearchResults } from './search-results';
import { useStyles } from './search-screen.styles';
import { usePlaceParameter } from './use-place-parameter';

export function SearchScreen(): ReactNode {
  const styles = useStyles();
  const [text, setText] = useState('');
  const [place, setPlace] = useState('');
  const [filters, setFilters] = useState(emptyFilters);
  const [recentSearches, setRecentSearches] = usePreference('recentSearches');
  const criteria = { text: useSearchText(text), place: useSearchText(place), filters };
  const isIdle = criteria.text === '' && criteria.place === '' && !hasActiveFilter(filters);

  usePlaceParameter((linkedPlace) => {
    setText('');
    setPlace(linkedPlace);
    setFilters(emptyFilters);
  });

  function recordSearch(): void {
    if (text.trim() !== '') setRecentSearches(addRecentSearch(recentSearches, text.trim()));
  }

  return (
    <Screen width="wide" banner={<OfflineBanner />}>
      <View style={styles.fields}>
        <SearchField
          label="Search posts and people"
          placeholder="Tips, guides or people"
          maxLength={textLimits.searchQuery}
          value={text}
          onChangeText={setText}
          onBlur={recordSearch}
        />
        <SearchField
          label="Place"
          placeholder="Anywhere"
          icon={MapPin}
          autoCapitalize="words"
          maxLength={textLimits.searchQuery}
          value={place}
          onChangeText={setPlace}
        />
      </View>
      <SearchFilterRails filters={filters} onChange={setFilters} />
      {isIdle ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.idleContent}>
          <RecentSearches
            searches={recentSearches}
            onSelect={setText}
            onClear={() => setRecentSearches([])}
          />
          <PopularCities onSelect={setPlace} />
        </ScrollView>
      ) : (
        <SearchResults
          key={JSON.stringify(criteria)}
          {...criteria}
          onClearFilters={() => setFilters(emptyFilters)}
        />
      )}
    </Screen>
  );
}
