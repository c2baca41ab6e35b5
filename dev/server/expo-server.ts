import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { StartupError } from '../../services/api/src/startup-error';

const POLL_INTERVAL_MS = 250;

interface ExpoServer {
  /** Resolves when Expo exits. In a terminal it reads Ctrl-C itself, so no signal is raised. */
  exited: Promise<unknown>;
  waitUntilReady(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts Expo's development server for dev/mobile, which serves browsers and phones. */
export function startExpoServer(port: number, apiUrl: string): ExpoServer {
  const child = spawn('expo', ['start', '--dev-client', '--port', String(port)], {
    cwd: fileURLToPath(new URL('../mobile', import.meta.url)),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Lazy bundling would stall the first map or calendar, and fail while offline.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
  const exited = once(child, 'exit');
  process.on('exit', () => child.kill());

  function isResponding(): Promise<boolean> {
    return fetch(`http://localhost:${port}/status`).then(
      (response) => response.ok,
      () => false,
    );
  }

  return {
    exited,
    async waitUntilReady() {
      while (!(await isResponding())) {
        if (child.exitCode !== null || child.signalCode !== null) {
          throw new StartupError('Expo stopped before it was ready.');
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}
