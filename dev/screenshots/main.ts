// Writes the README's screenshots from the production build and the sample data.
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { findChromium } from '../../scripts/find-chromium';
import { startSampleServer, type SampleServer } from './sample-server';

const SAMPLE_EMAIL = 'sam@example.test';
/** Longer than a screen's transition and its pictures' loading. */
const SETTLE_DELAY_MS = 2000;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(`docs/screenshots/${name}.png`);
}

async function signIn(page: Page, server: SampleServer): Promise<void> {
  await page.goto(`${server.url}/app/welcome`);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(SAMPLE_EMAIL);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.waitForURL(/\/code/);
  await page.getByRole('textbox', { name: /code/i }).fill(server.getSignInCode(SAMPLE_EMAIL));
}

async function captureScreens(page: Page): Promise<void> {
  await page.getByRole('article').first().waitFor();
  await saveScreenshot(page, 'feed');

  await page.getByRole('navigation').getByRole('button', { name: 'Trips' }).click();
  await page.getByRole('article', { name: 'Lisbon' }).click();
  await saveScreenshot(page, 'trip');

  await page.getByRole('button', { name: 'Your ask' }).click();
  await page.getByRole('tab', { name: 'By place' }).click();
  await saveScreenshot(page, 'ask');

  await page.getByRole('button', { name: 'Share' }).click();
  await page.goto(await page.getByRole('dialog').getByText(/^http/).innerText());
  await saveScreenshot(page, 'answer-page');
}

const server = await startSampleServer();
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
  });
  await signIn(page, server);
  await captureScreens(page);
} finally {
  await browser.close();
  await server.stop();
}
