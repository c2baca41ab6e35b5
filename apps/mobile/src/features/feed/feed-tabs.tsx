import type { FeedQuery } from '@wayword/contract/discovery';
import { MAX_COMPACT_TEXT_SCALE } from '@wayword/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TabOption } from '@/ui/segmented-tabs';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { useStyles } from './feed-tabs.styles';

export type FeedTab = FeedQuery['tab'];

const tabOptions: TabOption<FeedTab>[] = [
  { value: 'following', label: 'Following' },
  { value: 'discover', label: 'Discover' },
];

type FeedTabsProps = { value: FeedTab; onChange: (tab: FeedTab) => void };

export function FeedTabs({ value, onChange }: FeedTabsProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabOptions.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <Text
              variant="input"
              weight={isSelected ? 700 : 600}
              color={isSelected ? 'textStrong' : 'textMuted'}
              maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
            >
              {option.label}
            </Text>
            <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
          </Touchable>
        );
      })}
    </View>
  );
}
