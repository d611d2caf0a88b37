import { serverFormSchema } from './server-form-schema';

function parseForm(overrides) {
  return serverFormSchema.safeParse({
    name: '',
    address: 'studio.local:7420',
    token: '',
    headers: [],
    ...overrides,
  });
}

test('needs only an address', () => {
  expect(parseForm({}).data).toEqual({
    name: 'studio',
    baseUrl: 'http://studio.local:7420',
    token: null,
    headers: {},
  });
});

test.each(['s3cret\n', 'Bearer s3cret', ' bearer  s3cret ', 'Authorization: Bearer s3cret'])(
  'normalizes the token %j',
  (token) => {
    expect(parseForm({ token }).data.token).toBe('s3cret');
  },
);

test('rejects a token that is not a valid header value', () => {
  expect(parseForm({ token: 's3\ncret' }).error.issues[0].message).toMatch(/no spaces/);
});

test('gives the reason for refusing http to a public host', () => {
  expect(parseForm({ address: 'http://example.com' }).error.issues[0].message).toMatch(/unencrypted/);
});

test('trims headers and drops blank rows', () => {
  const headers = [
    { name: ' CF-Access-Client-Id: ', value: 'id\n' },
    { name: '', value: '' },
  ];

  expect(parseForm({ headers }).data.headers).toEqual({ 'CF-Access-Client-Id': 'id' });
});

test.each([
  [{ name: 'X Key', value: 'a' }, /letters, digits and dashes/],
  [{ name: 'Authorization', value: 'a' }, /sets this header itself/],
  [{ name: 'x-first', value: 'a' }, /already in the list/],
  [{ name: 'X-Key', value: 'a\r\nHost: b' }, /on one line/],
])('rejects the header %j', (header, message) => {
  const headers = [{ name: 'X-First', value: 'a' }, header];

  expect(parseForm({ headers }).error.issues[0].message).toMatch(message);
});
