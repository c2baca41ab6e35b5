import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/app-root';
import { createDeviceAdapters } from '@/lib/device/create-device-adapters';

import { addLocalPushGateway } from './local-push-gateway';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set: start the app with `npm run dev`.');

const adapters = addLocalPushGateway(createDeviceAdapters(apiUrl));

registerRootComponent(() => <App adapters={adapters} />);
