export { ReorderablePlanList as DayList } from './reorderable-plan-list';
