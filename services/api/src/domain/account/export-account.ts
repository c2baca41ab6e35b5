import { mapPhoto } from '../../media/photo-url';
import { listOwnPhotos, readExportLists } from '../../postgres/account/account-export';
import type { Context } from '../context';
import { consumeRateLimit } from '../rate-limit';
import { rateLimits } from '../rate-limit-table';
import { getAccount } from './get-account';

const FORMAT_VERSION = 1;

/** Returns the user's data as JSON. It holds no token, and no address but the user's own. */
export async function exportAccount(context: Context, userId: string): Promise<string> {
  const { database, settings } = context;
  await consumeRateLimit(database, rateLimits.exportsPerUser, userId);
  const photos = await listOwnPhotos(database, userId);
  const document = {
    formatVersion: FORMAT_VERSION,
    exportedAt: new Date().toISOString(),
    account: await getAccount(context, userId),
    photos: photos.map((photo) => mapPhoto(settings.publicUrl, photo)),
    ...(await readExportLists(database, userId)),
  };
  return JSON.stringify(document, null, 2);
}
