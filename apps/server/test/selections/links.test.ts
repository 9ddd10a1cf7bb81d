import { DAY, HOUR } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { deleteAccount } from '../support/account';
import { createFolder, startWithUser, uploadFile } from '../support/drive';
import { share } from '../support/sharing';
import { unzipped } from '../support/unzip';

test('one link opens a selection, what is inside its folders, and nothing else', async () => {
  const { server, user } = await startWithUser();
  const home = await createFolder(user, 'Private');
  const inHome = { folderId: home.id, mime: 'application/pdf' };
  const payslip = await uploadFile(user, 'payslip.pdf', 'pay', inHome);
  const secret = await uploadFile(user, 'secret.pdf', 'secret', inHome);
  const taxes = await createFolder(user, 'Taxes', home.id);
  const notice = await uploadFile(user, 'notice.txt', 'tax', { folderId: taxes.id });
  const wanted = { id: randomUUID(), name: '<Flat>', fileIds: [payslip.id], folderIds: [taxes.id] };
  const link = (await user.post('/shares/selection', wanted)).body;
  expect((await user.post('/shares/selection', wanted)).body).toEqual(link);
  const open = (rest = '') => server.anonymous.get(`/s/${link.linkToken}${rest}`);

  const page = String((await open()).bytes);
  for (const part of ['&#60;Flat&#62;', 'Taxes', `/preview?id=${payslip.id}`, '/archive'])
    expect(page).toContain(part);
  expect(String((await open(`?id=${payslip.id}`)).bytes)).not.toContain(home.id);
  expect(String((await open(`/content?id=${notice.id}`)).bytes)).toBe('tax');
  for (const rest of [`/content?id=${secret.id}`, `?id=${home.id}`, `/archive?id=${home.id}`])
    expect((await open(rest)).status).toBe(404);
  const names = async () => (await unzipped((await open('/archive')).bytes)).names();
  expect(await names()).toEqual(['Taxes', 'Taxes/notice.txt', 'payslip.pdf']);

  const sharesOf = async ({ id }) => (await user.get(`/shares?itemId=${id}`)).body.items;
  expect(await sharesOf(link)).toEqual([link]);
  expect(await sharesOf(notice)).toMatchObject([{ inheritedFrom: { name: '<Flat>' } }]);
  expect(await sharesOf(secret)).toEqual([]);

  await user.delete(`/folders/${taxes.id}`);
  expect(await names()).toEqual(['payslip.pdf']);
  await user.delete(`/files/${payslip.id}`);
  expect((await open()).status).toBe(410);
  await user.post(`/trash/${payslip.id}/restore`);
  expect((await open()).status).toBe(200);
  await deleteAccount(user);
  expect((await open()).status).toBe(410);
});

test('past its expiry, a link answers as a revoked one', async () => {
  const { server, user } = await startWithUser();
  const folder = await createFolder(user, 'Trip');
  const file = await uploadFile(user, 'a.txt', 'a', { folderId: folder.id });
  const after = (ms: number) => ({ expiresAt: new Date(server.clock.now() + ms).toISOString() });
  const make = (fields: object) =>
    user.post('/shares', { itemType: 'folder', itemId: folder.id, role: 'viewer', ...fields });
  expect((await make(after(-1))).status).toBe(400);
  expect((await make({ ...after(DAY), inviteeEmail: 'a@example.org' })).status).toBe(400);
  const [brief, extended] = [(await make(after(HOUR))).body, (await make(after(HOUR))).body];
  expect(brief).toMatchObject(after(HOUR));
  await user.patch(`/shares/${extended.id}`, { expiresAt: null });
  const revoked = await share(user, 'folder', folder);
  await user.delete(`/shares/${revoked.id}`);
  const open = ({ linkToken }, rest: string) => server.anonymous.get(`/s/${linkToken}${rest}`);
  const zip = await unzipped((await open(brief, '/archive')).bytes);
  expect(String(zip.read('Trip/a.txt'))).toBe('a');

  await server.advance(HOUR);
  for (const rest of ['', '/archive', `/content?id=${file.id}`, `/preview?id=${file.id}`]) {
    const { status, bytes } = await open(brief, rest);
    expect([status, bytes]).toEqual([410, (await open(revoked, rest)).bytes]);
  }
  expect((await open(extended, '')).status).toBe(200);
  expect((await user.get('/shares')).body.items).toMatchObject([{ id: extended.id }]);
  expect((await user.patch(`/shares/${brief.id}`, after(DAY))).status).toBe(404);
});
