import type { Photo } from '@wayword/contract/photo';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoImage } from '@/components/photos/photo-image';
import { PhotoSourceMenu } from '@/components/photos/photo-source-menu';
import { Tag } from '@/ui/tag';
import { Touchable } from '@/ui/touchable';

import { useStyles } from './cover-field.styles';

type CoverFieldProps = { cover: Photo | null; onChange: (cover: Photo | null) => void };

export function CoverField({ cover, onChange }: CoverFieldProps): ReactNode {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsMenuOpen(true)} style={styles.cover}>
        {cover && <PhotoImage url={cover.cardUrl} style={StyleSheet.absoluteFill} />}
        <Tag
          label={cover ? 'Change cover photo' : 'Add a cover photo'}
          icon={ImagePlus}
          style={styles.tag}
        />
      </Touchable>
      <PhotoSourceMenu
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Cover photo"
        maxCount={1}
        onAdd={([photo = null]) => onChange(photo)}
        onRemove={cover ? () => onChange(null) : undefined}
      />
    </>
  );
}
