import { resolve } from 'node:path';

import { act, cleanupAsync, renderRouter } from 'expo-router/testing-library';

import type { Adapters, Clock } from '@/lib/adapters';
import { createRuntime, type Runtime } from '@/lib/runtime/create-runtime';
import { RuntimeProvider } from '@/lib/runtime/runtime-provider';

import { createTestDevice, type TestDevice } from '../device/test-device';
import { createMemoryServer, type MemoryServer } from '../memory-server/memory-server';
import type { TestSession } from '../users';

export const ROUTE_DIRECTORY = resolve('apps/mobile/src/app');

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

async function storeSession(device: TestDevice, { email }: TestSession) {
  const { actions } = createRuntime(device.createAdapters());
  await actions.requestCode(email);
  await actions.verifyCode(email, device.backend.getSignInCode(email));
  device.killProcesses();
}

/** Renders the app's real routes at `url`, over a real store and the in-memory server. */
export async function renderApp(url = '/', options: RenderOptions = {}) {
  const server =
    options.server ?? (options.device?.backend as MemoryServer) ?? createMemoryServer();
  const device = options.device ?? createTestDevice(server, globalClock);
  const needsNewUser = options.user === undefined && !options.device;
  const user = needsNewUser ? await server.createUser({ displayName: 'Sam Lee' }) : options.user;
  usedServers.add(server);

  device.killProcesses();
  await cleanupAsync();
  jest.useFakeTimers({ now: Date.now() });
  if (user) await storeSession(device, user);

  // Created during the render, because `renderRouter` first discards every pending timer.
  let runtime!: Runtime;
  renderRouter(ROUTE_DIRECTORY, {
    initialUrl: url,
    wrapper({ children }) {
      runtime ??= createRuntime({ ...device.createAdapters(), ...options.adapters });
      return <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
    },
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
