import { resolve } from 'node:path';

import { act, cleanup, renderRouter } from 'expo-router/testing-library';

import type { Adapters, Clock } from '@/lib/adapters';
import { createRuntime } from '@/lib/runtime/create-runtime';
import { RuntimeProvider } from '@/lib/runtime/runtime-provider';

import { createTestDevice, type TestDevice } from '../device/test-device';
import { createMemoryServer, type MemoryServer } from '../memory-server/memory-server';
import type { TestSession } from '../users';

const ROUTE_DIRECTORY = resolve('apps/mobile/src/app');

/** Jest's fake timers drive it. */
const globalClock: Clock = {
  getTime: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

interface RenderOptions {
  server?: MemoryServer;
  /** Who is signed in: a new user by default, and nobody for null. */
  user?: TestSession | null;
  /** The device of an earlier render, to start the app again with what it stored. */
  device?: TestDevice;
  adapters?: Partial<Adapters>;
}

const usedServers = new Set<MemoryServer>();

afterEach(() => {
  const servers = [...usedServers];
  usedServers.clear();
  for (const server of servers) server.assertNoDefects();
});

/** Lets requests finish and timers run for `durationMs` of fake time. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app's real routes at `url`, over a real store and the in-memory server. */
export async function renderApp(url = '/', options: RenderOptions = {}) {
  const server = options.server ?? (options.device?.backend as MemoryServer) ?? createMemoryServer();
  const device = options.device ?? createTestDevice(server, globalClock);
  const needsNewUser = options.user === undefined && !options.device;
  const user = needsNewUser ? await server.createUser({ displayName: 'Sam Lee' }) : options.user;
  usedServers.add(server);

  device.killProcesses();
  cleanup();
  const runtime = createRuntime({ ...device.createAdapters(), ...options.adapters });
  if (user) {
    await runtime.actions.requestCode(user.email);
    await runtime.actions.verifyCode(user.email, server.getSignInCode(user.email));
  }

  renderRouter(ROUTE_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
  });
  await advanceTime();

  return {
    server,
    user: user!,
    device,
    actions: runtime.actions,
    async setConnected(isConnected: boolean) {
      device.setConnected(isConnected);
      await advanceTime();
    },
  };
}
