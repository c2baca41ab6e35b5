import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Where the photo picker and the resizer leave their copies. Other directories are the system's. */
const COPY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export async function clearTemporaryFiles(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    if (entry instanceof File || COPY_DIRECTORY_NAMES.includes(entry.name)) entry.delete();
  }
  await Image.clearDiskCache();
}
