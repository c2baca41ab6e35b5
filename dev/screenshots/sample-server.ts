import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { createAdapters } from '../../services/api/src/create-adapters';
import { loadEnvironment } from '../../services/api/src/environment';
import { addWebApp } from '../../services/api/src/http/web-app';
import { parseSettings } from '../../services/api/src/settings';
import { startServer } from '../../services/api/src/start-server';
import { seedSampleData } from '../sample-data/seed-sample-data';
import { getFreePort } from '../server/addresses';
import {
  DEFAULT_DATABASE_URL,
  dropDatabase,
  ensureDatabase,
  replaceDatabaseName,
} from '../server/database';
import { startMailInbox } from '../server/mail-inbox';

export type SampleServer = {
  url: string;
  getSignInCode: (email: string) => string;
  stop: () => Promise<void>;
};

/** Serves the built web app over fresh sample data, in a database that `stop` drops. */
export async function startSampleServer(): Promise<SampleServer> {
  const environment = loadEnvironment();
  const port = await getFreePort(environment, 'PORT', 3000);
  const inbox = await startMailInbox();
  const settings = parseSettings({
    DATABASE_URL: replaceDatabaseName(
      environment.DATABASE_URL || DEFAULT_DATABASE_URL,
      'wayword_screenshots',
    ),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    HOST: '127.0.0.1',
    PORT: String(port),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Wayword <hello@wayword.test>',
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'wayword-media-')),
    LOG_LEVEL: 'warn',
  });

  await dropDatabase(settings.databaseUrl);
  await ensureDatabase(settings.databaseUrl);
  const server = await startServer({
    settings,
    adapters: createAdapters(settings),
    addWebAppRoutes: (app) => addWebApp(app, resolve('apps/mobile/dist')),
  });
  await seedSampleData(server.context);

  return {
    url: settings.publicUrl,
    getSignInCode: inbox.getSignInCode,
    async stop() {
      await server.stop();
      await inbox.stop();
      await dropDatabase(settings.databaseUrl);
      await rm(settings.mediaDirectory, { recursive: true });
    },
  };
}
