import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startMailInbox } from '../../dev/server/mail-inbox';
import { createTestDatabase } from './database';

export type BackingServices = Awaited<ReturnType<typeof startBackingServices>>;

/** Provides a throwaway database, SMTP inbox and media directory, and the settings to use them. */
export async function startBackingServices({ isMigrated = true } = {}) {
  const databaseUrl = await createTestDatabase({ isMigrated });
  const inbox = await startMailInbox();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'wayword-media-'));
  return {
    databaseUrl,
    inbox,
    mediaDirectory,
    environment: {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '5',
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Wayword <hello@wayword.test>',
      MEDIA_DIR: mediaDirectory,
      HOST: '127.0.0.1',
      TRUST_PROXY: 'true',
      LOG_LEVEL: 'error',
    },
    async stop() {
      await inbox.stop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
