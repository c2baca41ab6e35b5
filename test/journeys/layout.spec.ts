import { readdirSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { openDeepLink, pressControl, waitUntilLoaded } from './support/layout/app-navigation';
import { appRoutes } from './support/layout/app-routes';
import { appViews } from './support/layout/app-views';
import { auditPage, listSeriousViolations } from './support/layout/audit-page';
import { recordBrowserProblems } from './support/layout/browser-problems';
import { createLayoutData, type LayoutData } from './support/layout/layout-data';
import { measureLayout } from './support/layout/measure-layout';
import { serverPages } from './support/layout/server-pages';

// The tests share one worker and one data set, and each visits many screens in one page.
test.describe.configure({ mode: 'default', timeout: 240_000 });
test.use({ contextOptions: { reducedMotion: 'reduce' } });

let data: LayoutData;
let browserProblems: string[];

test.beforeAll(async ({ server }) => {
  // Text without spaces is the hardest to wrap.
  data = await createLayoutData(server, 'Llanfairpwllgwyngyll');
});

test.beforeEach(({ page, server }) => {
  browserProblems = recordBrowserProblems(page, server.url);
});

test.afterEach(() => expect(browserProblems).toEqual([]));

function listFileNames(directory: string, extension: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(extension))
    .map((path) => path.slice(0, -extension.length).replaceAll('\\', '/'))
    .filter((name) => !name.endsWith('layout') && !name.startsWith('parts/'))
    .sort();
}

test('appRoutes lists every route file', () => {
  expect(Object.keys(appRoutes).sort()).toEqual(listFileNames('apps/mobile/src/app', '.tsx'));
});

test('serverPages lists every page template', () => {
  const templateNames = listFileNames('services/api/src/pages/templates', '.eta');
  expect(Object.keys(serverPages).sort()).toEqual(templateNames);
});

test('the audit reports an overflow, a small target and low contrast', async ({ page }) => {
  await page.setContent(`<p style="width: 500px; color: #ddd">Wide text</p>
    <button style="width: 44px; height: 30px">Go</button>`);
  expect(await page.evaluate(measureLayout)).toEqual([
    'the page scrolls sideways',
    '<p> "Wide text" extends past the viewport',
    '<button> "Go" measures 44 by 30 px',
  ]);
  expect(await listSeriousViolations(page)).toContainEqual(
    expect.stringMatching(/^color-contrast/),
  );
});

for (const session of ['signedIn', 'signedOut', 'needsProfile']) {
  test(`${session} routes pass the audit and lead back from a deep link`, async ({
    page,
    server,
    openApp,
  }) => {
    if (session === 'signedOut') await page.goto('/app/');
    else await openApp(session === 'signedIn' ? data.user : await server.signIn());
    await waitUntilLoaded(page);

    for (const [name, route] of Object.entries(appRoutes)) {
      if ((route.session ?? 'signedIn') !== session) continue;
      await test.step(name, async () => {
        const path = route.getPath(data);
        await openDeepLink(page, path);
        await auditPage(page, name);
        await expect(page).toHaveURL((url) => url.pathname === `/app${path.split('?')[0]}`);
        if (route.isRoot) return;

        const screenText = await page.getByRole('main').textContent();
        await pressControl(page, /^(Back|Close)$/);
        await expect(page.getByRole('main')).not.toHaveText(screenText!);
        await expect(page.getByRole('main').getByRole('button').first()).toBeVisible();
      });
    }
  });
}

test('sheets and secondary views pass the audit', async ({ openApp }) => {
  const page = await openApp(data.user);
  await waitUntilLoaded(page);

  for (const [name, { getPath, controlNames = [] }] of Object.entries(appViews)) {
    await test.step(name, async () => {
      await openDeepLink(page, getPath(data));
      for (const controlName of controlNames) await pressControl(page, controlName);
      await auditPage(page, name);
      await page.keyboard.press('Escape');
      await expect(page.locator('[aria-modal=true]')).toHaveCount(0);
    });
  }
});

test('server pages pass the audit', async ({ page }) => {
  for (const [name, getPaths] of Object.entries(serverPages)) {
    for (const path of getPaths(data)) {
      await page.goto(path);
      await auditPage(page, name);
    }
  }
});
