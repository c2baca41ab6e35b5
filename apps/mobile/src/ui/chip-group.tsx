import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useStyles } from './chip-group.styles';

type ChipGroupProps = {
  /** The accessible name of the group. */
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
};

/** Chips that wrap onto further lines, for forms. */
export function ChipGroup({ label, role = 'group', children }: ChipGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

/** One line of chips that scrolls sideways. Set `insideGutter` when the parent is padded. */
export function ChipRail({
  label,
  role = 'group',
  insideGutter,
  children,
}: ChipGroupProps & { insideGutter?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={insideGutter && styles.fullBleed}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rail}
      >
        {children}
      </ScrollView>
    </View>
  );
}
