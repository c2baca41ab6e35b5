import { createContext, useContext, type ComponentType, type ReactNode } from 'react';

import type { OpenItemSheet } from '../item/item-sheet-request';
import { HeadingRow } from './heading-row';
import { ItemRow, type HandleProps } from './item-row';
import { getContributorName } from './item-text';
import { PlaceNumberContext } from './place-number';
import type { PlanRowData } from './plan-rows';
import type { Plan } from './use-plan';

export type PlanCellContent = {
  plan: Plan;
  rows: PlanRowData[];
  viewerId: string;
  Handle?: ComponentType<HandleProps>;
  onOpenSheet: OpenItemSheet;
  onShowAllDays?: () => void;
};

type PlanRowProps = { row: PlanRowData; content: PlanCellContent };

export function PlanRow({ row, content }: PlanRowProps): ReactNode {
  const {
    plan: { trip, currentDay },
    viewerId,
    Handle,
    onOpenSheet,
    onShowAllDays,
  } = content;

  if (row.kind !== 'item') {
    return (
      <HeadingRow
        {...row}
        startDate={trip.startDate}
        currentDay={currentDay}
        onShowAllDays={onShowAllDays}
      />
    );
  }
  return (
    <PlaceNumberContext value={row.number}>
      <ItemRow
        item={row.item}
        missingField={row.missingField}
        contributorName={getContributorName(row.item, trip.members, viewerId)}
        Handle={Handle}
        onOpenSheet={onOpenSheet}
      />
    </PlaceNumberContext>
  );
}

/** A `FlatList`'s cells read their rows from here, so that an edit does not render the list. */
export const PlanCellContext = createContext<PlanCellContent | null>(null);

export function PlanCell({ index }: { index: number }): ReactNode {
  const content = useContext(PlanCellContext);
  const row = content?.rows[index];
  return content && row && <PlanRow row={row} content={content} />;
}
