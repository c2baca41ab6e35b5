import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { createPhotoFiles } from '@/lib/device/photo-files';
import { resizeImage } from '@/lib/device/resize-image';

import { pressButton, pressText, typeText } from '../../support/native/interactions';
import { renderApp } from '../../support/native/render-app';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///photo.jpg' }] })),
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 51.4779, longitude: 0 } })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));

const requestLocationPermission = Location.requestForegroundPermissionsAsync as jest.Mock;

function mockImageManipulator() {
  const saveAsync = jest.fn(async () => ({
    uri: 'file:///resized.jpg',
    width: 1536,
    height: 2048,
  }));
  const image = { width: 3024, height: 4032, saveAsync, release: jest.fn() };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['Take a photo', 'Wayword isn’t allowed to use your camera.'],
  ['Choose from library', 'Wayword isn’t allowed to see your photos.'],
])('links to the system settings when "%s" is denied', async (source, expectedMessage) => {
  await renderApp('/tips/new');

  await pressButton('Add photos');
  await pressButton(source);
  await pressButton('Open settings');

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('pins a tip at the current position', async () => {
  requestLocationPermission.mockResolvedValue({ granted: true });
  await renderApp('/tips/new');

  await pressButton(/^Pin/);
  await pressButton('I’m here');
  await pressButton('Use this pin');

  expect(await screen.findByText('51.4779, 0.0000')).toBeVisible();
});

test('explains a denied location permission', async () => {
  requestLocationPermission.mockResolvedValue({ granted: false });
  await renderApp('/tips/new');

  await pressButton(/^Pin/);
  await pressButton('I’m here');

  expect(screen.getByText('Wayword isn’t allowed to see your position.')).toBeOnTheScreen();
});

test('saves a 3024×4032 HEIC photo as a 1536×2048 JPEG', async () => {
  const { image, context } = mockImageManipulator();

  await resizeImage({ uri: 'file:///photo.heic', mimeType: 'image/heic' });

  expect(context.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('names a full disk as the reason that a photo was not added', async () => {
  mockImageManipulator();
  (ImagePicker.requestCameraPermissionsAsync as jest.Mock).mockResolvedValueOnce({ granted: true });
  const photoFiles = { ...createPhotoFiles(), save: () => Promise.reject(new Error('ENOSPC')) };
  await renderApp('/tips/new', { adapters: { photoFiles } });

  await pressButton('Add photos');
  await pressButton('Take a photo');

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
});

test('saves a private tip when sharing is switched off', async () => {
  const { server } = await renderApp('/tips/new');
  await typeText('Place name', 'Cais das Ostras');
  await typeText('City', 'Lisbon, Portugal');
  await typeText('Your tip', 'Go at six.');

  await pressText('Share with everyone');
  await pressButton('Save private tip');

  expect([...server.state.posts.values()]).toMatchObject([{ visibility: 'private' }]);
});
