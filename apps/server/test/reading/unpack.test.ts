import { MiB } from '@docvault/protocol';
import { zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { unpackMail } from '../../src/reading/mail/unpack';
import { composeMail } from '../support/dovecot';

const PDF = Buffer.from('%PDF-1.4\n');
const fixture = (name: string) =>
  readFileSync(new URL(`../fixtures/mail/${name}.eml`, import.meta.url));
const zip = (entries: Parameters<typeof zipSync>[0]) => Buffer.from(zipSync(entries, { level: 1 }));

async function unpacked(files: Record<string, Buffer>) {
  const attachments = Object.entries(files).map(([filename, content]) => ({ filename, content }));
  const { enclosures, truncated } = await unpackMail({
    bytes: await composeMail(attachments, { subject: 'Hello' }),
  });
  return { names: enclosures.map(({ name }) => name), enclosures, truncated };
}

test('wrappings nest, and each document keeps the sender of its own mail', async () => {
  const mails = {
    'a/signed.eml': fixture('signed-opaque'),
    'winmail.eml': fixture('outlook-winmail'),
  };
  const { enclosures } = await unpacked({
    'all.zip': zip({ 'mails.zip': zip(mails), 'notes.txt': PDF }),
  });
  expect(enclosures).toMatchObject([
    { name: 'honoraires.pdf', hints: { senderName: 'Cabinet Haute Rive', sentOn: '2026-04-14' } },
    { name: 'FACTURE.PDF', hints: { senderName: 'Syndic des Ormes' } },
  ]);
});

test('a damaged archive costs only itself', async () => {
  const cut = zip({ 'a.pdf': PDF }).subarray(0, 50);
  expect(await unpacked({ 'cut.zip': cut, 'b.pdf': PDF })).toMatchObject({
    names: ['b.pdf'],
    truncated: false,
  });
});

test.each([
  [
    'deep',
    () =>
      Array.from({ length: 9 }).reduce<Buffer>(
        (inner) => zip({ 'a.zip': inner }),
        zip({ 'a.pdf': PDF })
      ),
  ],
  ['large', () => zip({ 'a.pdf': Buffer.alloc(51 * MiB, PDF) })],
])('what is too %s is left out, and that is told', async (_, archive) => {
  expect(await unpacked({ 'a.zip': archive(), 'b.pdf': PDF })).toMatchObject({
    names: ['b.pdf'],
    truncated: true,
  });
});

test('an album is not opened, though a photo in it that is named as an invoice is', async () => {
  const photo = Buffer.alloc(20_000, 'ffd8ffe0', 'hex');
  const album = Object.fromEntries([1, 2, 3, 4, 5].map((number) => [`IMG_${number}.jpg`, photo]));
  expect((await unpacked({ ...album, 'facture.jpg': photo })).names).toEqual(['facture.jpg']);
});
