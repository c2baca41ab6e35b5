import { onTestFinished } from 'vitest';

import { selectPendingChanges } from '@/lib/outbox/outbox-selectors';
import { findCachedPost } from '@/lib/posts/cached-posts';
import { createRuntime } from '@/lib/runtime/create-runtime';
import { selectTrip, selectTrips } from '@/lib/trips/trip-selectors';

import { addItem, createSharedTrip } from '../trips';
import { createMemoryEnvironment, type Environment } from './environments';
import { createTestDevice } from './test-device';

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Starts the app's real data layer, without screens. Pass an app's `device` to open a second tab. */
export async function launchApp(
  { server, clock }: Environment,
  device = createTestDevice(server, clock),
) {
  let runtime = createRuntime(device.createAdapters());
  let stopRuntime = await runtime.start();
  const getState = () => runtime.services.store.getState();

  function kill() {
    device.killProcesses();
    stopRuntime();
  }

  onTestFinished(kill);
  await clock.advance();
  return {
    device,
    faults: device.faults,
    get actions() {
      return runtime.actions;
    },
    get services() {
      return runtime.services;
    },
    getState,
    getTrips: () => selectTrips(getState()),
    getItems: (trip: { id: string }) => selectTrip(getState(), trip.id)?.items ?? [],
    getPost: (postId: string) => findCachedPost(getState(), postId),
    getChanges: () => selectPendingChanges(getState()),
    kill,
    async signIn({ email }: { email: string }) {
      await runtime.actions.requestCode(email);
      await runtime.actions.verifyCode(email, server.getSignInCode(email));
      await clock.advance();
    },
    async setConnected(isConnected: boolean) {
      device.setConnected(isConnected);
      await clock.advance();
    },
    /** Kills the app and starts it again. `prepare` can alter the new process's adapters. */
    async restart(prepare?: (adapters: ReturnType<typeof device.createAdapters>) => void) {
      kill();
      const adapters = device.createAdapters();
      prepare?.(adapters);
      runtime = createRuntime(adapters);
      stopRuntime = await runtime.start();
      await clock.advance();
    },
  };
}

export async function launchSignedInApp(environment: Environment, user: { email: string }) {
  const app = await launchApp(environment);
  await app.signIn(user);
  await app.services.flushCache();
  return app;
}

/** Mia's app, holding a trip that she shares with Tom and its one item, "Lunch". */
export async function setUpSharedTrip() {
  const environment = createMemoryEnvironment();
  const { server, clock } = environment;
  const mia = await server.createUser({ displayName: 'Mia' });
  const tom = await server.createUser({ displayName: 'Tom' });
  const trip = await createSharedTrip(mia, tom);
  const item = await addItem(mia, trip);
  const app = await launchSignedInApp(environment, mia);
  return { environment, server, clock, mia, tom, trip, item, app };
}
