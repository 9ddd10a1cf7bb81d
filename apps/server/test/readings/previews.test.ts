import { HOUR, SECOND } from '@docvault/protocol';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';

import { replaceFile, startWithUser, uploadFile } from '../support/drive';
import { lockedPdf, textPdf } from '../support/pdfs';
import { photo, TAKEN_AT } from '../support/pictures';
import { everyByteUnder, httpClient } from '../support/server';
import { share } from '../support/sharing';

async function sizeOf(reply: Promise<{ bytes: Buffer }>) {
  const { width, height } = await sharp((await reply).bytes).metadata();
  return [width, height];
}

test('a photo gets its date and an upright preview, kept encrypted, outside the quota and no longer than it', async () => {
  const bytes = await photo();
  const { server, user } = await startWithUser({ DOCVAULT_QUOTA_BYTES: String(bytes.length) });
  const file = await uploadFile(user, 'no extension', bytes);
  const route = `/files/${file.id}/preview`;
  const [first] = await Promise.all([user.get(route), user.get(route)]);
  expect(first.headers.get('content-type')).toBe('image/jpeg');

  const run = vi.spyOn(server.context.readers, 'run');
  const ticket = httpClient((await user.post('/previews/ticket')).body.url);
  const { linkToken } = await share(user, 'file', file);
  for (const reply of [
    user.get(route),
    ticket.get(`/${file.id}`),
    server.anonymous.get(`/s/${linkToken}/preview`),
  ])
    expect(await sizeOf(reply)).toEqual([128, 256]);
  expect(run).not.toHaveBeenCalled();
  expect((await everyByteUnder(server.dataDir)).includes(first.bytes.subarray(0, 40))).toBe(false);

  const { cursor } = (await user.get('/changes')).body;
  await server.advance(HOUR + SECOND);
  expect((await user.get(`/changes?cursor=${cursor}`)).body.changes).toMatchObject([
    { ...file, takenAt: TAKEN_AT },
  ]);
  expect((await ticket.get(`/${file.id}`)).status).toBe(401);

  await user.delete(`/files/${file.id}`);
  await user.delete('/trash');
  for (const table of ['previews', 'contents', 'chunks'] as const)
    expect(await server.context.db.selectFrom(table).selectAll().execute(), table).toEqual([]);
});

test("a preview follows a file's content and its pages, or says why there is none", async () => {
  const { user } = await startWithUser();
  let file = await uploadFile(user, 'a.jpg', await textPdf(['Lease'], { pages: 21 }));
  const preview = (query = '') => user.get(`/files/${file.id}/preview?${query}`);
  expect((await user.get(`/files/${file.id}/pages`)).body).toEqual({ pages: 21 });
  expect((await sizeOf(preview('size=large&page=21')))[1]).toBe(1600);
  expect((await preview('page=22')).status).toBe(404);
  for (const query of ['page=0', 'page=x', 'size=huge'])
    expect((await preview(query)).status).toBe(400);

  const refused = {
    noPreview: 'plain text',
    damagedFile: (await photo()).subarray(0, 100),
    needsPassword: await lockedPdf(),
  };
  for (const [code, content] of Object.entries(refused)) {
    file = await replaceFile(user, file, content);
    expect((await preview()).code).toBe(code);
  }
});

test('previews are kept up to half the quota, drawn each time past it, and give their room back', async () => {
  const bytes = await textPdf(['Lease'], { pages: 3 });
  const { server, user } = await startWithUser();
  const { db } = server.context;
  const file = await uploadFile(user, 'lease.pdf', bytes);
  const page = (n: number) => user.get(`/files/${file.id}/preview?size=large&page=${n}`);
  const quotaBytes = (await page(1)).bytes.length * 5;
  await db.updateTable('users').set({ quotaBytes }).execute();

  expect([(await page(2)).status, (await page(3)).status]).toEqual([200, 200]);
  expect(await db.selectFrom('previews').select('page').execute()).toHaveLength(2);
  await user.delete(`/files/${file.id}`);
  await user.delete('/trash');
  expect(await db.selectFrom('users').select('previewBytes').execute()).toEqual([
    { previewBytes: 0 },
  ]);
});
