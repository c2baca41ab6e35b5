import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { limitImageSize, UPLOAD_QUALITY, type ImageFile } from './image-size';
import type { PickedImage } from './pick-images';

const TRANSPARENT_TYPES = ['image/png', 'image/webp', 'image/gif'];

/**
 * Android's JPEG encoder turns transparency black. Such images are sent as WebP, and the server
 * flattens them on white.
 */
function chooseFormat({ mimeType = '' }: PickedImage): SaveFormat {
  const keepsTransparency = Platform.OS === 'android' && TRANSPARENT_TYPES.includes(mimeType);
  return keepsTransparency ? SaveFormat.WEBP : SaveFormat.JPEG;
}

/** Re-encodes any picked image, HEIC included, upright and within the size limit. */
export async function resizeImage(image: PickedImage): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(image.uri);
  // The picker's size can be zero or ignore the EXIF rotation, so the decoded size is used.
  const original = await context.renderAsync();
  const resized = await context.resize(limitImageSize(original)).renderAsync();
  try {
    return await resized.saveAsync({ format: chooseFormat(image), compress: UPLOAD_QUALITY });
  } finally {
    context.release();
    original.release();
    resized.release();
  }
}
