import type { Page } from '@playwright/test';

import type { TestSession } from '../../support/users';
import type { JourneyServer } from './journey-server';

/** Runs in the browser. It writes version 1 of the app's records, which every release must read. */
async function storeSession({ account, tokens }) {
  const encodeRecord = (value) => JSON.stringify({ version: 1, value });
  localStorage.setItem('wayword/account', encodeRecord(account));

  const opening = indexedDB.open('wayword-session');
  opening.onupgradeneeded = () => opening.result.createObjectStore('values');
  await new Promise((resolve) => (opening.onsuccess = resolve));
  const transaction = opening.result.transaction('values', 'readwrite');
  transaction.objectStore('values').put(encodeRecord(tokens), 'wayword.tokens');
  await new Promise((resolve) => (transaction.oncomplete = resolve));
  opening.result.close();
}

/** Gives the browser context of `page` a session of its own, without the sign-in screens. */
export async function signInBrowser(page: Page, server: JourneyServer, user: TestSession) {
  const { id: accountId, accessToken, refreshToken, call } = await server.signIn(user.email);
  const account = await call('getAccount');
  // Any document of the app's origin has access to the app's storage.
  await page.goto(`${server.url}/healthz`);
  await page.evaluate(storeSession, { account, tokens: { accountId, accessToken, refreshToken } });
}
