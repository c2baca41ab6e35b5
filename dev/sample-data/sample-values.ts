import { toCalendarDate } from '@wayword/contract/calendar-date';
import { addDays } from 'date-fns/addDays';

import { deriveUuid } from '../../services/api/src/domain/token';
import type { SampleDateRange } from './sample-types';

/** The same `names` always give the same id, so seeding again creates nothing twice. */
export function deriveSampleId(...names: (string | number)[]): string {
  return deriveUuid(JSON.stringify(['sample', ...names]));
}

export function resolveDateRange(offsets: SampleDateRange | undefined): string[] {
  return (offsets ?? []).map((offset) => toCalendarDate(addDays(new Date(), offset)));
}
