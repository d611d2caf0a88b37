import ipaddr from 'ipaddr.js';

export type IpRange = 'loopback' | 'lan' | 'tailscale' | 'public';

const TAILSCALE_IPV6_RANGE = ipaddr.IPv6.parseCIDR('fd7a:115c:a1e0::/48');

/** Returns null when `address` is not an IP address. Every range except `public` is private. */
export function getIpRange(address: string): IpRange | null {
  if (!ipaddr.isValid(address)) {
    return null;
  }
  const parsedAddress = ipaddr.process(address);
  switch (parsedAddress.range()) {
    case 'loopback':
      return 'loopback';
    case 'carrierGradeNat':
      return 'tailscale';
    case 'uniqueLocal':
      return parsedAddress.match(TAILSCALE_IPV6_RANGE) ? 'tailscale' : 'lan';
    case 'private':
    case 'linkLocal':
      return 'lan';
    default:
      return 'public';
  }
}
