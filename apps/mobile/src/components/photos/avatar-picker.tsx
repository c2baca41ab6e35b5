import type { Photo } from '@wayword/contract/photo';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/ui/avatar';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { useStyles } from './avatar-picker.styles';
import { PhotoImage } from './photo-image';
import { PhotoSourceMenu } from './photo-source-menu';

type AvatarPickerProps = {
  name: string;
  imageUrl: string | null;
  onChange: (photo: Photo | null) => void;
};

export function AvatarPicker({ name, imageUrl, onChange }: AvatarPickerProps): ReactNode {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = imageUrl ? 'Change photo' : 'Add a photo';
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsMenuOpen(true)} style={styles.picker}>
        <View style={styles.circle}>
          {name.trim() ? <Avatar name={name} size="xl" /> : <IconTile icon={Camera} size="xl" />}
          {imageUrl ? <PhotoImage url={imageUrl} style={StyleSheet.absoluteFill} /> : null}
        </View>
        <Text variant="label" color="action">
          {label}
        </Text>
      </Touchable>
      <PhotoSourceMenu
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Profile photo"
        maxCount={1}
        onAdd={([photo = null]) => onChange(photo)}
        onRemove={imageUrl ? () => onChange(null) : undefined}
      />
    </>
  );
}
