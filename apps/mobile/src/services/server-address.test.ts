import { getAddressRange, getDefaultServerName, parseServerAddress } from './server-address';

test.each([
  ['Studio.local:7420', 'http://studio.local:7420'],
  [' http://192.168.1.5:7420/ ', 'http://192.168.1.5:7420'],
  ['HTTPS://host/agents/', 'https://host/agents'],
  ['[fd7a::1]:7420', 'http://[fd7a::1]:7420'],
  ['fd7a::1', 'http://[fd7a::1]:7420'],
  ['100.84.12.7', 'http://100.84.12.7:7420'],
  ['studio/', 'http://studio:7420'],
  ['studio.local:80', 'http://studio.local'],
  ['studio.local/agents', 'http://studio.local/agents'],
  ['studio.tail1234.ts.net:443', 'https://studio.tail1234.ts.net'],
  ['agents.example.com', 'https://agents.example.com'],
  ['https://agents.example.com/?tab=1#top', 'https://agents.example.com'],
])('normalizes %j to %s', (text, baseUrl) => {
  expect(parseServerAddress(text)).toEqual({ baseUrl });
});

test.each([
  ['  ', 'empty'],
  ['my studio', 'malformed'],
  ['studio.local:99999', 'malformed'],
  ['http://', 'malformed'],
  ['ssh://studio.local', 'unsupported_scheme'],
  ['https://user:secret@agents.example.com', 'has_credentials'],
  ['http://agents.example.com', 'public_http'],
  ['http://203.0.113.9:7420', 'public_http'],
  ['http://[2001:db8::1]:7420', 'public_http'],
  ['http://3405803785', 'public_http'],
  ['http://192.168.1.5.example.com', 'public_http'],
  ['http://studio.local.example.com', 'public_http'],
])('rejects %j as %s', (text, error) => {
  expect(parseServerAddress(text)).toEqual({ error });
});

test.each([
  ['http://localhost:7420', 'loopback'],
  ['http://studio.local:7420', 'lan'],
  ['http://100.84.12.7:7420', 'tailscale'],
  ['https://studio.tail1234.ts.net', 'tailscale'],
  ['https://agents.example.com', 'public'],
])('classifies %s as %s', (baseUrl, range) => {
  expect(getAddressRange(baseUrl)).toBe(range);
});

test.each([
  ['http://studio.tail1234.ts.net:7420', 'studio'],
  ['http://192.168.1.5:7420', '192.168.1.5'],
])('derives the default name of %s', (baseUrl, name) => {
  expect(getDefaultServerName(baseUrl)).toBe(name);
});
