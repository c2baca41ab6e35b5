import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';

import { Agent, buildConnector, fetch, type Response } from 'undici';

import { isConnectionAllowed } from './address-policy';
import { UnfurlError, type WebFetcher } from './web-fetcher';

const CONNECT_TIMEOUT_MS = 5_000;
const USER_AGENT = 'Mozilla/5.0 (compatible; Wayword link preview)';

function createForbiddenAddressError(hostname: string): UnfurlError {
  return new UnfurlError(`Refused to connect to ${hostname}`, { isTransient: false });
}

/** The socket connects to exactly the addresses that were checked, so DNS cannot be rebound. */
function createGuardedLookup(isAllowed: (ipAddress: string) => boolean): LookupFunction {
  return (hostname, options, callback) => {
    lookup(hostname, { ...options, all: true }, (error, addresses) => {
      if (error) return callback(error, []);
      const allowedAddresses = addresses.filter(({ address }) => isAllowed(address));
      callback(
        allowedAddresses.length === 0 ? createForbiddenAddressError(hostname) : null,
        allowedAddresses,
      );
    });
  };
}

function createGuardedConnector(allowedNetworks: string[]): buildConnector.connector {
  return (options, callback) => {
    const { hostname, protocol } = options;
    const port = Number(options.port || (protocol === 'https:' ? 443 : 80));
    const isAllowed = (ipAddress: string): boolean =>
      isConnectionAllowed(ipAddress, port, allowedNetworks);
    // An IP literal is never looked up, so the lookup's check would not see it.
    if (isIP(hostname) && !isAllowed(hostname))
      return callback(createForbiddenAddressError(hostname), null);
    const connect = buildConnector({
      lookup: createGuardedLookup(isAllowed),
      // Makes the socket ask the lookup for a list of addresses.
      autoSelectFamily: true,
      timeout: CONNECT_TIMEOUT_MS,
    });
    connect(options, callback);
  };
}

async function readBody({ ok, body }: Response, maxBytes: number): Promise<Buffer> {
  if (!ok || body === null) {
    await body?.cancel();
    return Buffer.alloc(0);
  }
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= maxBytes) break;
  }
  return Buffer.concat(chunks, Math.min(byteCount, maxBytes));
}

/** Checks the address of every connection as it is made, so no URL or redirect can avoid it. */
export function createGuardedFetcher(allowedNetworks: string[]): WebFetcher {
  const dispatcher = new Agent({ connect: createGuardedConnector(allowedNetworks) });
  return {
    async fetchUrl(url, { accept, maxBytes, signal }) {
      try {
        const response = await fetch(url, {
          dispatcher,
          signal,
          redirect: 'manual',
          headers: { accept, 'user-agent': USER_AGENT },
        });
        const { status, headers } = response;
        return { status, headers, body: await readBody(response, maxBytes) };
      } catch (error) {
        if (error instanceof Error && error.cause instanceof UnfurlError) throw error.cause;
        throw new UnfurlError('The request failed', { isTransient: true, cause: error });
      }
    },
  };
}
