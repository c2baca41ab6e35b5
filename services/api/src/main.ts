import { fileURLToPath } from 'node:url';

import { createAdapters } from './create-adapters';
import { loadEnvironment } from './environment';
import { addWebApp } from './http/web-app';
import { parseSettings } from './settings';
import { waitForShutdownSignal } from './shutdown-signal';
import { startServer } from './start-server';
import { exitWithError } from './startup-error';

const webAppDirectory = fileURLToPath(new URL('../../../apps/mobile/dist', import.meta.url));

try {
  const settings = parseSettings(loadEnvironment());
  const server = await startServer({
    settings,
    adapters: createAdapters(settings),
    addWebAppRoutes: (app) => addWebApp(app, webAppDirectory),
  });
  const { logger } = server.context;
  // The job library does not handle every rejection during a database outage.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

  await waitForShutdownSignal();
  logger.info('Shutting down');
  await server.stop();
  process.exit(0);
} catch (error) {
  exitWithError(error);
}
