import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type TextFile = { fileName: string; mimeType: string; text: string };

/** Opens the share sheet with the file, from where the user saves it or sends it to an app. */
export async function saveTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays in the cache.
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
