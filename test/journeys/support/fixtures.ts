import { test as base, type BrowserContext, type Page } from '@playwright/test';

import type { TestSession } from '../../support/users';
import { startJourneyServer, type JourneyServer } from './journey-server';
import { signInBrowser } from './sign-in';

/** Opens the app route `path`, such as `/trips`, signed in as `user`. */
type OpenApp = (user: TestSession, path?: string) => Promise<Page>;

interface TestFixtures {
  /** Uses the test's own `page`. */
  openApp: OpenApp;
  /** Uses a new browser context, as on another device. */
  openAppOnNewDevice: OpenApp;
  /** Returns a blank, signed-out page in a new browser context. */
  openNewDevice: () => Promise<Page>;
}

export { expect } from '@playwright/test';

/** The tests of one worker share a server, so each creates its own users and data. */
export const test = base.extend<TestFixtures, { server: JourneyServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const server = await startJourneyServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  openNewDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openApp: ({ page, server }, provide) =>
    provide((user, path) => openSignedIn(page, server, user, path)),

  openAppOnNewDevice: ({ openNewDevice, server }, provide) =>
    provide(async (user, path) => openSignedIn(await openNewDevice(), server, user, path)),
});

async function openSignedIn(page: Page, server: JourneyServer, user: TestSession, path = '/') {
  await signInBrowser(page, server, user);
  await page.goto(`/app${path}`);
  return page;
}
