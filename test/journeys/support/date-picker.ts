import { expect, type Locator, type Page } from '@playwright/test';

/** Scrolls the virtualised calendar forward until `date` is mounted, then presses it. */
async function pressDay(dialog: Locator, date: string) {
  const [year, month, day] = date.split('-').map(Number);
  const dayButton = dialog.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`);
  await expect(async () => {
    if ((await dayButton.count()) === 0) {
      await dialog
        .getByTestId(/paper-dates-day/)
        .last()
        .scrollIntoViewIfNeeded({ timeout: 1000 });
    }
    await dayButton.scrollIntoViewIfNeeded({ timeout: 500 });
  }).toPass({ intervals: [50] });
  await dayButton.click();
}

/** Picks a range, no earlier than this month, in the empty date range field on screen. */
export async function pickDateRange(page: Page, startDate: string, endDate: string) {
  await page.getByRole('button', { name: 'Add dates' }).click();
  const dialog = page.getByRole('dialog', { name: 'Choose dates' });
  await pressDay(dialog, startDate);
  await pressDay(dialog, endDate);
  await dialog.getByRole('button', { name: 'Done' }).click();
}
