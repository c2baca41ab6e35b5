import type { Adapters } from './domain/context';
import { createOidcVerifier } from './identity/oidc-verifier';
import { createSmtpMailer } from './mail/smtp-mailer';
import { createDirectoryStore } from './media/directory-store';
import { createS3Store } from './media/s3-store';
import type { Settings } from './settings';
import { createGuardedFetcher } from './unfurl/guarded-fetcher';

/** Builds the production adapters. None of them connects until it is first used. */
export function createAdapters(settings: Settings): Adapters {
  return {
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    mediaStore: settings.s3
      ? createS3Store(settings.s3)
      : createDirectoryStore(settings.mediaDirectory),
    identityVerifier: createOidcVerifier(),
    webFetcher: createGuardedFetcher(settings.unfurlAllowedNetworks),
  };
}
