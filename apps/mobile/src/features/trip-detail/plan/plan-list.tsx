import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { usePlanList, type PlanListProps } from './use-plan-list';

export function PlanList(props: PlanListProps): ReactNode {
  return <FlatList {...usePlanList(props)} />;
}
