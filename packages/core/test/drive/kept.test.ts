import { MiB } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { createPhone, phoneAndServer } from './phone';
import { createFolder, replaceFile, uploadFile } from '../../../../apps/server/test/support/drive';
import { lockedPdf, textPdf } from '../../../../apps/server/test/support/pdfs';
import { share } from '../../../../apps/server/test/support/sharing';
import { keepingOf } from '../../src/drive';
import { backUpServer } from '../support/backup';

type Phone = Awaited<ReturnType<typeof createPhone>>;

async function keep({ drive }: Phone, type: 'file' | 'folder', { id, name }) {
  await drive.kept.keep([{ type, id, name }]);
  await drive.kept.sync();
}
const keeping = ({ drive }: Phone, { id }) => keepingOf(drive.kept.state.getState(), id);
const keptTexts = ({ kept, disk }: Phone) =>
  [...kept.keys()].map((key) => String(disk.get(`kept://${key}`))).sort();

test('a kept PDF opens page by page with no network, after a restart and whatever else was opened', async () => {
  const { phone, owner } = await phoneAndServer();
  const lease = await uploadFile(owner, 'Lease.pdf', await textPdf(['Lease'], { pages: 2 }));
  const locked = await uploadFile(owner, 'Locked.pdf', await lockedPdf());
  for (const file of [lease, locked]) await keep(phone, 'file', file);
  await phone.drive.viewer.open({ ...(await phone.upload('Film')), sizeBytes: 900 * MiB });
  for (const key of phone.device.stored.keys())
    if (key.includes('/cache/')) phone.device.stored.delete(key);

  phone.device.setNetwork({ online: false });
  await phone.device.relaunch();
  const { viewer, kept } = phone.drive;
  await kept.sync();
  const file = await viewer.describe(lease.id);
  expect(await viewer.open(file)).toBe(`kept://${lease.sha256}`);
  expect(await viewer.pages(file)).toBe(2);
  expect(await viewer.picture(file, { size: 'large', page: 2 })).toBe('kept://large-2.jpg');
  expect(await viewer.open(await viewer.describe(locked.id))).toBe(`kept://${locked.sha256}`);

  await kept.release([locked.id]);
  await kept.sync();
  expect([...phone.kept.keys()]).toEqual([lease.sha256]);
  await phone.device.session.signOut();
  expect(phone.kept.size).toBe(0);
});

test('a kept folder follows new files and versions, moves and deletions by itself', async () => {
  const { phone, owner } = await phoneAndServer();
  phone.device.account.live.connect();
  const house = await createFolder(owner, 'House');
  const inner = await createFolder(owner, 'Inner', house.id);
  const budget = await uploadFile(owner, 'Budget.txt', 'first', { folderId: inner.id });
  await uploadFile(owner, 'Outside.txt', 'outside');
  await keep(phone, 'folder', house);
  expect([keptTexts(phone), keeping(phone, house)]).toEqual([['first'], 'kept']);

  await replaceFile(owner, budget, 'second');
  const plan = await uploadFile(owner, 'Plan.txt', 'plan', { folderId: house.id });
  await expect.poll(() => keptTexts(phone)).toEqual(['plan', 'second']);
  await owner.patch(`/files/${plan.id}`, { folderId: null });
  await expect.poll(() => keptTexts(phone)).toEqual(['second']);
  await owner.delete(`/folders/${house.id}`);
  await expect.poll(() => [keptTexts(phone), keeping(phone, house)]).toEqual([[], undefined]);
});

test("what is kept of someone else's follows them, and goes with its share", async () => {
  const { server, owner } = await phoneAndServer();
  const guest = await createPhone(server.url, 'guest@example.org');
  guest.device.account.live.connect();
  const trip = await createFolder(owner, 'Trip');
  const ticket = await uploadFile(owner, 'Ticket.txt', 'ticket', { folderId: trip.id });
  const map = await uploadFile(owner, 'Map.txt', 'map');
  const invitation = await share(owner, 'folder', trip, 'guest@example.org');
  await share(owner, 'file', map, 'guest@example.org');
  await keep(guest, 'folder', trip);
  await keep(guest, 'file', map);

  await replaceFile(owner, ticket, 'new ticket');
  await expect.poll(() => keptTexts(guest)).toEqual(['map', 'new ticket']);
  await owner.delete(`/shares/${invitation.id}`);
  await expect.poll(() => keptTexts(guest)).toEqual(['map']);
  await owner.delete(`/files/${map.id}`);
  await expect.poll(() => keptTexts(guest)).toEqual([]);
});

test('a wish made offline waits, and a file with no room holds up no other', async () => {
  const { phone, owner } = await phoneAndServer();
  const { id: folderId, name } = await createFolder(owner, 'House');
  await uploadFile(owner, 'Large.txt', 'far too large', { folderId });
  await uploadFile(owner, 'Small.txt', 'small', { folderId });
  const house = { id: folderId, name };
  const { kept } = phone.drive;
  phone.device.setNetwork({ online: false });
  await keep(phone, 'folder', house);
  expect(kept.state.getState().error).toMatchObject({ code: 'offline' });

  phone.device.setNetwork({ online: true });
  phone.system.freeBytes = 6;
  await kept.sync();
  expect(kept.state.getState()).toMatchObject({ waiting: 1, error: { code: 'deviceFull' } });
  expect([keptTexts(phone), keeping(phone, house)]).toEqual([['small'], 'coming']);
  phone.system.freeBytes = Infinity;
  await kept.sync();
  expect([kept.state.getState().error, keeping(phone, house)]).toEqual([undefined, 'kept']);
});

test('a kept file that a restored server has lost is sent back, and stays kept', async () => {
  const { phone, server, storedNames } = await phoneAndServer();
  const restore = await backUpServer(server);
  const deed = await phone.upload('Deed', Buffer.from('only copy'));
  await keep(phone, 'file', deed);
  await restore();
  await expect.poll(() => phone.drive.sync().then(storedNames)).toEqual(['Deed']);
  await phone.drive.kept.sync();
  expect([keptTexts(phone), String(await phone.download(deed.id))]).toEqual([
    ['only copy'],
    'only copy',
  ]);
});
