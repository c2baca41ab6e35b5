import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from './support/fixtures';

const SCRIPT_DIRECTORY = 'apps/mobile/dist/_expo/static/js/web';

test('the root of the server opens the app', async ({ page }) => {
  await page.goto('/');
  await expect(page).toHaveURL('/app/welcome');
});

test('a deep link opens its screen', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, '/profile');
  await expect(page.getByText(`@${user.handle}`).first()).toBeVisible();
});

test('the page is revalidated on every visit', async ({ request }) => {
  expect((await request.get('/app/trips')).headers()['cache-control']).toBe('no-cache');
});

test('scripts are compressed and cached as immutable', async ({ request }) => {
  const [, scriptPath] = /<script src="([^"]+)"/.exec(await (await request.get('/app/')).text());
  expect((await request.get(scriptPath)).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('the page preloads the three fonts of its first screen', async ({ request }) => {
  const html = await (await request.get('/app/')).text();
  const paths = [...html.matchAll(/as="font" href="([^"]+)"/g)].map(([, path]) => path);
  const responses = await Promise.all(paths.map((path) => request.get(path)));
  expect(responses.map((response) => response.status())).toEqual([200, 200, 200]);
});

test('a missing script gets 404 instead of the page', async ({ request }) => {
  expect((await request.get('/app/_expo/static/js/web/removed.js')).status()).toBe(404);
});

test('the web build holds no sample account or contact', async () => {
  const names = (await readdir(SCRIPT_DIRECTORY)).filter((name) => name.endsWith('.js'));
  expect(names).not.toEqual([]);
  for (const name of names) {
    const script = await readFile(join(SCRIPT_DIRECTORY, name), 'utf8');
    expect(script.includes('@example.test'), name).toBe(false);
  }
});
