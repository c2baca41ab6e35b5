import { File } from 'expo-file-system';

export type PickedFile = Blob & { name: string };

/** Resolves to null if the user cancels. It offers every type: phones have none for GPX or GeoJSON. */
export async function pickFile(): Promise<PickedFile | null> {
  const { result } = await File.pickFileAsync();
  return result;
}
