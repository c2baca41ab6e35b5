import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { usePhotoUri } from '@/lib/photos/use-photo-uri';
import { Icon } from '@/ui/icon';

import { useStyles } from './photo-image.styles';

type PhotoImageProps = Omit<ImageProps, 'source' | 'style'> & {
  url: string;
  /** Covers the photo while it cannot be loaded. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Shows a server photo, from its offline copy if there is one, or a photo that is still queued. */
export function PhotoImage({
  url,
  accessibilityLabel = '',
  fallback = <Icon icon={ImageOff} color="textMuted" />,
  style,
  ...imageProps
}: PhotoImageProps): ReactNode {
  const styles = useStyles();
  const uri = usePhotoUri(url);
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);
  const [failedUrl, setFailedUrl] = useState<string>();
  const [retryCount, setRetryCount] = useState(0);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && failedUrl === url) setRetryCount(retryCount + 1);
  }

  return (
    <View style={[styles.frame, style]}>
      <Image
        key={retryCount}
        {...imageProps}
        source={uri}
        recyclingKey={url}
        accessible={accessibilityLabel !== ''}
        accessibilityLabel={accessibilityLabel}
        onLoad={() => setFailedUrl(undefined)}
        onError={() => setFailedUrl(url)}
        style={StyleSheet.absoluteFill}
      />
      {failedUrl === url && (
        <View style={[StyleSheet.absoluteFill, styles.fallback]}>{fallback}</View>
      )}
    </View>
  );
}
