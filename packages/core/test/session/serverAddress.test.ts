import { expect, test } from 'vitest';

import { parseServerAddress } from '../../src/session/serverAddress';

test.each([
  ['vault.example.org', 'https://vault.example.org'],
  [' HTTPS://Vault.Example.org:443/ ', 'https://vault.example.org'],
  ['https://vault.example.org/app/drive?folder=1', 'https://vault.example.org'],
  ['localhost:4000', 'http://localhost:4000'],
  ['http://[::1]:4000/app', 'http://[::1]:4000'],
])('%s is %s', (typed, origin) => {
  expect(parseServerAddress(typed, false)).toBe(origin);
});

test('plain http reaches a private address in a development build only', () => {
  expect(parseServerAddress('192.168.1.20:4000', true)).toBe('http://192.168.1.20:4000');
  expect(() => parseServerAddress('http://192.168.1.20:4000', false)).toThrow(
    'insecureServerAddress'
  );
  expect(() => parseServerAddress('http://192.168.1.20.example.org', true)).toThrow(
    'insecureServerAddress'
  );
});

test.each(['', 'two words', 'ftp://example.org', 'http://localhost@example.org'])(
  '"%s" is no address',
  (typed) => {
    expect(() => parseServerAddress(typed, true)).toThrow('badServerAddress');
  }
);
