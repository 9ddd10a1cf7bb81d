import { limits } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { requireWithinLimits } from '../../src/vault/actions/edit';
import { merge } from '../../src/vault/rules/merge';
import { emptyReplica, written } from '../../src/vault/rules/replica';
import { login } from '../support/vault';

/** A state that holds one item, "x", at a version such as "a1", or no item. */
function state(version: string | null, clocks: Record<string, number>, damage?: 'noCopy') {
  const item = version && written(login('X', version), [version[0], Number(version[1])]);
  const items = new Map(item ? [['x', damage ? { listing: item.listing, damage } : item]] : []);
  return { ...emptyReplica(), clocks, items };
}

test.each([
  ['the same version', state('a1', { a: 1 }), state('a1', { a: 1, b: 4 }), { x: 'a1' }],
  ['ours replaced theirs', state('a2', { a: 2 }), state('a1', { a: 1 }), { x: 'a2' }],
  ['theirs replaced ours', state('a1', { a: 2 }), state('b1', { a: 1, b: 1 }), { x: 'b1' }],
  ['we removed it', state(null, { a: 2 }), state('a1', { a: 1 }), {}],
  ['they removed it', state('a1', { a: 2 }), state(null, { a: 1, b: 1 }), {}],
  ['they removed an older one', state('a2', { a: 2 }), state(null, { a: 1, b: 1 }), { x: 'a2' }],
  ['neither saw the other', state('a1', { a: 1 }), state('b1', { b: 1 }), { x: 'b1', copy: 'a1' }],
  [
    'each saw the other',
    state('a1', { a: 1, b: 1 }),
    state('b1', { a: 1, b: 1 }),
    { x: 'b1', copy: 'a1' },
  ],
  [
    'theirs is our version, damaged',
    state('a1', { a: 1 }),
    state('a1', { a: 1 }, 'noCopy'),
    { x: 'a1' },
  ],
  [
    'ours cannot be read',
    state('a1', { a: 1 }, 'noCopy'),
    state('b1', { b: 1 }),
    { x: 'noCopy', copy: 'b1' },
  ],
])('a restore where %s', (_, ours, theirs, expected) => {
  const { items } = merge(ours, theirs, ['a', 9], () => 'copy');
  const kept = [...items].map(([id, item]) => [id, item.damage ?? item.login!.password]);
  expect(Object.fromEntries(kept)).toEqual(expected);
});

test.each([
  ['items', limits.vaultItems, 512],
  ['bytes', limits.vaultBytes / limits.vaultItemBytes, limits.vaultItemBytes],
])(
  'a vault at its limit of %s takes an edit, and a new item only after a removal',
  (_, count, size) => {
    const item = {
      login: login('X'),
      row: { sealed: { cipher: Buffer.alloc(size + 16).toString('base64url') } },
    };
    const items = new Map(Array.from({ length: count }, (_unused, id) => [`${id}`, item]));
    const queue =
      (...edits) =>
      () =>
        requireWithinLimits({ snapshot: { replica: { items } }, edits });
    expect(queue({ id: '0', ...item })).not.toThrow();
    expect(queue({ id: 'new', ...item })).toThrow('vaultFull');
    expect(queue({ id: '0' }, { id: 'new', ...item })).not.toThrow();
  }
);
