import { expect, type Page } from '@playwright/test';

/**
 * Opens `path` without reloading the app. The router has no record of this history entry, so it
 * rebuilds its whole state from the URL, as it does for a deep link.
 */
export async function openDeepLink(page: Page, path: string) {
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${path}`);
  await waitUntilLoaded(page);
}

export async function waitForPaint(page: Page) {
  await page.evaluate('new Promise(requestAnimationFrame)');
  await page.evaluate('new Promise(requestAnimationFrame)');
}

export async function waitUntilLoaded(page: Page) {
  await waitForPaint(page);
  await expect(page.locator('main:visible')).toHaveCount(1);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

export async function pressControl(page: Page, name: string | RegExp) {
  const options = { name, exact: true };
  const control = page.getByRole('button', options).or(page.getByRole('tab', options));
  await control.and(page.locator(':not([inert] *)')).first().click();
  await waitUntilLoaded(page);
}
