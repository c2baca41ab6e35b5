import { pointAmounts, type PointReason } from '@wayword/contract/points';
import { formatCount, formatQuantity } from '@wayword/contract/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/ui/card';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

import { formatPointAmount, reasonPresentations } from './point-reasons';
import { useStyles } from './points-screen.styles';

const pointReasons = Object.keys(reasonPresentations) as PointReason[];

export function BalanceCard({ balance }: { balance: number }): ReactNode {
  const styles = useStyles();
  return (
    <Card variant="note" style={styles.balanceCard}>
      <Text
        role="heading"
        aria-level={2}
        aria-label={formatQuantity(balance, 'point')}
        variant="hero"
        align="center"
      >
        {formatCount(balance)}
      </Text>
      <Text align="center">Earned by sharing and inspiring others</Text>
      <View style={styles.rules}>
        {pointReasons.map((reason) => (
          <Tag
            key={reason}
            label={`${reasonPresentations[reason].ruleLabel} ${formatPointAmount(pointAmounts[reason])}`}
          />
        ))}
      </View>
    </Card>
  );
}
