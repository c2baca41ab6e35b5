import { createContext, useContext } from 'react';

import type { SaveRequest } from './save-request';

type SaveToTrip = (request: SaveRequest) => void;

export const SaveToTripContext = createContext<SaveToTrip | null>(null);

/** Returns a stable function that opens the "Save to a trip" sheet. */
export function useSaveToTrip(): SaveToTrip {
  const saveToTrip = useContext(SaveToTripContext);
  if (!saveToTrip) throw new Error('useSaveToTrip requires a SaveToTripProvider ancestor.');
  return saveToTrip;
}
