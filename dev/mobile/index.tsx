import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/app-root';
import { createDeviceAdapters } from '@/lib/device/create-device-adapters';

import { addLocalPushGateway } from './local-push-gateway';
import { sampleAddressBook } from './sample-address-book';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set: start the app with `npm run dev`.');

const deviceAdapters = createDeviceAdapters(apiUrl);
const adapters = addLocalPushGateway({
  ...deviceAdapters,
  addressBook: deviceAdapters.addressBook ?? sampleAddressBook,
});

registerRootComponent(() => <App adapters={adapters} />);
