import type { LinkPreview } from '@wayword/contract/link-preview';
import type { ImportResult } from '@wayword/contract/place-import';
import type { ExportFormat } from '@wayword/contract/trip-export';

import { createRefusal } from '../api/api-error';
import { getParentId } from '../outbox/pending-op';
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

/** Returns the file's text. The server writes it, so it must have every edit of the trip first. */
export async function exportTrip(
  { callApi, store }: Services,
  tripId: string,
  format: ExportFormat,
): Promise<string> {
  if (store.getState().outbox.some((op) => getParentId(op) === tripId)) {
    throw createRefusal(
      'invalid_request',
      'Some changes to this trip haven’t synced yet. Export it once they have.',
    );
  }
  return callApi('exportTrip', { path: { id: tripId }, query: { format } });
}
