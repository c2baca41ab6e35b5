import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';

import type { FastifyInstance } from 'fastify';

import { createAdapters } from '../../services/api/src/create-adapters';
import { parseSettings, type Environment } from '../../services/api/src/settings';
import { startServer, type Server } from '../../services/api/src/start-server';
import { sampleTravellers } from '../sample-data/travellers';
import { getLanHostname } from './addresses';
import { DEFAULT_DATABASE_URL, ensureDatabase } from './database';
import { startIdentityProvider } from './identity-provider';
import { listen } from './listen';
import { startMailInbox } from './mail-inbox';
import { sendPage } from './send-page';

export type Ports = Record<'api' | 'app' | 'inbox' | 'identity', number>;

/** Pages link to the web app under /app/, which Expo serves from the root of its own port. */
function addExpoRedirects(app: FastifyInstance, expoPort: number): void {
  // The pages' content security policy forbids an icon from Expo's origin.
  app.get('/app/icon-192.png', async (_request, reply) =>
    reply.type('image/png').send(await readFile('apps/mobile/public/icon-192.png')),
  );
  for (const path of ['/', '/app', '/app/*']) {
    app.get(path, ({ hostname, socket, url }, reply) => {
      // On this computer the app is signed in at localhost, which is also a secure context.
      const appHostname = socket.remoteAddress === socket.localAddress ? 'localhost' : hostname;
      return reply.redirect(`http://${appHostname}:${expoPort}${url.replace(/^\/app/, '')}`);
    });
  }
}

/** Starts the mail inbox and the sign-in provider, and the server with settings that use them. */
export async function startServices(environment: Environment, ports: Ports): Promise<Server> {
  const inbox = await startMailInbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const inboxPage = createServer((_request, response) =>
    sendPage(response, 'inbox', { messages: inbox.messages.toReversed() }),
  );
  await listen(inboxPage, { port: ports.inbox });

  const settings = parseSettings({
    ...environment,
    DATABASE_URL: environment.DATABASE_URL || DEFAULT_DATABASE_URL,
    PUBLIC_URL: environment.PUBLIC_URL || `http://${getLanHostname()}:${ports.api}`,
    LOG_LEVEL: environment.LOG_LEVEL || 'warn',
    PORT: String(ports.api),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Wayword <hello@wayword.test>',
  });
  const identityProvider = await startIdentityProvider({
    accounts: sampleTravellers,
    host: settings.host,
    port: ports.identity,
    publicHostname: new URL(settings.publicUrl).hostname,
  });
  settings.oidcProviders.push(identityProvider.settings);

  await ensureDatabase(settings.databaseUrl);
  return startServer({
    settings,
    adapters: createAdapters(settings),
    addWebAppRoutes: (app) => addExpoRedirects(app, ports.app),
  });
}
