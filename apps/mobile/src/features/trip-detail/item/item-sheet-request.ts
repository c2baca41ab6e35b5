import type { TripItem } from '@wayword/contract/trip-item';

export type ItemSheetKind = 'details' | 'edit' | 'move' | 'category' | 'pin';

/** `item` is the item as it was when the sheet opened. */
export type ItemSheetRequest = { kind: ItemSheetKind; item: TripItem };

export type OpenItemSheet = (request: ItemSheetRequest) => void;

/** Opens a sheet for the item of one row. */
export type OpenRowSheet = (kind: ItemSheetKind) => void;
