import ipaddr from 'ipaddr.js';

const WEB_PORTS = [80, 443];
/** The only IPv6 block that is allocated for global unicast. */
const GLOBAL_IPV6_NETWORK = '2000::/3';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

function isInNetwork(address: Address, cidr: string): boolean {
  const [network, prefixLength] = ipaddr.parseCIDR(cidr);
  return address.kind() === network.kind() && address.match(network, prefixLength);
}

function isPublicAddress(address: Address): boolean {
  if (address.range() !== 'unicast') return false;
  return address.kind() === 'ipv4' || isInNetwork(address, GLOBAL_IPV6_NETWORK);
}

/** Allows the web ports of a public IP address, and any port inside the CIDRs `allowedNetworks`. */
export function isConnectionAllowed(
  ipAddress: string,
  port: number,
  allowedNetworks: string[],
): boolean {
  // `process` converts an IPv4-mapped IPv6 address to the IPv4 address that it reaches.
  const address = ipaddr.process(ipAddress);
  if (allowedNetworks.some((cidr) => isInNetwork(address, cidr))) return true;
  return isPublicAddress(address) && WEB_PORTS.includes(port);
}
