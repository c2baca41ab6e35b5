import { randomBytes } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { generateEmail } from '../../support/users';
import type { JourneyServer } from './journey-server';

/** Submits `email` on Welcome, and waits for the code screen. */
export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
}

export async function signInWithCode(page: Page, server: JourneyServer, email = generateEmail()) {
  await requestCode(page, email);
  await page.getByRole('textbox', { name: 'Code' }).fill(server.inbox.getSignInCode(email));
}

export async function submitProfile(page: Page, handle = `sam_${randomBytes(4).toString('hex')}`) {
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam Lee');
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await page.getByRole('button', { name: 'Start exploring' }).click();
}

/** Creates an account through Welcome, code entry and Profile setup. */
export async function signUp(page: Page, server: JourneyServer) {
  const email = generateEmail();
  await signInWithCode(page, server, email);
  await submitProfile(page);
  return { email };
}
