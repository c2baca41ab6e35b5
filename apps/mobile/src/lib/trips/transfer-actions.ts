import type { LinkPreview } from '@wayword/contract/link-preview';
import type { ImportResult } from '@wayword/contract/place-import';
import type { ExportFormat } from '@wayword/contract/trip-export';

import type { Services } from '../runtime/services';

export function unfurlLink({ callApi }: Services, url: string): Promise<LinkPreview> {
  return callApi('unfurlLink', { body: { url } });
}

/** `file` is a browser `File` or an expo-file-system `File`. */
export function importPlaces({ callApi }: Services, file: Blob): Promise<ImportResult> {
  const body = new FormData();
  body.append('file', file);
  return callApi('importPlaces', { body });
}

/** Returns the file's text. */
export function exportTrip(
  { callApi }: Services,
  tripId: string,
  format: ExportFormat,
): Promise<string> {
  return callApi('exportTrip', { path: { id: tripId }, query: { format } });
}
