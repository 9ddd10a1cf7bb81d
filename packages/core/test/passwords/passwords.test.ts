/* eslint-disable no-script-url -- such addresses are what must be refused */
import fc from 'fast-check';
import { createCipheriv } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import {
  characterClasses,
  defaultRecipe,
  emptyLogin,
  generatePassword,
  tidyLogin,
  parseWebsite,
  toBitwardenJson,
} from '../../src/passwords';
import { createStrengthMeter } from '../../src/strength';

function seededBytes(seed = 1) {
  const stream = createCipheriv('aes-128-ctr', Buffer.alloc(16, seed), Buffer.alloc(16));
  return (count: number) => stream.update(Buffer.alloc(count));
}

describe('the generator', () => {
  test('gives the asked length, with every chosen class and no other', () => {
    const random = seededBytes();
    const recipes = fc.record({
      length: fc.integer({ min: 8, max: 64 }),
      classes: fc.subarray(defaultRecipe.classes, { minLength: 1 }),
    });
    fc.assert(
      fc.property(recipes, (recipe) => {
        const password = [...generatePassword(recipe, random)];
        const classOf = (character) =>
          defaultRecipe.classes.find((name) => characterClasses[name].includes(character));
        expect(password).toHaveLength(recipe.length);
        expect(new Set(password.map(classOf))).toEqual(new Set(recipe.classes));
      }),
      { seed: 1, numRuns: 500 }
    );
  });

  test.each(defaultRecipe.classes)('favours no character among the %s', (name) => {
    // Every byte value in turn: with modulo bias, the first characters would come up more often.
    let next = 0;
    const everyByte = (count: number) => Uint8Array.from({ length: count }, () => next++ % 256);
    const counts = new Map<string, number>();
    const { length } = characterClasses[name];
    for (let drawn = 0; drawn < 256; drawn++)
      for (const character of generatePassword({ length, classes: [name] }, everyByte))
        counts.set(character, (counts.get(character) ?? 0) + 1);
    expect([...counts.values()]).toEqual(Array(length).fill(256));
  });

  test('puts no class in a fixed place', () => {
    const random = seededBytes();
    const passwords = Array.from({ length: 4000 }, () =>
      generatePassword({ ...defaultRecipe, length: 8 }, random)
    );
    const digitsAt = [...Array(8).keys()].map(
      (place) => passwords.filter((password) => /\d/.test(password[place])).length
    );
    expect(Math.max(...digitsAt) / Math.min(...digitsAt)).toBeLessThan(1.2);
  });

  test.each([7, 65, 12.5, NaN])('refuses a length of %s', (length) => {
    expect(() => generatePassword({ ...defaultRecipe, length }, seededBytes())).toThrow(
      'badPasswordLength'
    );
  });

  test('refuses a recipe with no class', () => {
    expect(() => generatePassword({ length: 20, classes: [] }, seededBytes())).toThrow(
      'noCharacterClass'
    );
  });
});

describe('the strength meter', () => {
  const meter = createStrengthMeter();
  const rate = (password: string) => meter.rate(password, 'ysolde.kerbrat@example.org');

  test.each([
    'passwordpassword',
    'P@ssw0rd1234',
    'azertyuiop123',
    'motdepasse2024',
    'ysolde.kerbrat@example.org',
    'Kerbrat1987!',
    'tambour nuage',
    'a'.repeat(5000),
  ])('is not fooled by long but guessable password %#', (password) => {
    expect(['veryWeak', 'weak']).toContain(rate(password));
  });

  test('rates a generated password and a long phrase as strong', () => {
    expect(rate(generatePassword(defaultRecipe, seededBytes()))).toBe('strong');
    expect(rate('girafe tambour nuage orange falaise')).toBe('strong');
  });
});

describe('a saved website', () => {
  test.each([
    ['example.org', 'https://example.org', 'example.org'],
    [' HTTPS://WWW.Example.org/Login?a=B ', 'https://www.example.org/Login?a=B', 'example.org'],
    ['http://192.168.1.1:8080', 'http://192.168.1.1:8080', '192.168.1.1'],
    ['nas.local:5001/a b', 'https://nas.local:5001/a%20b', 'nas.local'],
    ['http://box', 'http://box', 'box'],
    ['impôts.example/@me', 'https://impôts.example/@me', 'impôts.example'],
  ])('%s opens as %s', (saved, url, host) => {
    expect(parseWebsite(saved)).toEqual({ url, host });
  });

  test.each([
    '',
    'my bank',
    'wifi',
    'javascript:alert(1)',
    'javascript://example.org/%0Aalert(1)',
    'java\nscript:alert(1)',
    'data:text/html,x',
    'file:///etc/hosts',
    'intent://scan/#Intent;end',
    'tel:3949',
    '//example.org',
    'https://bank.example@other.example',
    'https://bank.example\\.other.example',
  ])('%j is never opened', (saved) => {
    expect(parseWebsite(saved)).toBeUndefined();
  });
});

test('the export has the shape of a Bitwarden file, and keeps text as it is', () => {
  const full = { name: 'Café', url: 'example.org', username: '=me', password: ' "é\\ ' };
  const empty = { name: 'Door', url: '', username: '', password: '', notes: '' };
  const { items, ...file } = JSON.parse(
    toBitwardenJson([
      { id: 'a', login: { ...full, notes: 'one\ntwo' } },
      { id: 'b', login: empty },
    ])
  );
  expect(file).toEqual({ encrypted: false, folders: [] });
  expect(items).toMatchObject([
    {
      id: 'a',
      type: 1,
      name: 'Café',
      notes: 'one\ntwo',
      login: { uris: [{ uri: 'example.org' }], username: '=me', password: ' "é\\ ' },
    },
    { id: 'b', type: 1, notes: null, login: { uris: [], username: null, password: null } },
  ]);
});

describe('a typed login', () => {
  test('loses stray spaces, except in its password, and is named after its website', () => {
    const typed = { url: ' www.example.org/a ', username: 'me ', password: ' p ', notes: ' n\n' };
    expect(tidyLogin({ name: ' ', ...typed })).toEqual({
      ...typed,
      name: 'example.org',
      url: 'www.example.org/a',
      username: 'me',
    });
  });

  test('needs a name or a website', () => {
    expect(() => tidyLogin({ ...emptyLogin, password: 'p' })).toThrow('loginNameRequired');
  });
});
