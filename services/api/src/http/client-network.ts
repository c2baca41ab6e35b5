import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Returns the rate limit key of the caller: an IPv4 address, or the /64 that an IPv6 client owns. */
export function getClientNetwork(request: FastifyRequest): string {
  if (!ipaddr.isValid(request.ip)) return 'unknown';
  const address = ipaddr.process(request.ip);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return address.parts.slice(0, 4).join(':');
}
