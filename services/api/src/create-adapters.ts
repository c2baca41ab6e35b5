import type { Adapters } from './domain/context';
import { createOidcVerifier } from './identity/oidc-verifier';
import { createSmtpMailer } from './mail/smtp-mailer';
import type { Settings } from './settings';

/** Builds the production adapters. None of them connects until it is first used. */
export function createAdapters(settings: Settings): Adapters {
  return {
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    identityVerifier: createOidcVerifier(),
  };
}
