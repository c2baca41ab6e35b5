import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { withFreePort } from './free-port';

const POLL_INTERVAL_MS = 50;

/** Runs a bundled entry point with only the settings in `environment`, and collects its output. */
export function spawnEntryPoint(
  path: string,
  environment: object,
  commandArguments: string[] = [],
) {
  const inheritedVariables = Object.entries(process.env).filter(([name]) =>
    /^(PG|HOME$)/.test(name),
  );
  const child = spawn(process.execPath, [resolve(path), ...commandArguments], {
    // Keeps the developer's .env out of the settings.
    cwd: tmpdir(),
    env: { ...Object.fromEntries(inheritedVariables), ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const exitCode: Promise<number | null> = once(child, 'close').then(([code]) => code);
  return { child, exitCode, getOutput: () => output };
}

/** Starts a production build on a free port and waits until it responds. */
export function startServerProcess(environment: object, buildDirectory = 'services/api/dist') {
  return withFreePort(async (portEnvironment) => {
    const url = portEnvironment.PUBLIC_URL;
    const { child, exitCode, getOutput } = spawnEntryPoint(`${buildDirectory}/main.js`, {
      ...portEnvironment,
      ...environment,
      LOG_LEVEL: 'info',
    });
    while (!getOutput().includes('Server listening')) {
      if (child.exitCode !== null) {
        throw new Error(`The server exited with ${await exitCode}: ${getOutput()}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
    return {
      url,
      pid: child.pid,
      getOutput,
      /** Resolves to the exit code. */
      stop(signal: NodeJS.Signals = 'SIGTERM') {
        child.kill(signal);
        return exitCode;
      },
    };
  });
}
