import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

export type ImageSource = 'library' | 'camera';
export type PickedImage = { uri: string; mimeType?: string };

/** Resolves to no images when the user cancels, and to "denied" without the permission. */
export async function pickImages(
  source: ImageSource,
  maxCount: number,
): Promise<PickedImage[] | 'denied'> {
  const permission =
    source === 'camera'
      ? await requestCameraPermissionsAsync()
      : await requestMediaLibraryPermissionsAsync();
  if (!permission.granted) return 'denied';

  const result =
    source === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'images' })
      : await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        });
  return result.assets ?? [];
}
