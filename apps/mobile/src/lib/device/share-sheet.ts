import { Share } from 'react-native';

export function hasShareSheet(): boolean {
  return true;
}

/** Opens the system share sheet with `text`. Resolves to false if it could not be opened. */
export async function openShareSheet(text: string): Promise<boolean> {
  try {
    // Android ignores the `url` field, so a link must be part of `message`.
    await Share.share({ message: text });
    return true;
  } catch {
    return false;
  }
}
