import { MINUTE } from '@docvault/protocol';
import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

import { TestClock } from '../../../../apps/server/test/support/clock';
import { scratchFolder, startTestServer } from '../../../../apps/server/test/support/server';
import { createBankAccounts, openStatement } from '../../src/banks';
import { createConnectors } from '../../src/connectors';
import { createPaperDrafts, createPapers } from '../../src/papers';
import { createPhone, filesOnServer } from '../drive/phone';
import { goOnline, notesOf, openNote, storedNotes, textIn } from '../notes/support';
import { createDevice } from '../support/device';
import { unlockVault, vaultOf } from '../support/vault';

const FIXTURE = path.join(import.meta.dirname, '../fixtures/device-format-1');
const frozen = JSON.parse(readFileSync(path.join(FIXTURE, 'device.json'), 'utf8'));

/** The phone as format 1 left it, offline, and the server that it knew. */
async function thaw() {
  const dataDir = await scratchFolder();
  const server = await startTestServer(
    { DOCVAULT_DATA_DIR: dataDir },
    { clock: new TestClock(frozen.frozenAt) }
  );
  const phone = await createPhone(server.url);
  const { device } = phone;
  await device.session.signOut();
  await server.restart(() => cpSync(path.join(FIXTURE, 'server'), dataDir, { recursive: true }));

  for (const [key, value] of Object.entries<string>(frozen.storage))
    device.stored.set(...[key, value].map((text) => text.replace(frozen.serverUrl, server.url)));
  for (const [slot, secret] of Object.entries(frozen.keystore)) device.secrets.set(slot, secret);
  for (const [id, text] of Object.entries(frozen.outbox)) phone.outbox.set(id, Buffer.from(text));
  for (const asset of frozen.cameraRoll) {
    phone.roll.push(asset);
    phone.disk.set(asset.uri, Buffer.from(`bytes of ${asset.name}`));
  }
  device.setNetwork({ online: false });
  await device.relaunch();
  return { server, phone, device };
}

const shown = ({ state }) => expect.poll(() => state.getState().value);
const passwordsIn = ({ state }) => state.getState().entries.map(({ login }) => login.password);
const PASSWORDS = ['edited offline', 'Mail-secret', 'Shop-secret'];

test('what a device stored in format 1 opens offline, and what was unsent is then sent', async () => {
  const { server, phone, device } = await thaw();
  const { account } = device;
  await phone.drive.listing.loaded;
  expect(phone.names()).toEqual(['Impôts', 'Papers', 'Photos']);
  const taxes = phone.tree.list(null)[0].id;
  expect(phone.names(taxes)).toEqual(['avis.txt']);
  await shown(account.profile).toMatchObject({ email: 'owner@example.org' });
  await shown(account.feature(createPapers)).toMatchObject([{ fileName: 'card.jpg' }]);
  const banks = account.feature(createBankAccounts);
  await shown(banks).toHaveLength(2);
  const statement = openStatement(account, banks.state.getState().value[0].id);
  await shown(statement).toHaveProperty('transactions.0.label');
  await shown(notesOf(device)).toHaveLength(3);
  const door = notesOf(device)
    .state.getState()
    .value.find(({ title }) => title === 'Door');
  expect(textIn(await openNote(device, door.id))).toBe('Code 4821');

  const vault = vaultOf(device);
  const { accounts, fieldsOf } = createConnectors(account, vault);
  await shown(accounts).toHaveLength(1);
  expect(await fieldsOf(accounts.state.getState().value[0])).toMatchObject({ login: 'customer' });
  await vault.unlockWithBiometrics();
  expect(passwordsIn(vault)).toEqual(PASSWORDS);
  createPaperDrafts(account, phone.drive);
  await expect.poll(account.unsent).toBe(6);

  await goOnline(device);
  await expect
    .poll(async () => {
      await phone.drive.sync();
      device.clock.advance(MINUTE / 10);
      return account.unsent() + phone.uploads.length;
    })
    .toBe(0);
  const owner = await server.signIn();
  const files = await filesOnServer(owner);
  expect(files.map(({ name }) => name).join(' ')).toBe(
    'avis.txt card.jpg passport.jpg pending.txt sent.jpg waiting.jpg'
  );
  expect(files[3].folderId).toBe(taxes);
  for (const { id, name } of files)
    expect(String((await owner.get(`/files/${id}/content`)).bytes)).toBe(`bytes of ${name}`);
  expect((await owner.get('/papers')).body.items).toContainEqual(
    expect.objectContaining({ fileName: 'passport.jpg', type: 'identity', expiresOn: '2031-05-01' })
  );
  expect(await storedNotes(owner)).toEqual([
    ['Courses', 'Pain 🥐, lait'],
    ['Door', 'Code 4821'],
    ['Ideas', 'A garden'],
  ]);
  for (const { id } of (await owner.get('/notes')).body.items) await owner.delete(`/notes/${id}`);
  expect((await owner.get('/me')).body.notesBytes, 'old notes were counted').toBe(0);
  expect(passwordsIn(await unlockVault(await createDevice().signIn(server.url)))).toEqual(
    PASSWORDS
  );
});
