import type { Photo } from '@wayword/contract/photo';
import { useRef, useState } from 'react';

import { ApiError } from '@/lib/api/api-error';
import { pickImages, type ImageSource, type PickedImage } from '@/lib/device/pick-images';
import { resizeImage } from '@/lib/device/resize-image';
import { useActions } from '@/lib/runtime/use-actions';

type PhotoImportState =
  | { status: 'idle' }
  | { status: 'resizing'; index: number; totalCount: number }
  | { status: 'denied'; source: ImageSource }
  | { status: 'failed'; message: string };

type PhotoImport = {
  state: PhotoImportState;
  /** Picks, resizes and stores up to `maxCount` photos. Resolves to those that succeeded. */
  importPhotos: (source: ImageSource, maxCount: number) => Promise<Photo[]>;
  /** Skips the photos whose resizing has not started. */
  cancelImport: () => void;
};

const OPEN_ERROR_MESSAGES: Record<ImageSource, string> = {
  camera: 'We couldn’t open the camera.',
  library: 'We couldn’t read that file. Try a JPEG or PNG photo.',
};

function describeUnreadablePhotos(count: number): string {
  return `We couldn’t read ${count === 1 ? 'one photo' : `${count} photos`}. Try a JPEG or PNG.`;
}

export function usePhotoImport(): PhotoImport {
  const actions = useActions();
  const [state, setState] = useState<PhotoImportState>({ status: 'idle' });
  const isCancelledRef = useRef(false);

  async function storeImages(images: PickedImage[]): Promise<Photo[]> {
    const photos: Photo[] = [];
    let unreadableCount = 0;
    let message: string | undefined;
    isCancelledRef.current = false;
    for (const [index, image] of images.entries()) {
      if (isCancelledRef.current) break;
      setState({ status: 'resizing', index, totalCount: images.length });
      try {
        photos.push(await actions.storePhoto(await resizeImage(image)));
      } catch (error) {
        // Only `storePhoto` throws an `ApiError`, and then the photo is not the cause.
        message =
          error instanceof ApiError ? error.message : describeUnreadablePhotos(++unreadableCount);
      }
    }
    setState(message ? { status: 'failed', message } : { status: 'idle' });
    return photos;
  }

  async function importPhotos(source: ImageSource, maxCount: number): Promise<Photo[]> {
    const images = await pickImages(source, maxCount).catch(() => 'failed' as const);
    if (images === 'denied') {
      setState({ status: 'denied', source });
      return [];
    }
    if (images === 'failed') {
      setState({ status: 'failed', message: OPEN_ERROR_MESSAGES[source] });
      return [];
    }
    const photos = await storeImages(images.slice(0, maxCount));
    // A browser's file dialog has no selection limit.
    if (images.length > maxCount) {
      const message = `There was room for ${maxCount} of your ${images.length} photos.`;
      setState({ status: 'failed', message });
    }
    return photos;
  }

  function cancelImport(): void {
    isCancelledRef.current = true;
  }

  return { state, importPhotos, cancelImport };
}
