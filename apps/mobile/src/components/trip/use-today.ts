import type { CalendarDate } from '@wayword/contract/calendar-date';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from './trip-schedule';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** `getToday`, rendered again after midnight and after a change of time zone. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}
