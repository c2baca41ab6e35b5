import type { TextFile } from './save-file';

/** Some browsers read the object URL only after the user confirms the download. */
const URL_LIFETIME_MS = 60_000;

/** Downloads the file. */
export async function saveTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
