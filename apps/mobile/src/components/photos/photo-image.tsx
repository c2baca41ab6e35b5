import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { usePhotoUri } from '@/lib/photos/use-photo-uri';

type PhotoImageProps = Omit<ImageProps, 'source'> & { url: string };

/** Shows a server photo, from its offline copy if there is one, or a photo that is still queued. */
export function PhotoImage({
  url,
  accessibilityLabel = '',
  ...imageProps
}: PhotoImageProps): ReactNode {
  const uri = usePhotoUri(url);
  return (
    <Image
      {...imageProps}
      source={uri}
      recyclingKey={url}
      accessible={accessibilityLabel !== ''}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
