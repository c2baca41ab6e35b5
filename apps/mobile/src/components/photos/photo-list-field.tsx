import type { Photo } from '@wayword/contract/photo';
import { MAX_COMPACT_TEXT_SCALE } from '@wayword/tokens';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu } from '@/ui/action-menu';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { PhotoImage } from './photo-image';
import { useStyles } from './photo-list-field.styles';
import { PhotoSourceMenu } from './photo-source-menu';

type PhotoListFieldProps = {
  label?: string;
  photos: Photo[];
  maxCount: number;
  onChange: (photos: Photo[]) => void;
};

export function PhotoListField({
  label,
  photos,
  maxCount,
  onChange,
}: PhotoListFieldProps): ReactNode {
  const styles = useStyles();
  const [openMenu, setOpenMenu] = useState<'source' | 'photo' | null>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const unselectedPhotos = photos.filter((_photo, index) => index !== selectedIndex);

  function moveSelectedPhoto(targetIndex: number): void {
    onChange([
      ...unselectedPhotos.slice(0, targetIndex),
      ...photos.slice(selectedIndex, selectedIndex + 1),
      ...unselectedPhotos.slice(targetIndex),
    ]);
  }

  return (
    <Field label={label} hint={photos.length > 1 ? 'Tap a photo to move or remove it.' : undefined}>
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={`Photo ${index + 1}`}
            style={styles.tile}
            onPress={() => {
              setSelectedIndex(index);
              setOpenMenu('photo');
            }}
          >
            <PhotoImage url={photo.cardUrl} style={StyleSheet.absoluteFill} />
            <Tag label={String(index + 1)} style={styles.number} />
          </Touchable>
        ))}
        {photos.length < maxCount && (
          <Touchable style={[styles.tile, styles.addTile]} onPress={() => setOpenMenu('source')}>
            <Icon icon={ImagePlus} color="action" />
            <Text
              variant="tag"
              color="action"
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
            >
              Add photos
            </Text>
          </Touchable>
        )}
      </View>
      <PhotoSourceMenu
        visible={openMenu === 'source'}
        onClose={() => setOpenMenu(null)}
        title={`Add up to ${maxCount} photos`}
        maxCount={maxCount - photos.length}
        onAdd={(addedPhotos) => onChange([...photos, ...addedPhotos])}
      />
      <ActionMenu
        visible={openMenu === 'photo'}
        onClose={() => setOpenMenu(null)}
        title={`Photo ${selectedIndex + 1}`}
        actions={[
          selectedIndex > 1 && {
            label: 'Show first',
            icon: ArrowLeftToLine,
            onPress: () => moveSelectedPhoto(0),
          },
          selectedIndex > 0 && {
            label: 'Move earlier',
            icon: ArrowLeft,
            onPress: () => moveSelectedPhoto(selectedIndex - 1),
          },
          selectedIndex < photos.length - 1 && {
            label: 'Move later',
            icon: ArrowRight,
            onPress: () => moveSelectedPhoto(selectedIndex + 1),
          },
          {
            label: 'Remove photo',
            icon: Trash,
            destructive: true,
            onPress: () => onChange(unselectedPhotos),
          },
        ]}
      />
    </Field>
  );
}
