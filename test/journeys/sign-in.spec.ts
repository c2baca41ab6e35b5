import { createAsk } from '../support/posts';
import { expect, test } from './support/fixtures';
import { requestCode, signInWithCode, submitProfile } from './support/sign-up';

test('a wrong code is refused, and a code pasted with a space signs in', async ({
  page,
  server,
}) => {
  const { email } = await server.createUser();
  await page.goto('/app/');
  await requestCode(page, ` ${email.toUpperCase()} `);
  const code = server.inbox.getSignInCode(email);
  const codeField = page.getByRole('textbox', { name: 'Code' });

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await expect(codeField).toBeEmpty();

  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('navigation', { name: 'Main' })).toBeVisible();
});

test('a link opened while signed out resumes after signing up, across a reload', async ({
  page,
  server,
}) => {
  const asker = await server.createUser();
  const ask = await createAsk(asker);
  await page.goto(`/app/posts/${ask.id}`);
  await signInWithCode(page, server);
  await submitProfile(page, asker.handle.toUpperCase());
  await expect(page.getByRole('alert')).toContainText('taken');

  await page.goto('/app/');
  await submitProfile(page);

  await expect(page).toHaveURL(`/app/posts/${ask.id}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('navigation', { name: 'Main' })).toBeVisible();
});

test('a provider’s account signs in to the account with its verified e-mail', async ({
  page,
  server,
}) => {
  const { email, displayName } = await server.createUser();
  server.providerAccounts.push({ email, displayName });
  await page.goto('/app/settings');

  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Example ID' }).click();
  await (await popupPromise).getByRole('button', { name: displayName }).click();

  await expect(page.getByRole('button', { name: `Sign out ${email}` })).toBeVisible();
});
