import { networkInterfaces } from 'node:os';

import type { Environment } from '../../services/api/src/settings';
import { StartupError } from '../../services/api/src/startup-error';
import { probePort } from './listen';

const VIRTUAL_INTERFACE_NAME = /^(docker|br-|bridge|veth|virbr|vmnet|utun|tun)/;

/** Returns the address at which a phone on the same network reaches this computer. */
export function getLanHostname(): string {
  const lanAddress = Object.entries(networkInterfaces())
    .flatMap(([name, addresses]) => (VIRTUAL_INTERFACE_NAME.test(name) ? [] : (addresses ?? [])))
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}

/** Returns the port in the variable `name`. Throws `StartupError` if it cannot be bound. */
export async function getFreePort(
  environment: Environment,
  name: string,
  defaultPort: number,
): Promise<number> {
  const port = environment[name] || defaultPort;
  try {
    return await probePort({ host: '0.0.0.0', port: Number(port) });
  } catch (cause) {
    throw new StartupError(
      `Port ${port} is not available. Stop the program that uses it, or set ${name} to another port.`,
      { cause },
    );
  }
}
