import type { Page } from '@playwright/test';

/** Picks `images` from the library, in the photo source menu that is open on `page`. */
export async function choosePhotos(page: Page, images: Buffer[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  const files = images.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}
