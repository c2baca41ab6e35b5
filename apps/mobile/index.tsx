import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from './src/app-root';
import { readApiUrl } from './src/lib/device/api-url';
import { createDeviceAdapters } from './src/lib/device/create-device-adapters';
import { enableOfflineStart } from './src/lib/device/offline-start';

const adapters = createDeviceAdapters(readApiUrl());

registerRootComponent(() => <App adapters={adapters} />);
enableOfflineStart();
