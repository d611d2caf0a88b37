import { DEFAULT_PORT, getIpRange, type IpRange } from '@pennant/shared';
import { URL } from 'whatwg-url-minimum';

/** Suffixes that public DNS does not resolve. */
const LAN_HOSTNAME_PATTERN = /\.(local|lan|internal|home\.arpa)$/;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

export type AddressError = 'empty' | 'malformed' | 'unsupported_scheme' | 'has_credentials' | 'public_http';
type ParsedAddress = { baseUrl: string; error?: undefined } | { baseUrl?: undefined; error: AddressError };

function getHostnameRange(hostname: string): IpRange {
  const ipRange = getIpRange(hostname.replace(/^\[|\]$/g, ''));
  if (ipRange) return ipRange;
  const name = hostname.replace(/\.$/, '');
  if (name === 'localhost') return 'loopback';
  if (name.endsWith('.ts.net')) return 'tailscale';
  return !name.includes('.') || LAN_HOSTNAME_PATTERN.test(name) ? 'lan' : 'public';
}

export function getAddressRange(baseUrl: string): IpRange {
  return getHostnameRange(new URL(baseUrl).hostname);
}

/** A private host gets `http`, and the server's default port if it has no port or path. Others get `https`. */
function addScheme(address: string): string {
  const isBareIpv6 = address.includes(':') && getIpRange(address) !== null;
  const authority = isBareIpv6 ? `[${address}]` : address;
  if (!URL.canParse(`http://${authority}`)) return address;

  const { hostname, port, pathname } = new URL(`http://${authority}`);
  if (getHostnameRange(hostname) === 'public' || port === '443') return `https://${authority}`;
  // `port` is also empty for an explicit `:80`.
  const hasPortOrPath = /:\d+\/?$/.test(authority) || pathname !== '/';
  return hasPortOrPath ? `http://${authority}` : `http://${authority.replace(/\/$/, '')}:${DEFAULT_PORT}`;
}

/** Normalizes a typed address to a base URL with no trailing slash, query or fragment. */
export function parseServerAddress(text: string): ParsedAddress {
  const address = text.trim();
  if (address === '') return { error: 'empty' };

  const absoluteAddress = SCHEME_PATTERN.test(address) ? address : addScheme(address);
  if (!SCHEME_PATTERN.test(absoluteAddress) || !URL.canParse(absoluteAddress)) return { error: 'malformed' };

  const url = new URL(absoluteAddress);
  if (url.protocol !== 'http:' && url.protocol !== 'https:') return { error: 'unsupported_scheme' };
  if (url.username !== '' || url.password !== '') return { error: 'has_credentials' };
  if (url.protocol === 'http:' && getHostnameRange(url.hostname) === 'public')
    return { error: 'public_http' };
  return { baseUrl: `${url.protocol}//${url.host}${url.pathname.replace(/\/+$/, '')}` };
}

/** `studio.local:7420` for `http://studio.local:7420`. */
export function formatServerAddress(baseUrl: string): string {
  return baseUrl.replace(SCHEME_PATTERN, '');
}

/** A default name: the first label of a host name, or the whole of an IP address. */
export function getDefaultServerName(baseUrl: string): string {
  const { hostname } = new URL(baseUrl);
  return getIpRange(hostname) ? hostname : hostname.replace(/\..*/, '');
}
