import { expect } from 'vitest';

import type { Environment } from '../../support/device/environments';
import { launchSignedInApp, type TestApp } from '../../support/device/test-app';
import { addItem, createSharedTrip } from '../../support/trips';
import type { TestUser } from '../../support/users';
import { createHistory } from './history';
import {
  expectDeviceToEqualServer,
  expectLatestEditsToWin,
  expectLosingEditsToBeShown,
  expectNoDuplicateOrRecreatedRecords,
  expectTipsPublishedOnce,
  fetchTrips,
} from './invariants';
import { createRandom } from './random';
import { weightedSteps } from './steps';

const STEP_COUNT = 40;
const PAUSES_MS = [20, 20, 500, 4000, 20_000];
/** Longer than any backoff or delayed request. */
const CONVERGENCE_TIME_MS = 6 * 60_000;

type Device = { app: TestApp; user: TestUser };

/** A refresh that arrives long after its retry counts as token reuse, and ends the session. */
async function restoreSession({ app, user }: Device) {
  if (app.getState().session.account) return;
  app.faults.clear();
  await app.setConnected(true);
  await app.signIn(user);
  await app.services.flushCache();
}

/** Ends every fault, and presses Retry on each change that ran out of attempts. */
async function recoverDevices(devices: Device[], { clock }: Environment) {
  for (const { app } of devices) {
    app.faults.clear();
    await app.setConnected(true);
  }
  await clock.advance(CONVERGENCE_TIME_MS);
  for (const device of devices) {
    await restoreSession(device);
    const changes = device.app.getChanges().filter(({ resolution }) => resolution === 'retry');
    for (const change of changes) device.app.actions.retryChange(change.id);
  }
  await clock.advance(CONVERGENCE_TIME_MS);
}

/**
 * Drives three devices that share a trip through the random schedule `seed`, and checks the end
 * state. In odd schedules two of the devices belong to one account. Returns how many edits lost.
 */
export async function runSchedule(seed: number, { clock, server }: Environment) {
  const random = createRandom(String(seed));
  const history = createHistory();
  const environment = { clock, server: { ...server, fetch: history.observeServer(server.fetch) } };

  const users = await Promise.all(
    Array.from({ length: 3 - (seed % 2) }, () => server.createUser()),
  );
  const trip = await createSharedTrip(users[0], ...users.slice(1));
  history.tripIds.add(trip.id);
  for (const user of users) history.tripIdsByItemId.set((await addItem(user, trip)).id, trip.id);
  const devices: Device[] = [];
  for (const user of [users[0], users[1], users[2] ?? users[0]]) {
    devices.push({ user, app: await launchSignedInApp(environment, user) });
  }

  for (let stepNumber = 1; stepNumber <= STEP_COUNT; stepNumber++) {
    await clock.advance(random.pickOne(PAUSES_MS));
    const device = random.pickOne(devices);
    await restoreSession(device);
    const runStep = random.pickOne(weightedSteps);
    await runStep({ ...environment, app: device.app, users, history, random, stepNumber });
  }
  await recoverDevices(devices, environment);

  const tripsByUser = new Map(
    await Promise.all(users.map(async (user) => [user, await fetchTrips(user)] as const)),
  );
  const serverTrips = [...tripsByUser.values()].flat();
  expectNoDuplicateOrRecreatedRecords(history, serverTrips);
  expectLatestEditsToWin(history, serverTrips);
  const lostEditCount = expectLosingEditsToBeShown(history);
  for (const user of users) await expectTipsPublishedOnce(history, user);

  for (const { app, user } of devices) {
    const failedChanges = app.getChanges().filter(({ status }) => status === 'failed');
    for (const change of failedChanges) app.actions.discardChange(change.id);
    // The real server's last events are still in transit in real time.
    await expect
      .poll(
        async () => {
          await clock.advance(5000);
          expectDeviceToEqualServer(app, tripsByUser.get(user)!);
        },
        { timeout: 10_000 },
      )
      .toBeUndefined();
  }
  return lostEditCount;
}
