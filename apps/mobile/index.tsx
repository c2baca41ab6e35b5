import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from './src/app-root';
import { readApiUrl } from './src/lib/device/api-url';
import { createDeviceAdapters } from './src/lib/device/create-device-adapters';

const adapters = createDeviceAdapters(readApiUrl());

registerRootComponent(() => <App adapters={adapters} />);
