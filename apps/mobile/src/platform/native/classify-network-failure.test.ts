import { classifyNetworkFailure } from './classify-network-failure';

test.each([
  ['refused', 'Could not connect to the server.'],
  ['refused', 'Failed to connect to /192.168.1.20:7420'],
  ['unknown_host', 'A server with the specified hostname could not be found.'],
  ['unknown_host', 'Unable to resolve host "studio.local": No address associated with hostname'],
  ['timeout', 'The request timed out.'],
  ['timeout', 'timeout'],
  ['timeout', 'failed to connect to /10.0.0.2 (port 7420) from /10.0.0.9 (port 40112) after 10000ms'],
  ['tls', 'An SSL error has occurred and a secure connection to the server cannot be made.'],
  ['tls', 'A TLS error caused the secure connection to fail.'],
  ['tls', 'The certificate for this server is invalid.'],
  ['tls', 'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.'],
  ['tls', 'Hostname studio.example not verified:'],
  ['tls', 'Unable to parse TLS packet header'],
  ['unreachable', 'The Internet connection appears to be offline.'],
  ['unreachable', ''],
])('returns %s for "%s"', (expectedCause, nativeMessage) => {
  expect(classifyNetworkFailure(nativeMessage)).toBe(expectedCause);
});

test('ignores a keyword in the host name', () => {
  expect(classifyNetworkFailure('Failed to connect to tls.timeout.example/10.0.0.2:443')).toBe('refused');
});
