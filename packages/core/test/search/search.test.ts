import { SECOND } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { connectBank, type Payment } from '../../../../apps/server/test/support/banks';
import { uploadFile } from '../../../../apps/server/test/support/drive';
import { createNote, share } from '../../../../apps/server/test/support/sharing';
import { createBankAccounts, openStatement } from '../../src/banks';
import { createNotes } from '../../src/notes';
import { createPaperFinder, createPapers } from '../../src/papers';
import { excerptOf, lookInside, resultsOf } from '../../src/search';
import { phoneAndServer } from '../drive/phone';

const asText = { mime: 'text/plain' };
const filler = 'Lorem ipsum dolor. '.repeat(40);

async function searching() {
  const world = await phoneAndServer();
  const { account } = world.phone.device;
  const [papers, notes] = [account.feature(createPapers), account.feature(createNotes)];
  async function search(typed: string, wantsAll?: boolean) {
    await Promise.all([world.phone.drive.sync(), papers.refresh(), notes.refresh()]);
    const held = {
      tree: world.phone.tree,
      papers: createPaperFinder(papers.state.getState().value!),
      notes: notes.state.getState().value!,
    };
    const answer = await lookInside(account, typed, wantsAll);
    return { ...answer, ...resultsOf(typed, held, answer) };
  }
  return { ...world, account, search };
}

test('one search covers names, text, papers, notes and transactions, and offline what the device has', async () => {
  const { server, owner, phone, account, search } = await searching();
  await uploadFile(owner, 'Chaudière.txt', 'Notice', asText);
  const letter = await uploadFile(owner, 'Letter.txt', 'La chaudière fuit', asText);
  const bill = await uploadFile(owner, 'scan.txt', 'Total', asText);
  await owner.post('/papers', { fileId: bill.id, type: 'invoice', issuer: 'Chaudières Martin' });
  await createNote(owner, `${filler}\nPurger la chaudière`, 'House');
  const guest = await server.signIn('guest@example.org');
  await createNote(guest, 'Ma chaudière', 'Private');
  await share(
    guest,
    'note',
    await createNote(guest, `${filler}\nCHAUDIERE`, 'Theirs'),
    owner.email
  );
  await (
    await connectBank(server.context, owner.id)
  )([
    ['2026-03-02', 'PRLV CHAUDIERES MARTIN', -12050],
    ['2026-03-03', 'CB BOULANGERIE', -120],
  ]);
  await (
    await connectBank(server.context, guest.id)
  )([['2026-03-02', 'CHAUDIERE', -1]]);
  await server.advance(SECOND);

  const found = await search('chaudiere');
  expect(found).toMatchObject({
    papers: [{ name: 'scan.txt' }],
    files: [{ name: 'Chaudière.txt' }, { name: 'Letter.txt' }],
    payments: [{ label: 'PRLV CHAUDIERES MARTIN', currency: 'EUR' }],
  });
  expect(found.snippetOf.get(letter.id)).toBe('La chaudière fuit');
  expect(found.notes.map(({ snippet }) => snippet).sort()).toEqual([
    'CHAUDIERE',
    'Purger la chaudière',
  ]);
  expect((await search('120,50')).payments).toHaveLength(1);
  for (const typed of ['%', 'z'.repeat(400)]) {
    const { error, ...lists } = await search(typed);
    expect([error, lists]).toMatchObject([
      undefined,
      { papers: [], files: [], notes: [], payments: [] },
    ]);
  }

  const banks = account.feature(createBankAccounts);
  await banks.refresh();
  await openStatement(account, banks.state.getState().value![0]!.id).refresh();
  phone.device.setNetwork({ online: false });
  expect(await search('chaudiere')).toMatchObject({
    error: { code: 'offline' },
    papers: [{ name: 'scan.txt' }],
    files: [{ name: 'Chaudière.txt' }],
    notes: { length: 2 },
    payments: [{ amountCents: -12050 }],
  });
});

test('all that match are found, past the first page of files and of transactions', async () => {
  const { server, owner, search } = await searching();
  await Promise.all(
    Array.from({ length: 52 }, (_, n) => uploadFile(owner, `${n}.txt`, `Loyer ${n}`, asText))
  );
  const recent = Array.from({ length: 1001 }, (_, n): Payment => ['2026-03-02', 'CB', -1 - n]);
  await (
    await connectBank(server.context, owner.id)
  )([...recent, ['2025-01-05', 'LOYER', -64000]]);
  await server.advance(SECOND);
  expect(await search('loyer')).toMatchObject({ hasMoreFiles: true, payments: { length: 1 } });
  expect(await search('loyer', true)).toMatchObject({ hasMoreFiles: false, files: { length: 52 } });
});

test('a snippet starts near its first match, and marks each', () => {
  expect(excerptOf('One two three four five six\n\nDépôt de garantie', 'garant DEPOT')).toEqual([
    { text: '…three four five six ', isMatch: false },
    { text: 'Dépôt', isMatch: true },
    { text: ' de ', isMatch: false },
    { text: 'garantie', isMatch: true },
  ]);
});
