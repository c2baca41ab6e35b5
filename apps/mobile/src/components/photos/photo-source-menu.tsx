import type { Photo } from '@wayword/contract/photo';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { PermissionNotice } from '@/components/permission-notice';
import type { ImageSource } from '@/lib/device/pick-images';
import { ActionMenu } from '@/ui/action-menu';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { usePhotoImport } from './use-photo-import';

const DENIED_MESSAGES: Record<ImageSource, string> = {
  camera: 'Wayword isn’t allowed to use your camera.',
  library: 'Wayword isn’t allowed to see your photos.',
};

type PhotoSourceMenuProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  maxCount: number;
  /** Receives at least one photo. */
  onAdd: (photos: Photo[]) => void;
  onRemove?: () => void;
};

/** Offers the library and the camera. Its error and permission notices render in place. */
export function PhotoSourceMenu({
  maxCount,
  onAdd,
  onRemove,
  ...menuProps
}: PhotoSourceMenuProps): ReactNode {
  const { state, importPhotos, cancelImport } = usePhotoImport();

  async function addPhotos(source: ImageSource): Promise<void> {
    const photos = await importPhotos(source, maxCount);
    if (photos.length > 0) onAdd(photos);
  }

  return (
    <>
      <ActionMenu
        {...menuProps}
        actions={[
          { label: 'Choose from library', icon: Images, onPress: () => addPhotos('library') },
          { label: 'Take a photo', icon: Camera, onPress: () => addPhotos('camera') },
          onRemove !== undefined && {
            label: 'Remove photo',
            icon: Trash,
            destructive: true,
            onPress: onRemove,
          },
        ]}
      />
      {state.status === 'resizing' && (
        // The sheet blocks the form, which therefore cannot be submitted without these photos.
        <Sheet visible title="Getting your photos ready" onClose={cancelImport}>
          <Text>{`Photo ${state.index + 1} of ${state.totalCount}`}</Text>
          <View>
            <ProgressBar aria-label="Photos ready" progress={state.index / state.totalCount} />
          </View>
        </Sheet>
      )}
      {state.status === 'denied' && <PermissionNotice message={DENIED_MESSAGES[state.source]} />}
      {state.status === 'failed' && <Notice tone="error" message={state.message} />}
    </>
  );
}
