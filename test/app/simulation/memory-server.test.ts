import { mergeItemEdit } from '@wayword/contract/item-merge';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createMemoryEnvironment } from '../../support/device/environments';
import { runSchedule } from './run-schedule';
import { listSeeds } from './seeds';

vi.mock('@wayword/contract/item-merge', { spy: true });

// redux-persist's throttle runs on real time. Stopping it makes each schedule repeatable.
beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => {
  vi.useRealTimers();
  vi.mocked(mergeItemEdit).mockReset();
});

test.each(listSeeds('SIMULATION_SCHEDULES', 200))('schedule %i loses nothing', async (seed) => {
  await runSchedule(seed, createMemoryEnvironment());
});

test.each<[string, typeof mergeItemEdit]>([
  [
    'applies every edit in order of arrival',
    (item, edit) => ({ item: { ...item, ...edit }, applied: true, conflictingFields: [] }),
  ],
  [
    'drops an older edit without saying so',
    (item, edit) => ({
      item: edit.updatedAt < item.updatedAt ? item : { ...item, ...edit },
      applied: true,
      conflictingFields: [],
    }),
  ],
])('the simulation detects a merge that %s', async (_name, brokenMerge) => {
  vi.mocked(mergeItemEdit).mockImplementation(brokenMerge);

  async function runTenSchedules() {
    for (let seed = 1; seed <= 10; seed++) await runSchedule(seed, createMemoryEnvironment());
  }

  await expect(runTenSchedules()).rejects.toThrow(/latest edit of each field|edits lost silently/);
});
