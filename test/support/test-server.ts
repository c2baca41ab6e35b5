import type { Logger } from 'pino';
import { afterAll, beforeAll } from 'vitest';

import { createAdapters } from '../../services/api/src/create-adapters';
import type { Adapters } from '../../services/api/src/domain/context';
import { parseSettings, type Environment } from '../../services/api/src/settings';
import { startServer } from '../../services/api/src/start-server';
import { createApiClient } from './api-client';
import { startBackingServices, type BackingServices } from './backing-services';
import { openEventSocket } from './event-socket';
import { withFreePort } from './free-port';
import { runQueuedJobs } from './jobs';
import { createLoopbackFetcher } from './loopback-fetcher';
import { createUser, signIn, type UserOptions } from './users';

interface TestServerOptions {
  /** Overrides the default settings. */
  environment?: Environment;
  adapters?: Partial<Adapters>;
  logger?: Logger;
  /** Services that the caller owns and stops. By default the server has its own. */
  services?: BackingServices;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the server in this process, on a free port that is also its `PUBLIC_URL`. */
export async function startTestServer(options: TestServerOptions = {}) {
  const services = options.services ?? (await startBackingServices());
  const server = await withFreePort((portEnvironment) => {
    const settings = parseSettings({
      ...services.environment,
      ...portEnvironment,
      ...options.environment,
    });
    const adapters = {
      ...createAdapters(settings),
      webFetcher: createLoopbackFetcher(settings.unfurlAllowedNetworks),
      ...options.adapters,
    };
    return startServer({ settings, adapters, logger: options.logger });
  });
  const { app, context } = server;
  const address = { url: `http://127.0.0.1:${server.port}`, inbox: services.inbox };

  return {
    ...address,
    app,
    context,
    services,
    database: context.database,
    anonymous: createApiClient(address.url),
    signIn: (email?: string) => signIn(address, email),
    createUser: (userOptions?: UserOptions) => createUser(address, userOptions),
    openEvents: (user: { accessToken: string }) => openEventSocket(address.url, user.accessToken),
    runJobs: () => runQueuedJobs(context.database),
    async stop() {
      await server.stop();
      if (!options.services) await services.stop();
    },
  };
}

/** Runs one server for the enclosing file or suite. Its properties are set in `beforeAll`. */
export function setUpTestServer(options?: TestServerOptions) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop?.());
  return server;
}
