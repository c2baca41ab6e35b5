import type { CalendarDate } from '@wayword/contract/calendar-date';
import { getCoordinates } from '@wayword/contract/coordinates';
import { removeUnprintableCharacters } from '@wayword/contract/text';
import { countTripDays, type Trip } from '@wayword/contract/trip';
import ical, { ICalEventTransparency, type ICalEventData } from 'ical-generator';

import { describeItem } from './describe-item';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Days count from 1. The dates are UTC midnights, and the end is exclusive, as iCalendar needs. */
function buildAllDaySpan(
  startDate: CalendarDate,
  firstDay: number,
  lastDay: number,
): ICalEventData {
  const startTime = Date.parse(startDate);
  return {
    allDay: true,
    start: new Date(startTime + (firstDay - 1) * DAY_MS),
    end: new Date(startTime + lastDay * DAY_MS),
    transparency: ICalEventTransparency.TRANSPARENT,
  };
}

/**
 * One all-day event for the trip and one for each item on a day. Events have the ids of their trip
 * and items, so a calendar that imports a later export updates them.
 */
export function writeCalendar(trip: Trip, startDate: CalendarDate): string {
  const calendar = ical({ name: trip.title, prodId: { company: 'Wayword', product: 'Trips' } });
  const unplannedTitles = trip.items.filter((item) => item.day === null).map((item) => item.title);
  calendar.createEvent({
    ...buildAllDaySpan(startDate, 1, countTripDays(trip) ?? 1),
    id: trip.id,
    summary: trip.title,
    location: trip.destination,
    description:
      unplannedTitles.length > 0 ? `Not on a day yet:\n${unplannedTitles.join('\n')}` : null,
  });
  for (const item of trip.items) {
    if (item.day === null) continue;
    const pin = getCoordinates(item);
    calendar.createEvent({
      ...buildAllDaySpan(startDate, item.day, item.day),
      id: item.id,
      summary: item.title,
      description: describeItem(item) || null,
      location: pin && { title: item.title, geo: { lat: pin.lat, lon: pin.lng } },
      url: item.url,
    });
  }
  return removeUnprintableCharacters(calendar.toString());
}
