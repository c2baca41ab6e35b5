import type { ImportResult } from '@wayword/contract/place-import';
import { formatCount } from '@wayword/contract/text';
import type { ReactNode } from 'react';

import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { useStyles } from './skipped-places.styles';

type SkippedPlacesProps = { reasons: ImportResult['skippedReasons'] };

export function SkippedPlaces({ reasons }: SkippedPlacesProps): ReactNode {
  const styles = useStyles();
  const skippedCount = reasons.reduce((total, { count }) => total + count, 0);
  if (skippedCount === 0) return null;
  return (
    <Card variant="note" style={styles.card}>
      <Text variant="subheading">{formatCount(skippedCount)} left out</Text>
      {reasons
        .filter(({ count }) => count > 0)
        .map(({ reason, count }) => (
          <Text key={reason} variant="bodySmall">
            {reason} ({formatCount(count)})
          </Text>
        ))}
    </Card>
  );
}
