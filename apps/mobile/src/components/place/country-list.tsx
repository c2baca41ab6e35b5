import Globe from 'lucide-react-native/icons/globe';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { SearchField } from '@/ui/search-field';

import { useStyles } from './country-list.styles';
import { searchCountries } from './place-text';

type CountryListProps = { selectedCode: string | null; onSelect: (code: string) => void };

export function CountryList({ selectedCode, onSelect }: CountryListProps): ReactNode {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchCountries(query), [query]);

  return (
    <>
      <SearchField
        autoFocus
        label="Search countries"
        placeholder="Search countries"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlatList
        data={matches}
        extraData={selectedCode}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: { code, name } }) => (
          <ListRow
            role="radio"
            title={name}
            checked={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Globe}
            title="No country by that name"
            message="Try its English name, or just the first letters."
          />
        }
      />
    </>
  );
}
