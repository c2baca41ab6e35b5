import type { Trip } from '@wayword/contract/trip';
import { getExportFileName, type ExportFormat } from '@wayword/contract/trip-export';

import { writeCalendar } from '../../place-files/write-calendar';
import { writeGpx, writeKml } from '../../place-files/write-xml';
import type { Context } from '../context';
import { createFieldError } from '../domain-error';
import { getTrip } from './get-trip';

function writeTrip(trip: Trip, format: ExportFormat): string {
  if (format === 'gpx') return writeGpx(trip);
  if (format === 'kml') return writeKml(trip);
  if (trip.startDate === null) {
    throw createFieldError('format', 'Give this trip dates to export it as a calendar.');
  }
  return writeCalendar(trip, trip.startDate);
}

/** An export holds nothing that the viewer cannot read in the trip itself, and no invite link. */
export async function exportTrip(
  context: Context,
  viewerId: string,
  tripId: string,
  format: ExportFormat,
): Promise<{ fileName: string; text: string }> {
  const trip = await getTrip(context, viewerId, tripId);
  return { fileName: getExportFileName(trip.title, format), text: writeTrip(trip, format) };
}
