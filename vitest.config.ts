import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const resolve = { alias: { '@': fileURLToPath(new URL('./apps/mobile/src', import.meta.url)) } };
const timeouts = { testTimeout: 60_000, hookTimeout: 60_000 };

/** `vi.mock` needs a module registry of its own. Other files share one, which halves the run. */
const isolatedFiles = ['test/app/simulation/*.test.ts'];

export default defineConfig({
  test: {
    globalSetup: 'test/support/global-setup.ts',
    // A test server holds up to 9 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      { resolve, test: { ...timeouts, name: 'isolated', include: isolatedFiles } },
      {
        resolve,
        test: {
          ...timeouts,
          name: 'shared',
          include: ['test/**/*.test.ts'],
          exclude: isolatedFiles,
          isolate: false,
        },
      },
    ],
  },
});
