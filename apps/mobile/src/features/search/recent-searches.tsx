import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ChipGroup } from '@/ui/chip-group';
import { SectionLabel } from '@/ui/section-label';

import { useStyles } from './search-screen.styles';

type RecentSearchesProps = {
  searches: string[];
  onSelect: (text: string) => void;
  onClear: () => void;
};

export function RecentSearches({ searches, onSelect, onClear }: RecentSearchesProps): ReactNode {
  const styles = useStyles();
  if (searches.length === 0) return null;
  return (
    <View>
      <View style={styles.recentHeader}>
        <SectionLabel>Recent</SectionLabel>
        <Button
          label="Clear"
          accessibilityLabel="Clear recent searches"
          variant="text"
          size="small"
          onPress={onClear}
        />
      </View>
      <ChipGroup label="Recent searches">
        {searches.map((text) => (
          <Chip key={text} label={text} icon={History} onPress={() => onSelect(text)} />
        ))}
      </ChipGroup>
    </View>
  );
}
