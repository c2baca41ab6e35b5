import { expect, type Page } from '@playwright/test';

import type { TestSession } from '../../support/users';
import type { JourneyServer } from './journey-server';

/** Signs the browser context of `page` in as `user`. */
export async function signInBrowser(page: Page, server: JourneyServer, user: TestSession) {
  await page.goto('/app/welcome');
  await page.getByRole('textbox').fill(user.email);
  await page.keyboard.press('Enter');
  await page.waitForURL(/\/code/);
  await page.getByRole('textbox', { name: /code/i }).fill(server.inbox.getSignInCode(user.email));
  await expect(page).not.toHaveURL(/\/code/);
}
