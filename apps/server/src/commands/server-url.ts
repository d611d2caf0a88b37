import { isIPv6 } from 'node:net';

import type { Config } from '../config';
import { OperatorError } from '../errors';
import { findReachableAddress } from '../services/machines/network-interfaces';

type ListenAddress = Pick<Config, 'host' | 'port'>;

const WILDCARD_HOSTS = [undefined, '0.0.0.0', '::'];

function formatUrl(host: string, port: number): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** The server's address for a process on the same machine. */
export function getLocalUrl({ host, port }: ListenAddress): string {
  return formatUrl(host && !WILDCARD_HOSTS.includes(host) ? host : '127.0.0.1', port);
}

/** The server's address for a phone. It is the local one when the machine is on no private network. */
export function getRemoteUrl({ host, port }: ListenAddress): string {
  return getLocalUrl({ host: WILDCARD_HOSTS.includes(host) ? findReachableAddress() : host, port });
}

/** Accepts a URL as typed: with surrounding spaces, without a scheme, or with a trailing slash. */
export function normalizeUrl(typedUrl: string): string {
  const text = typedUrl.trim();
  // Without a scheme, an explicit port is the server's own, and no port is a proxy's.
  const defaultScheme = /^[^/]+:\d+(\/|$)/.test(text) ? 'http' : 'https';
  const url = URL.parse(text.includes('://') ? text : `${defaultScheme}://${text}`);
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    throw new OperatorError(`--url must be an http or https URL, received ${JSON.stringify(typedUrl)}`);
  }
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
}
