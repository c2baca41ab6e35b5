import type { Coordinates } from '@wayword/contract/coordinates';
import { formatLinkTitle, UNNAMED_PIN_TITLE } from '@wayword/contract/item-creation';
import { textLimits } from '@wayword/contract/limits';
import { linkSchema } from '@wayword/contract/link';
import { parseMapLink } from '@wayword/contract/map-link';
import type { ImportedPlace } from '@wayword/contract/place-import';
import { countCodePoints, sanitizeLine, sanitizeText } from '@wayword/contract/text';

/** Why an entry is not a place, as users read it. */
export const skipReasons = {
  shape: 'A route or area, not a place',
  empty: 'No name, link or pin',
  badPin: 'Its coordinates aren’t decimal degrees, like 41.15 and -8.61',
  repeated: 'Listed twice in the file',
} as const;
export type SkipReason = (typeof skipReasons)[keyof typeof skipReasons];

/** A row, feature or waypoint, with its text as the file has it. */
export interface PlaceEntry {
  title?: string;
  notes: (string | undefined)[];
  link?: string;
  pin: Coordinates | null;
}

/** Makes `entry` valid as an item. A map link supplies a missing name or pin. */
export function convertEntry(entry: PlaceEntry): ImportedPlace | SkipReason {
  const url = entry.link ? linkSchema.safeParse(entry.link).data : undefined;
  const mapPlace = url ? parseMapLink(url) : null;
  const pin = entry.pin ?? mapPlace?.pin;
  const name = entry.title?.trim() ?? '';
  const title =
    sanitizeLine(name, textLimits.title) ||
    mapPlace?.name ||
    (pin ? UNNAMED_PIN_TITLE : url && formatLinkTitle(url));
  if (!title) return skipReasons.empty;

  // Text that does not fit its own field is kept in the note.
  const overlongName = countCodePoints(name) > textLimits.title ? name : undefined;
  const unusableLink = url ? undefined : entry.link;
  const paragraphs = [overlongName, ...entry.notes, unusableLink].flatMap(
    (text) => text?.trim() || [],
  );
  const note = sanitizeText([...new Set(paragraphs)].join('\n'), textLimits.itemNote);
  return { title, ...(note && { note }), ...(url && { url }), ...pin };
}
