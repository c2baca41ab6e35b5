import * as z from 'zod';

export const exportFormatSchema = z.enum(['gpx', 'kml', 'ics'], 'Format must be gpx, kml or ics.');
export type ExportFormat = z.infer<typeof exportFormatSchema>;

export const exportMediaTypes: Record<ExportFormat, string> = {
  gpx: 'application/gpx+xml',
  kml: 'application/vnd.google-earth.kml+xml',
  ics: 'text/calendar',
};

/** At up to four bytes each, this stays within the 255 bytes that file systems allow. */
const MAX_NAME_CODE_POINTS = 60;

/** "Lisbon, 3–7 May" becomes "Lisbon-3-7-May.gpx". */
export function getExportFileName(tripTitle: string, format: ExportFormat): string {
  const words = tripTitle.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['trip'];
  const name = Array.from(words.join('-')).slice(0, MAX_NAME_CODE_POINTS).join('');
  return `${name}.${format}`;
}
