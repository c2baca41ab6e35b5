import { limitImageSize, UPLOAD_QUALITY, type ImageFile } from './image-size';
import type { PickedImage } from './pick-images';

/** Uses the browser's scaler, because expo-image-manipulator resamples in JavaScript here. */
export async function resizeImage(image: PickedImage): Promise<ImageFile> {
  // Decodes on another thread, whereas drawing an image element decodes on this one.
  const bitmap = await createImageBitmap(await (await fetch(image.uri)).blob());
  const { width, height } = limitImageSize(bitmap);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D canvas context for ${width}×${height} pixels.`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: UPLOAD_QUALITY });
  return { uri: URL.createObjectURL(jpeg), width, height };
}
