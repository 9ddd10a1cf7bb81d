import { MINUTE } from '@docvault/protocol';
import { PDFDocument } from 'pdf-lib';
import { expect, test } from 'vitest';

import { connectBank } from '../../../../apps/server/test/support/banks';
import { namesAt } from '../../../../apps/server/test/support/drive';
import { photo } from '../../../../apps/server/test/support/pictures';
import { openStatement } from '../../src/banks';
import { createPaperDrafts, createPapers } from '../../src/papers';
import { phoneAndServer } from '../drive/phone';

const PASSPORT = { type: 'identity', expiresOn: '2031-05-01' } as const;

async function setUp() {
  const world = await phoneAndServer();
  const { phone, owner } = world;
  const create = (account) => createPaperDrafts(account, phone.drive);
  const paperDrafts = () => phone.device.account.feature(create);
  return {
    ...world,
    paperDrafts,
    add: () => paperDrafts().add(phone.file('passport.jpg'), PASSPORT, 'Papers'),
    drafts: () => paperDrafts().state.getState().drafts,
    onServer: async () => (await owner.get('/papers')).body.items,
  };
}

test('a paper goes into its folder and shows in the list', async () => {
  const { phone, add, stored } = await setUp();
  const papers = phone.device.account.feature(createPapers);
  await add();
  await expect.poll(() => papers.state.getState().value).toMatchObject([PASSPORT]);
  expect(phone.tree.get((await stored())[0].folderId)?.name).toBe('Papers');
});

test('a paper added offline survives a restart, and is filed once', async () => {
  const { phone, add, drafts, paperDrafts, onServer } = await setUp();
  phone.device.setNetwork({ online: false });
  await add();
  await phone.device.relaunch();
  // Until its first calls have failed, an upload would share their failure and wait on the clock.
  await phone.drive.sync();
  await paperDrafts().flush();
  expect(drafts()).toMatchObject([PASSPORT]);
  expect(phone.device.account.unsent()).toBe(1);

  phone.device.setNetwork({ online: true });
  await expect.poll(drafts).toEqual([]);
  expect(await onServer()).toMatchObject([{ ...PASSPORT, fileName: 'passport.jpg' }]);
});

test('cancelling the upload drops the paper', async () => {
  const { phone, add, drafts, onServer } = await setUp();
  phone.device.setNetwork({ online: false });
  await add();
  await phone.drive.queue.cancel(drafts()[0].fileId);
  phone.device.setNetwork({ online: true });
  await expect.poll(drafts).toEqual([]);
  expect(await onServer()).toEqual([]);
});

test('a paper whose replies are lost is tried again, and not doubled', async () => {
  const { phone, proxy, add, drafts, paperDrafts, onServer } = await setUp();
  proxy.handle = async ({ method, path, forward }) => {
    const answer = await forward();
    return method === 'POST' && path === '/papers' ? 'drop' : answer;
  };
  await add();
  await expect.poll(onServer).toHaveLength(1);
  await paperDrafts().flush();
  expect(phone.device.account.unsent()).toBe(1);

  proxy.behave();
  phone.device.clock.advance(MINUTE);
  await expect.poll(drafts).toEqual([]);
  expect(await onServer()).toHaveLength(1);
});

test('photos added offline become one upright PDF, once, even if a reply is lost', async () => {
  const { phone, owner, proxy, drafts, paperDrafts, onServer } = await setUp();
  const bytes = await photo();
  phone.device.setNetwork({ online: false });
  const sides = ['front.jpg', 'back.jpg', 'blurred.jpg'].map((name) => phone.file(name, bytes));
  await paperDrafts().addPages(sides, { ...PASSPORT, title: 'Card 1/2' }, 'Papers');
  await phone.drive.queue.cancel(drafts()[0].pictureIds[2]);
  await phone.device.relaunch();
  await phone.drive.sync();
  await paperDrafts().flush();
  proxy.handle = async ({ path, forward }) => {
    const answer = await forward();
    return path === '/papers/pdf' ? 'drop' : answer;
  };
  phone.device.setNetwork({ online: true });
  await expect.poll(() => namesAt(owner, '/trash')).toEqual(['back.jpg', 'front.jpg']);
  await paperDrafts().flush();

  const papers = await onServer();
  expect(papers).toMatchObject([{ ...PASSPORT, title: 'Card 1/2', fileName: 'Card 1_2.pdf' }]);
  const pdf = await PDFDocument.load((await owner.get(`/files/${papers[0].fileId}/content`)).bytes);
  expect(pdf.getPages().map((page) => page.getHeight() / page.getWidth())).toEqual([2, 2]);
});

test('pictures that cannot be pages are each kept as a paper, and other files are refused', async () => {
  const { phone, drafts, paperDrafts, onServer } = await setUp();
  const damaged = [phone.file('front.jpg'), phone.file('back.jpg')];
  const mixed = [damaged[0], { ...phone.file('lease.pdf'), mime: 'application/pdf' }];
  await expect(paperDrafts().addPages(mixed, PASSPORT, 'Papers')).rejects.toThrow('notPages');
  await paperDrafts().addPages(damaged, PASSPORT, 'Papers');
  await expect.poll(drafts).toEqual([]);
  expect(await onServer()).toMatchObject([PASSPORT, PASSPORT]);
});

test('a statement shows its latest transactions, then more on demand', async () => {
  const { server, owner, phone } = await setUp();
  const sync = await connectBank(server.context, owner.id);
  await sync(Array(150).fill(['2026-03-01', 'CB', -100]));
  const statement = openStatement(
    phone.device.account,
    (await owner.get('/banks')).body.items[0].id
  );
  await statement.refresh();
  expect(statement.state.getState().value).toMatchObject({
    hasMore: true,
    transactions: { length: 100 },
  });
  await statement.showMore();
  expect(statement.state.getState().value).toMatchObject({
    hasMore: false,
    transactions: { length: 150 },
  });
});
