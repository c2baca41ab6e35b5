import { MAX_COMPACT_TEXT_SCALE } from '@wayword/tokens';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from './segmented-tabs.styles';
import { Text } from './text';
import { Touchable } from './touchable';

export type TabOption<Value> = { value: Value; label: string };

type SegmentedTabsProps<Value> = {
  options: readonly TabOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
                weight={isSelected ? 700 : 600}
                color={isSelected ? 'textStrong' : 'textBody'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
