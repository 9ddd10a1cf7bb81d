import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';

import { SealingKey } from '../../src/platform/keys/sealingKey';

test('a value never seals twice to the same bytes, and opens only where it was sealed', () => {
  const key = new SealingKey(randomBytes(32));
  const sealed = Array.from({ length: 1000 }, () => key.seal('notes.title', 'one', 'Rent'));
  expect(new Set(sealed.map((bytes) => bytes.toString('hex'))).size).toBe(1000);
  for (const bytes of sealed) expect(key.openText('notes.title', 'one', bytes)).toBe('Rent');
  expect(() => key.open('notes.title', 'two', sealed[0])).toThrow();
  expect(() => key.open('folders.name', 'one', sealed[0])).toThrow();
});
