import { parsePairingLink } from './pairing-link';

const LINK =
  'pennant://pair?url=http%3A%2F%2F%5Bfd7a%3A%3A1%5D%3A7420&code=c0de&name=Zo%C3%AB%20mini&machineId=m1';
const EXPECTED = { url: 'http://[fd7a::1]:7420', code: 'c0de', name: 'Zoë mini', machineId: 'm1' };

test('decodes every parameter', () => {
  expect(parsePairingLink(LINK)).toEqual(EXPECTED);
});

test('finds the link in copied terminal output', () => {
  expect(parsePairingLink(`Address: http://[fd7a::1]:7420\nLink:    ${LINK}\r\n`)).toEqual(EXPECTED);
});

test.each(['', 'https://example.com/pair?code=c0de', 'pennant://pair?url=http%3A%2F%2Fstudio&code=c0de'])(
  'returns null for %j',
  (text) => {
    expect(parsePairingLink(text)).toBeNull();
  },
);
