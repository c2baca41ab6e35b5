import { beforeEach, test } from 'vitest';

import { createRealEnvironment } from '../../support/device/environments';
import { setUpTestServer } from '../../support/test-server';
import { runSchedule } from './run-schedule';
import { listSeeds } from './seeds';

const server = setUpTestServer();

// Every simulated device asks for its sign-in code from one address.
beforeEach(async () => {
  await server.database.execute('DELETE FROM rate_limits');
});

test.each(listSeeds('SIMULATION_REAL_SCHEDULES', 20))('schedule %i loses nothing', async (seed) => {
  await runSchedule(seed, createRealEnvironment(server));
});
