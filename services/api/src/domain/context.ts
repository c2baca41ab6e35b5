import type { Logger } from 'pino';

import type { EventPublisher } from '../events/event-publisher';
import type { IdentityVerifier } from '../identity/identity-verifier';
import type { Mailer } from '../mail/mailer';
import type { MediaStore } from '../media/media-store';
import type { Database } from '../postgres/database';
import type { JobDefinition } from '../postgres/job-queue';
import type { Settings } from '../settings';
import type { WebFetcher } from '../unfurl/web-fetcher';

/** The external services that an entry point passes to the server. */
export interface Adapters {
  mailer: Mailer;
  mediaStore: MediaStore;
  identityVerifier: IdentityVerifier;
  webFetcher: WebFetcher;
}

/** The first argument of every use case. */
export interface Context extends Adapters {
  settings: Settings;
  logger: Logger;
  database: Database;
  events: EventPublisher;
}

export type Job<Payload = void> = JobDefinition<Context, Payload>;
