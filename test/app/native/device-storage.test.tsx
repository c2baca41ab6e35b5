import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { createImageStore } from '@/lib/device/image-store';
import { createPhotoFiles } from '@/lib/device/photo-files';
import { createRandomId } from '@/lib/device/random-id';
import { clearTemporaryFiles } from '@/lib/device/temporary-files';

const IMAGE_URL = 'https://wayword.test/media/first.jpg';
const OTHER_IMAGE_URL = 'https://wayword.test/media/second.jpg';

test('a queued photo outlives the picker’s temporary file', async () => {
  const photoId = createRandomId();
  const pickedFile = new File(Paths.cache, 'picked.jpg');
  pickedFile.write('JPEG');

  await createPhotoFiles().save(photoId, pickedFile.uri);
  pickedFile.delete();

  expect(await (await createPhotoFiles().read(photoId))?.text()).toBe('JPEG');
});

test('a downloaded image is shown from the documents directory after a restart', async () => {
  await createImageStore().download(IMAGE_URL);

  expect(createImageStore().resolveUri(IMAGE_URL)).toContain(Paths.document.uri);
});

test('an image that is no longer needed is deleted, and the others stay', async () => {
  const imageStore = createImageStore();
  for (const url of [IMAGE_URL, OTHER_IMAGE_URL]) await imageStore.download(url);

  await imageStore.removeAllExcept([OTHER_IMAGE_URL]);

  expect(createImageStore().resolveUri(IMAGE_URL)).toBe(IMAGE_URL);
  expect(createImageStore().resolveUri(OTHER_IMAGE_URL)).toContain(Paths.document.uri);
});

test('clearing temporary files deletes an export and the viewed images', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const exportedFile = new File(Paths.cache, 'wayword-data.json');
  exportedFile.write('{}');

  await clearTemporaryFiles();

  expect(exportedFile.exists).toBe(false);
  expect(clearDiskCache).toHaveBeenCalled();
});
