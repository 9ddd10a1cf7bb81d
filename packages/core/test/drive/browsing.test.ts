import { SECOND } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { createPhone, phoneAndServer } from './phone';
import { createFolder, replaceFile, uploadFile } from '../../../../apps/server/test/support/drive';
import { textPdf } from '../../../../apps/server/test/support/pdfs';
import { photo, TAKEN_AT } from '../../../../apps/server/test/support/pictures';
import { share } from '../../../../apps/server/test/support/sharing';
import { dateTaken, gridOf, inOrder, kindOf, photosUnder } from '../../src/drive';
import { linkTo } from '../../src/selections';
import { byItem, openOwnShares, sharedIds } from '../../src/sharing';

const small = { size: 'small', page: 1 } as const;
const dated = (day: string) => ({ modifiedAt: `${day}T12:00:00.000Z` });

test('a thumbnail, or its lack, is fetched once for equal bytes, and not at all once out of sight', async () => {
  const { phone, proxy } = await phoneAndServer();
  const { viewer } = phone.drive;
  const bytes = await photo();
  const [first, twin] = [await phone.upload('a.jpg', bytes), await phone.upload('b.jpg', bytes)];
  const broken = await phone.upload('c.jpg');
  await expect(viewer.picture(first, small, AbortSignal.abort())).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(await viewer.picture(first, small)).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  expect(await viewer.picture(twin, small)).toBe(viewer.atHand(first, small));
  for (const file of [broken, broken])
    await expect(viewer.picture(file, small)).rejects.toMatchObject({ code: 'noPreview' });
  expect(proxy.seen.filter((call) => call.includes('/preview'))).toHaveLength(2);
});

test("a replaced content keeps its own pages, for those who may see the file's versions", async () => {
  const { phone, server, owner } = await phoneAndServer();
  const before = await uploadFile(owner, 'Lease.pdf', await textPdf(['Old'], { pages: 2 }));
  const after = await replaceFile(owner, before, await textPdf(['New']));
  expect(await Promise.all([before, after].map(phone.drive.viewer.pages))).toEqual([2, 1]);

  const { viewer } = (await createPhone(server.url, 'guest@example.org')).drive;
  await share(owner, 'file', after, 'guest@example.org');
  expect(await viewer.pages(after)).toBe(1);
  await expect(viewer.picture(before, small)).rejects.toMatchObject({ code: 'notFound' });
});

test('a folder sorts by date or size, and its grid goes by month taken, across a restart', async () => {
  const { phone, server, owner } = await phoneAndServer();
  const { id: folderId } = await createFolder(owner, 'Trip');
  const inner = await createFolder(owner, 'Zoo', folderId);
  await uploadFile(owner, 'a.txt', '22', { folderId, ...dated('2021-01-05') });
  await uploadFile(owner, 'b.HEIC', '1', {
    folderId,
    ...dated('2024-03-20'),
    mime: 'application/octet-stream',
  });
  await uploadFile(owner, 'c.mov', '333', {
    folderId,
    ...dated('2024-03-10'),
    mime: 'video/quicktime',
  });
  const asPhoto = { ...dated('2024-03-15'), mime: 'image/jpeg' };
  await uploadFile(owner, 'd.jpg', '4', { folderId: inner.id, ...asPhoto });
  await uploadFile(owner, 'e.jpg', await photo(), { folderId: inner.id, ...asPhoto });
  await uploadFile(owner, 'outside.jpg', '5', asPhoto);
  await server.advance(SECOND);
  await phone.drive.sync();
  phone.device.setNetwork({ online: false });
  await phone.device.relaunch();
  await phone.drive.listing.loaded;

  const initials = (entries: { name: string }[]) => entries.map(({ name }) => name[0]).join('');
  const sorted = (order) => initials(inOrder(phone.tree.list(folderId), order));
  expect(['date', 'size', 'name'].map(sorted)).toEqual(['Zbca', 'Zcab', 'Zabc']);
  const photos = photosUnder(phone.tree, folderId);
  expect(dateTaken(photos.at(-1)!)).toBe(Date.parse(TAKEN_AT));
  expect(
    gridOf(photos, 2).map((row) => (Array.isArray(row) ? initials(row) : new Date(row)))
  ).toEqual([new Date(2024, 2), 'bd', 'c', new Date(2019, 6), 'e']);
  expect(photosUnder(phone.tree, null)).toHaveLength(5);
  expect(kindOf({ name: 'logo.png', mime: 'image/svg+xml' })).toBeUndefined();
});

test('all that the user shares is listed once, without what is in the trash', async () => {
  const { phone, server, owner } = await phoneAndServer();
  const { account } = phone.device;
  const [a, b, c] = [await phone.upload('a'), await phone.upload('b'), await phone.upload('c')];
  await share(owner, 'file', a, 'ana@example.org');
  await share(owner, 'file', a);
  await share(owner, 'file', c);
  await phone.drive.trash(c);
  await server.advance(SECOND);
  await linkTo(account, [b], 'For the bank');
  const own = account.feature(openOwnShares);
  await own.refresh();
  const shares = own.state.getState().value!;
  expect([a, b].map(({ id }) => sharedIds(shares).has(id))).toEqual([true, true]);
  expect(byItem(shares, phone.tree)).toMatchObject([
    { type: 'selection', name: 'For the bank' },
    { id: a.id, shares: { length: 2 } },
  ]);
});
