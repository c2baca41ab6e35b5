import { categories, categoryLabels } from '@wayword/contract/fields';
import { formatCount } from '@wayword/contract/text';
import type { TripItem } from '@wayword/contract/trip-item';

import { getItemKind, isPlace } from '@/components/trip/item-kind';
import type { ItineraryEntry } from '@/components/trip/itinerary';
import type { Day } from '@/components/trip/trip-days';

/** A field that the row offers to fill in. */
export type MissingField = 'category' | 'pin';

export type ItemRowData = ItineraryEntry & { missingField?: MissingField };
/** `emptyDays` stands for the empty days from `day` to `lastDay`. */
export type HeadingRowData =
  | { kind: 'day'; day: Day; isEmpty: boolean }
  | { kind: 'emptyDays'; day: number; lastDay: number }
  | { kind: 'section'; label: string };
export type PlanRowData = ItemRowData | HeadingRowData;

/** A longer run of empty days takes one row, so that it does not hide the tips below it. */
const MAX_LISTED_EMPTY_DAYS = 7;

type DayRowOptions = { dayCount: number; currentDay: Day; showsAllDays: boolean };

export function buildDayRows(
  itinerary: readonly ItineraryEntry[],
  { dayCount, currentDay, showsAllDays }: DayRowOptions,
): PlanRowData[] {
  const itemRowsByDay = new Map<Day, ItemRowData[]>();
  for (const entry of itinerary) {
    const itemRows = itemRowsByDay.get(entry.day);
    if (itemRows) itemRows.push(entry);
    else itemRowsByDay.set(entry.day, [entry]);
  }

  const rows: PlanRowData[] = [];
  function addDay(day: Day): void {
    const itemRows = itemRowsByDay.get(day) ?? [];
    rows.push({ kind: 'day', day, isEmpty: itemRows.length === 0 }, ...itemRows);
  }
  function isCollapsible(day: number): boolean {
    return !showsAllDays && day <= dayCount && day !== currentDay && !itemRowsByDay.has(day);
  }

  let day = 1;
  while (day <= dayCount) {
    addDay(day);
    let emptyDayCount = 0;
    while (isCollapsible(day + emptyDayCount)) emptyDayCount += 1;
    const isCollapsed = emptyDayCount > MAX_LISTED_EMPTY_DAYS;
    if (isCollapsed)
      rows.push({ kind: 'emptyDays', day: day + 1, lastDay: day + emptyDayCount - 1 });
    day += isCollapsed ? emptyDayCount : 1;
  }
  addDay(null);
  return rows;
}

type Section = {
  label: string;
  includes: (item: TripItem) => boolean;
  missingField?: MissingField;
};

const nonPlaceSections: Section[] = [
  { label: 'Guides', includes: (item) => getItemKind(item) === 'guide' },
  { label: 'Asks', includes: (item) => getItemKind(item) === 'ask' },
  { label: 'Notes', includes: (item) => getItemKind(item) === 'note' },
];

/** Lists each item under the first of `sections` that includes it. */
function buildSectionRows(
  itinerary: readonly ItineraryEntry[],
  sections: Section[],
): PlanRowData[] {
  const entrySections = itinerary.map(({ item }) =>
    sections.find(({ includes }) => includes(item)),
  );
  return sections.flatMap((section): PlanRowData[] => {
    const entries = itinerary.filter((_entry, index) => entrySections[index] === section);
    if (entries.length === 0) return [];
    return [
      { kind: 'section', label: `${section.label} · ${formatCount(entries.length)}` },
      ...entries.map((entry) => ({ ...entry, missingField: section.missingField })),
    ];
  });
}

export function buildCategoryRows(itinerary: readonly ItineraryEntry[]): PlanRowData[] {
  return buildSectionRows(itinerary, [
    ...categories.map((category): Section => ({
      label: categoryLabels[category],
      includes: (item) => item.category === category,
    })),
    { label: 'No category yet', includes: isPlace, missingField: 'category' },
    ...nonPlaceSections,
  ]);
}

export function buildMapRows(itinerary: readonly ItineraryEntry[]): PlanRowData[] {
  return buildSectionRows(itinerary, [
    {
      label: 'No pin yet',
      includes: (item) => item.lat === null && isPlace(item),
      missingField: 'pin',
    },
    { label: 'On the map', includes: (item) => item.lat !== null },
    ...nonPlaceSections,
  ]);
}

export function getRowKey(row: PlanRowData): string {
  if (row.kind === 'item') return row.item.id;
  return row.kind === 'section' ? row.label : `${row.kind}:${row.day ?? 'none'}`;
}

export type ScrollTarget = { day: Day } | { itemId: string };

export function findRowIndex(
  rows: readonly PlanRowData[],
  target: ScrollTarget | null,
): number | null {
  if (target === null) return null;
  const index = rows.findIndex((row) => {
    if ('itemId' in target) return row.kind === 'item' && row.item.id === target.itemId;
    if (row.kind === 'emptyDays') return target.day !== null && target.day <= row.lastDay;
    return row.kind === 'day' && row.day === target.day;
  });
  return index === -1 ? null : index;
}
