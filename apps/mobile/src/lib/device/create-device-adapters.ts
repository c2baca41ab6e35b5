import { AppState } from 'react-native';

import type { Adapters, Clock, Socket, SocketHandlers, Unsubscribe } from '../adapters';
import { createAddressBook } from './device-address-book';
import { createImageStore } from './image-store';
import { createLocks } from './locks';
import { createNetworkListener } from './network';
import { createPhotoFiles } from './photo-files';
import { createPressTracker } from './press-tracker';
import { createRandomId } from './random-id';
import { createCacheStorage, createKeyValueStorage, createSecureStorage } from './storage';
import { clearTemporaryFiles } from './temporary-files';

const systemClock: Clock = {
  getTime: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

function openSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  socket.onclose = () => handlers.onClose();
  return socket;
}

function onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports `inactive` under a system dialog, while the app keeps running.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    openSocket,
    keyValueStorage: createKeyValueStorage(),
    cacheStorage: createCacheStorage(),
    secureStorage: createSecureStorage(),
    photoFiles: createPhotoFiles(),
    imageStore: createImageStore(),
    clearTemporaryFiles,
    waitForPressEnd: createPressTracker(),
    onNetworkChange: createNetworkListener(apiUrl),
    onForegroundChange,
    clock: systemClock,
    createId: createRandomId,
    locks: createLocks(),
    addressBook: createAddressBook(),
  };
}
