import { expect, type Locator, type Page } from '@playwright/test';

export function getItemRow(page: Page, title: string) {
  return page.getByRole('article', { name: title, exact: true });
}

/** Matches the plan's headings and item rows, in order. */
export function getPlanRows(page: Page) {
  return page.getByRole('heading', { level: 2 }).or(page.getByRole('article'));
}

async function openItemSheet(page: Page, title: string) {
  await getItemRow(page, title).getByRole('button').first().click();
  return page.getByRole('dialog', { name: title, exact: true });
}

export async function addNote(page: Page, title: string) {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'Write a note' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Add to trip' }).click();
}

export async function renameItem(page: Page, title: string, newTitle: string) {
  const sheet = await openItemSheet(page, title);
  await sheet.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(newTitle);
  await page.getByRole('button', { name: 'Save' }).click();
}

/** Drags the row `title` by its handle until its centre is on the centre of `target`. */
export async function dragItem(page: Page, title: string, target: Locator) {
  const row = getItemRow(page, title);
  const handle = row.getByRole('button', { name: 'Move:' });
  await handle.hover();
  const [rowBox, handleBox, targetBox] = await Promise.all(
    [row, handle, target].map(async (locator) => (await locator.boundingBox())!),
  );
  const startY = handleBox.y + handleBox.height / 2;
  const distance = targetBox.y + targetBox.height / 2 - startY;

  await page.mouse.down();
  await expect.poll(async () => (await row.boundingBox())!.width).toBeGreaterThan(rowBox.width);
  // The list advances the dragged row by at most one index per frame.
  const stepCount = 16;
  for (let step = 1; step <= stepCount; step += 1) {
    await page.mouse.move(
      handleBox.x + handleBox.width / 2,
      startY + (distance * step) / stepCount,
    );
    await page.evaluate('new Promise(requestAnimationFrame)');
  }
  await page.mouse.up();
}
