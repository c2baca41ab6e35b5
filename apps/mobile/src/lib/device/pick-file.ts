import { File } from 'expo-file-system';

/** Resolves to null if the user cancels. It offers every type: phones have none for GPX or GeoJSON. */
export async function pickFile(): Promise<Blob | null> {
  const { result } = await File.pickFileAsync();
  return result;
}
