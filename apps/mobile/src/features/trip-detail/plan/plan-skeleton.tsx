import { spacing } from '@wayword/tokens';
import type { ReactNode } from 'react';

import { Skeleton, SkeletonGroup } from '@/ui/skeleton';

import { useStyles } from './plan-views.styles';
import { getRowHeight, ROW_GAP } from './row-layout';

export function PlanSkeleton(): ReactNode {
  const styles = useStyles();
  const cardHeight = getRowHeight('item', 1) - ROW_GAP;
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="35%" height={spacing.md} />
      <Skeleton height={cardHeight} />
      <Skeleton height={cardHeight} />
      <Skeleton height={cardHeight} />
    </SkeletonGroup>
  );
}
