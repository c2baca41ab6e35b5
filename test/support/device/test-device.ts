import { randomUUID } from 'node:crypto';

import type { Adapters, Clock, Socket } from '@/lib/adapters';
import { createProcessLocks } from '@/lib/device/process-locks';

import { createFaultSwitch, type Fetch } from '../fault-switch';
import { createDeviceDisk, openDisk } from './device-disk';

/** The in-memory server, or the real one behind `createRealEnvironment`. */
export interface Backend {
  url: string;
  fetch: Fetch;
  openSocket: Adapters['openSocket'];
  getSignInCode(email: string): string;
}

export type TestDevice = ReturnType<typeof createTestDevice>;

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A phone or browser: a disk, a clock and a network, on which app processes come and go. */
export function createTestDevice(backend: Backend, clock: Clock) {
  const disk = createDeviceDisk();
  const faults = createFaultSwitch(backend.fetch, clock.setTimer);
  const sockets = new Set<Socket>();
  const networkListeners = new Set<() => void>();
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  const killCallbacks = new Set<() => void>();
  let locks = createProcessLocks();
  let isConnected = true;
  let clockSkewMs = 0;

  function closeSockets() {
    for (const socket of sockets) socket.close();
    sockets.clear();
  }

  /** The adapters of one new process. Two processes at once are two browser tabs. */
  function createAdapters() {
    const { detach, ...storage } = openDisk(disk);
    let isAlive = true;
    killCallbacks.add(() => {
      isAlive = false;
      detach();
    });

    return {
      ...storage,
      apiUrl: backend.url,
      async fetch(request) {
        const response = isConnected && isAlive ? await faults.fetch(request) : undefined;
        if (!response || !isConnected) throw new TypeError('Network request failed');
        return response;
      },
      openSocket(url, handlers) {
        const socket = backend.openSocket(url, handlers);
        if (isConnected && isAlive) sockets.add(socket);
        else socket.close();
        return socket;
      },
      onNetworkChange: (listener) => addListener(networkListeners, listener),
      onForegroundChange: (listener) => addListener(foregroundListeners, listener),
      clock: {
        getTime: () => clock.getTime() + clockSkewMs,
        setTimer: (callback, delayMs) => clock.setTimer(() => isAlive && callback(), delayMs),
      },
      createId: () => randomUUID(),
      locks,
    } satisfies Partial<Adapters> as Adapters;
  }

  return {
    backend,
    disk,
    faults,
    createAdapters,
    closeSockets,
    setConnected(value: boolean) {
      isConnected = value;
      if (!isConnected) closeSockets();
      for (const listener of networkListeners) listener();
    },
    setForeground(isForeground: boolean) {
      for (const listener of foregroundListeners) listener(isForeground);
    },
    setClockSkew(skewMs: number) {
      clockSkewMs = skewMs;
    },
    /** Ends every process without warning: nothing that they do afterwards has any effect. */
    killProcesses() {
      for (const kill of killCallbacks) kill();
      killCallbacks.clear();
      closeSockets();
      locks = createProcessLocks();
    },
  };
}
