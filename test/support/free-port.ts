import { probePort } from '../../dev/server/listen';

/**
 * Calls `start` with the settings for a free port. `PUBLIC_URL` must be known before the server
 * binds, so another process can take the port first, in which case `start` is called again.
 */
export async function withFreePort<Server>(
  start: (environment: { PORT: string; PUBLIC_URL: string }) => Promise<Server>,
  remainingAttempts = 3,
): Promise<Server> {
  const port = await probePort();
  try {
    return await start({ PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` });
  } catch (error) {
    if (remainingAttempts === 1 || !String(error).includes('EADDRINUSE')) throw error;
    return withFreePort(start, remainingAttempts - 1);
  }
}
