import { loadEnvironment } from '../services/api/src/environment';
import { waitForShutdownSignal } from '../services/api/src/shutdown-signal';
import { exitWithError } from '../services/api/src/startup-error';
import { seedSampleData } from './sample-data/seed-sample-data';
import { sampleTravellers } from './sample-data/travellers';
import { getFreePort } from './server/addresses';
import { startExpoServer } from './server/expo-server';
import { startServices, type Ports } from './server/start-services';

function printInstructions(ports: Ports, apiUrl: string): void {
  console.log(`
Wayword is running.

  App         http://localhost:${ports.app}
  API         ${apiUrl}
  Mail inbox  http://localhost:${ports.inbox}

Sign in with "Continue with a sample traveller", or as ${sampleTravellers[0]?.email}.
Any other address makes a new account. Codes are printed here. Ctrl-C stops everything.
`);
}

try {
  const environment = loadEnvironment();
  const ports: Ports = {
    api: await getFreePort(environment, 'PORT', 3000),
    app: await getFreePort(environment, 'APP_PORT', 8081),
    inbox: await getFreePort(environment, 'INBOX_PORT', 8025),
    identity: await getFreePort(environment, 'IDENTITY_PORT', 8026),
  };
  const server = await startServices(environment, ports);
  const apiUrl = server.context.settings.publicUrl;

  const shutdownSignal = waitForShutdownSignal();
  const expo = startExpoServer(ports.app, apiUrl);
  const ready = Promise.all([seedSampleData(server.context), expo.waitUntilReady()]);
  const running = ready.then(() => printInstructions(ports, apiUrl)).then(() => expo.exited);

  await Promise.race([shutdownSignal, running]);
  await Promise.all([expo.stop(), server.stop()]);
  process.exit(0);
} catch (error) {
  exitWithError(error);
}
