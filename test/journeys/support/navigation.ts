import type { Page } from '@playwright/test';

export function openTab(page: Page, name: 'Feed' | 'Search' | 'Create' | 'Trips' | 'Profile') {
  return page.getByRole('navigation').getByRole('button', { name }).click();
}
