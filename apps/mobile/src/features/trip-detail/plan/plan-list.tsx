import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { PlanCellContext } from './plan-cell';
import { usePlanList, type PlanListProps } from './use-plan-list';

export function PlanList(props: PlanListProps): ReactNode {
  const { listProps, cellContent } = usePlanList(props);
  return (
    <PlanCellContext value={cellContent}>
      <FlatList {...listProps} />
    </PlanCellContext>
  );
}
