import type { CalendarDate } from '@wayword/contract/calendar-date';
import { getCoordinates } from '@wayword/contract/coordinates';
import { removeUnprintableCharacters } from '@wayword/contract/text';
import { countTripDays, type Trip } from '@wayword/contract/trip';
import type { TripItem } from '@wayword/contract/trip-item';
import ICAL from 'ical.js';

import { describeItem } from './describe-item';
import { formatDegrees } from './format-degrees';

const DAY_MS = 24 * 60 * 60 * 1000;

// A line may have 75 bytes. The library does not count a continuation's space and first character.
ICAL.foldLength = 70;

/** A jCal property (RFC 7265). */
type Property = [name: string, parameters: object, type: string, value: string | string[] | null];

/** Leaves out the properties that have no value. */
function buildEvent(properties: Property[]): unknown[] {
  const stamp = new Date().toISOString().replace(/\.\d+/, '');
  const filledProperties = properties.filter(([, , , value]) => value);
  return ['vevent', [...filledProperties, ['dtstamp', {}, 'date-time', stamp]], []];
}

/** Days count from 1. The end is exclusive, as iCalendar needs. */
function buildAllDaySpan(startDate: CalendarDate, firstDay: number, lastDay: number): Property[] {
  const formatDate = (dayOffset: number): string =>
    new Date(Date.parse(startDate) + dayOffset * DAY_MS)
      .toISOString()
      .slice(0, 'YYYY-MM-DD'.length);
  return [
    ['dtstart', {}, 'date', formatDate(firstDay - 1)],
    ['dtend', {}, 'date', formatDate(lastDay)],
    ['transp', {}, 'text', 'TRANSPARENT'],
  ];
}

function buildTripEvent(trip: Trip, startDate: CalendarDate): unknown[] {
  const unplannedTitles = trip.items.filter((item) => item.day === null).map((item) => item.title);
  const description =
    unplannedTitles.length > 0 ? `Not on a day yet:\n${unplannedTitles.join('\n')}` : null;
  return buildEvent([
    ['uid', {}, 'text', trip.id],
    ...buildAllDaySpan(startDate, 1, countTripDays(trip) ?? 1),
    ['summary', {}, 'text', trip.title],
    ['location', {}, 'text', trip.destination],
    ['description', {}, 'text', description],
  ]);
}

function buildItemEvent(item: TripItem, day: number, startDate: CalendarDate): unknown[] {
  const pin = getCoordinates(item);
  return buildEvent([
    ['uid', {}, 'text', item.id],
    ...buildAllDaySpan(startDate, day, day),
    ['summary', {}, 'text', item.title],
    ['description', {}, 'text', describeItem(item)],
    ['location', {}, 'text', pin && item.title],
    ['geo', {}, 'float', pin && [formatDegrees(pin.lat), formatDegrees(pin.lng)]],
    ['url', {}, 'uri', item.url],
  ]);
}

/**
 * One all-day event for the trip and one for each item on a day. Events have the ids of their trip
 * and items, so a calendar that imports a later export updates them.
 */
export function writeCalendar(trip: Trip, startDate: CalendarDate): string {
  const properties: Property[] = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Wayword//Trips//EN'],
    ['name', {}, 'text', trip.title],
    ['x-wr-calname', {}, 'text', trip.title],
  ];
  const itemEvents = trip.items.flatMap((item) =>
    item.day === null ? [] : [buildItemEvent(item, item.day, startDate)],
  );
  const events = [buildTripEvent(trip, startDate), ...itemEvents];
  return removeUnprintableCharacters(ICAL.stringify(['vcalendar', properties, events]));
}
