import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatDay, formatDayRange, type Day } from '@/components/trip/trip-days';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { useStyles } from './heading-row.styles';
import type { HeadingRowData } from './plan-rows';

type HeadingRowProps = HeadingRowData & {
  startDate: string | null;
  currentDay: Day;
  onShowAllDays?: () => void;
};

export const HeadingRow = memo(function HeadingRow({
  startDate,
  currentDay,
  onShowAllDays,
  ...row
}: HeadingRowProps): ReactNode {
  const styles = useStyles();

  if (row.kind === 'emptyDays') {
    return (
      <Touchable onPress={onShowAllDays} style={styles.heading}>
        <Text variant="overline" color="textMuted" numberOfLines={1} style={styles.label}>
          {formatDayRange(row.day, row.lastDay, startDate)}
        </Text>
        <View style={styles.rule} />
        <Text variant="caption" weight={700} color="action">
          Show days
        </Text>
      </Touchable>
    );
  }

  const isToday = row.kind === 'day' && row.day !== null && row.day === currentDay;
  return (
    <View style={styles.heading}>
      <SectionLabel color={isToday ? 'airmail' : 'action'} numberOfLines={1} style={styles.label}>
        {row.kind === 'day' ? formatDay(row.day, startDate, currentDay) : row.label}
      </SectionLabel>
      {row.kind === 'day' && row.isEmpty && (
        <>
          <View style={styles.rule} />
          <Text variant="caption">{row.day === null ? 'None' : 'Free'}</Text>
        </>
      )}
    </View>
  );
});
