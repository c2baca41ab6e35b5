import { createGuardedFetcher } from '../../services/api/src/unfurl/guarded-fetcher';
import { UnfurlError, type WebFetcher } from '../../services/api/src/unfurl/web-fetcher';

/** The real fetcher for loopback URLs. Any other URL fails without a DNS query or a connection. */
export function createLoopbackFetcher(allowedNetworks: string[]): WebFetcher {
  const fetcher = createGuardedFetcher(allowedNetworks);
  return {
    async fetchUrl(url, options) {
      if (new URL(url).hostname === '127.0.0.1') return fetcher.fetchUrl(url, options);
      throw new UnfurlError(`${url} is not on loopback`, { isTransient: false });
    },
  };
}
