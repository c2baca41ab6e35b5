import { startIdentityProvider, type ProviderAccount } from '../../../dev/server/identity-provider';
import { createApiClient } from '../../support/api-client';
import { startBackingServices } from '../../support/backing-services';
import { startServerProcess } from '../../support/server-process';
import { createUser, signIn, type UserOptions } from '../../support/users';

export type JourneyServer = Awaited<ReturnType<typeof startJourneyServer>>;

/** Runs the production build with its own database, SMTP inbox and OpenID provider. */
export async function startJourneyServer(environment = {}) {
  const services = await startBackingServices();
  const providerAccounts: ProviderAccount[] = [];
  const provider = await startIdentityProvider({ accounts: providerAccounts });
  const serverProcess = await startServerProcess({
    ...services.environment,
    OIDC_PROVIDERS: JSON.stringify([{ ...provider.settings, name: 'Example ID' }]),
    // Journeys serve the pages that they save from loopback.
    UNFURL_ALLOWED_NETWORKS: '127.0.0.1/32',
    ...environment,
  });
  const address = { url: serverProcess.url, inbox: services.inbox };

  return {
    ...address,
    services,
    /** Add an account here for the provider's sign-in page to offer it. */
    providerAccounts,
    anonymous: createApiClient(address.url),
    signIn: (email?: string) => signIn(address, email),
    createUser: (options?: UserOptions) => createUser(address, options),
    getLog: serverProcess.getOutput,
    async stop() {
      await serverProcess.stop();
      await Promise.all([provider.stop(), services.stop()]);
    },
  };
}
