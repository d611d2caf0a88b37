import type { NetworkFailureCause } from '../network-failure';

/**
 * Matches OkHttp's exception messages on Android and NSURLError descriptions on iOS. React Native passes no
 * error code. iOS describes errors in the app's language, so a second iOS localization needs its own patterns.
 *
 * Messages quote the host name, which can contain any single word, so each pattern is a phrase.
 */
const FAILURE_PATTERNS: readonly [NetworkFailureCause, RegExp][] = [
  ['unknown_host', /Unable to resolve host|hostname could not be found/i],
  ['timeout', /^timeout$|timed out|ETIMEDOUT|after \d+ms$/i],
  // OkHttp reports every failed TCP connection with the same text, without its errno.
  ['refused', /Failed to connect to|Could not connect to the server|ECONNREFUSED/i],
  [
    'tls',
    /(SSL|TLS) (error|handshake|library|packet|record)|secure connection|certificate |CertPath|Trust anchor|Chain validation|not verified|Handshake failed/i,
  ],
];

export function classifyNetworkFailure(nativeMessage: string): NetworkFailureCause {
  return FAILURE_PATTERNS.find(([, pattern]) => pattern.test(nativeMessage))?.[0] ?? 'unreachable';
}
