import { useEffect, useMemo, useState } from 'react';

import { useRuntime } from '../runtime/runtime-context';
import type { Services } from '../runtime/services';
import { parseLocalPhotoId } from './local-photo-url';
import { openLocalPhotos } from './local-photos';

async function findLocalPhotoUri(services: Services, photoId: string): Promise<string | undefined> {
  const fileUri = await services.adapters.photoFiles.findUri(photoId);
  return fileUri ?? openLocalPhotos(services).read(photoId)?.uploadedUrl;
}

/** The URI that displays `url`: a queued photo's file, an offline copy, or `url` itself. */
export function usePhotoUri(url: string | null | undefined): string | undefined {
  const { services } = useRuntime();
  const photoId = url ? parseLocalPhotoId(url) : undefined;
  const [localPhoto, setLocalPhoto] = useState<{ photoId: string; uri: string | undefined }>();

  useEffect(() => {
    if (!photoId) return;
    let isCurrent = true;
    void findLocalPhotoUri(services, photoId)
      .catch(() => undefined)
      .then((uri) => isCurrent && setLocalPhoto({ photoId, uri }));
    return () => {
      isCurrent = false;
    };
  }, [photoId, services]);

  return useMemo(() => {
    if (photoId) return localPhoto?.photoId === photoId ? localPhoto.uri : undefined;
    return url ? services.adapters.imageStore.resolveUri(url) : undefined;
  }, [localPhoto, photoId, services, url]);
}
