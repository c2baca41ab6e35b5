import { lazy, Suspense, type ReactNode } from 'react';

import { PlanList } from './plan-list';
import { PlanSkeleton } from './plan-skeleton';
import type { PlanListProps } from './use-plan-list';

/** Requested when the trip screen first opens, so that it loads in parallel with the trip. */
const listModule = import('./reorderable-plan-list').then(
  (module) => ({ default: module.ReorderablePlanList }),
  () => ({ default: PlanList }),
);
const LazyList = lazy(() => listModule);

/**
 * Keeps the gesture and animation libraries out of the first download. A browser that goes offline
 * before it has them still shows the plan, and moves items from their sheets.
 */
export function DayList(props: PlanListProps): ReactNode {
  return (
    <Suspense fallback={<PlanSkeleton />}>
      <LazyList {...props} />
    </Suspense>
  );
}
