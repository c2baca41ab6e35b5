import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export interface ListenOptions {
  /** Defaults to the IPv4 loopback address. */
  host?: string;
  /** Defaults to a free port. */
  port?: number;
}

/** Starts `server` and returns the port that it is bound to. */
export async function listen(
  server: Server,
  { host = '127.0.0.1', port = 0 }: ListenOptions = {},
): Promise<number> {
  server.listen(port, host);
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

/** Binds and releases a port, and returns it. Rejects if `options.port` is in use. */
export async function probePort(options?: ListenOptions): Promise<number> {
  const server = createServer();
  const port = await listen(server, options);
  await once(server.close(), 'close');
  return port;
}
