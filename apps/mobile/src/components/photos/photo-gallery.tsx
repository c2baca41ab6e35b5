import type { Photo } from '@wayword/contract/photo';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '@/ui/icon-button';
import { Tag } from '@/ui/tag';
import { useIsMotionReduced } from '@/ui/theme/reduced-motion';

import { useStyles } from './photo-gallery.styles';
import { PhotoImage } from './photo-image';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;
/** A photo whose shape differs from the frame's by more than this is shown whole, not cropped. */
const MAX_CROP_RATIO = 0.2;

type PhotoGalleryProps = {
  photos: Photo[];
  /** What the photos show, for screen readers. */
  subject: string;
  style?: StyleProp<ViewStyle>;
};

/** Photos to swipe through, in a frame shaped like the first one. */
export function PhotoGallery({ photos, subject, style }: PhotoGalleryProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shownIndex, setShownIndex] = useState(0);
  const [firstPhoto] = photos;
  if (!firstPhoto) return null;

  const aspectRatio = Math.min(
    Math.max(firstPhoto.width / firstPhoto.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );

  function scrollToPhoto(index: number): void {
    scrollRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  function renderPhoto(photo: Photo, index: number): ReactNode {
    const cropRatio = Math.abs(photo.width / photo.height / aspectRatio - 1);
    const contentFit = cropRatio > MAX_CROP_RATIO ? 'contain' : 'cover';
    return (
      <View key={photo.id} style={{ width, aspectRatio }}>
        {/* The card copy is usually cached already, and shows until the full one has loaded. */}
        <PhotoImage url={photo.cardUrl} contentFit={contentFit} style={StyleSheet.absoluteFill} />
        <PhotoImage
          url={photo.url}
          contentFit={contentFit}
          accessibilityLabel={`${subject}, photo ${index + 1}`}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  return (
    <View
      style={[styles.frame, { aspectRatio }, style]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={photos.length > 1 ? 0 : -1}
        scrollEnabled={photos.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          width > 0 && setShownIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map(renderPhoto)}
      </ScrollView>
      {photos.length > 1 && (
        <Tag label={`${shownIndex + 1} of ${photos.length}`} style={styles.counter} />
      )}
      {shownIndex > 0 && (
        <IconButton
          icon={ChevronLeft}
          label="Previous photo"
          onPress={() => scrollToPhoto(shownIndex - 1)}
          style={[styles.arrow, styles.previous]}
        />
      )}
      {shownIndex < photos.length - 1 && (
        <IconButton
          icon={ChevronRight}
          label="Next photo"
          onPress={() => scrollToPhoto(shownIndex + 1)}
          style={[styles.arrow, styles.next]}
        />
      )}
    </View>
  );
}
