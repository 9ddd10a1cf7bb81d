import { DAY, MINUTE } from '@docvault/protocol';
import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';

import { hasHermes } from './support/android/hermes';
import { installOnAndroid, type Android } from './support/android/phone';
import { startApp } from './support/app';
import { routeFiles } from './support/routes';
import { MASTER_PASSWORD } from './support/vault';
import { en } from '../apps/mobile/locales/en';
import type { TestServer, TestUser } from '../apps/server/test/support/server';

// One story, since each launch takes several seconds.

interface Scene {
  server: TestServer;
  owner: TestUser;
  phone: Android;
}

const { auth, common, connectors, home, inbox, vault } = en;
const itemsOf = async (owner: TestUser, path: string) => (await owner.get(path)).body.items;

async function signInAndDeclineAShare({ server, owner, phone }: Scene) {
  await phone.launch();
  await phone.fill(auth.email.label, owner.email);
  await phone.share('Mistake.zip', 'application/zip', randomBytes(99));
  await phone.fill(auth.server.label, server.url);
  await phone.press(auth.email.submit);
  await phone.fill(auth.code.label, '123456');
  await phone.press(auth.signIn);
  await phone.see('Mistake.zip');
  await phone.back();
  await phone.see(home.title);
}

async function saveASharedPhotoInAFolder({ owner, phone }: Scene) {
  const { body: holiday } = await owner.post('/folders', { name: 'Holiday', parentId: null });
  await phone.share('Beach.jpg', 'image/jpeg', randomBytes(999));
  await phone.press(inbox.places.folder);
  await phone.press('Holiday');
  await phone.press(inbox.saveHere);
  await phone.gone(inbox.title);
  await phone.see('Beach.jpg');
  await expect
    .poll(() => itemsOf(owner, '/files/recent'))
    .toMatchObject([{ name: 'Beach.jpg', folderId: holiday.id }]);
}

async function setUpTheVaultAndFetchInvoices({ server, owner, phone }: Scene) {
  await phone.follow('/connectors/connect/demo-telecom');
  await phone.fill(vault.master.label, MASTER_PASSWORD);
  await phone.fill(vault.master.repeat, MASTER_PASSWORD);
  await phone.press(vault.setUp.submit);
  await phone.fill('Login', 'customer');
  await phone.fill('Password', 'demo');
  await phone.press(connectors.form.connect);
  await phone.see(connectors.seeDocuments);
  await server.context.runs.idle();
  expect(await itemsOf(owner, '/papers')).toHaveLength(6);
}

async function fileABillOfflineAndWorkOvernight({ server, owner, phone }: Scene) {
  const [name, bill] = ['Facture d’été.pdf', randomBytes(999)];
  await phone.share(name, 'application/pdf', bill);
  await phone.launch({ online: false });
  await phone.press(inbox.savePapers.one);
  await phone.gone(inbox.title);
  await phone.see('Demo Telecom');

  await server.advance(DAY);
  await phone.runInBackground();
  await server.context.runs.idle();
  const { id } = (await itemsOf(owner, '/files/recent')).find((file) => file.name === name);
  expect((await owner.get(`/files/${id}/content`)).bytes).toEqual(bill);
  expect(await itemsOf(owner, '/papers')).toContainEqual(expect.objectContaining({ fileId: id }));
  expect(await itemsOf(owner, '/connectors/accounts')).toMatchObject([
    { state: 'ok', lastRunAt: new Date(server.clock.now()).toISOString() },
  ]);
  expect(Object.keys(phone.tables.files).join()).not.toMatch(/Inbox|whole/);
}

async function unlockTheVaultAndImportALogin({ phone }: Scene) {
  await phone.launch();
  await phone.see(home.title);
  await phone.follow('/pass/import');
  await phone.fill(vault.master.label, MASTER_PASSWORD);
  await phone.press(vault.unlock.submit);
  const csv = 'name,url,username,password\nCrédit Agricole,https://example.org,léa,s3cret\n';
  await phone.willPick('From Excel.csv', Buffer.from(csv, 'latin1'));
  await phone.press(vault.import.choose);
  await phone.press(vault.import.submit.one.replace('%{count}', '1'));
  await phone.press(common.done);
  await phone.see('Crédit Agricole');
  expect(JSON.stringify(phone.tables.storage)).not.toMatch(/Agricole|Demo Telecom|owner@/);
}

/** A screen that needs what only browsers have would throw here. */
async function openTheKeyboardOnEachScreen({ phone }: Scene) {
  for (const file of await routeFiles()) {
    if (/[[+]|^auth/.test(file)) continue;
    await phone.follow(`/${file.replace(/\(tabs\)\/|index$/g, '')}`);
    await phone.expectRoomForKeyboard(file);
    await phone.back();
  }
}

test.skipIf(!hasHermes)(
  'the Android bundle works under Hermes',
  { timeout: 8 * MINUTE },
  async () => {
    const server = await startApp();
    const scene = { server, owner: await server.signIn(), phone: await installOnAndroid(server) };
    await signInAndDeclineAShare(scene);
    await saveASharedPhotoInAFolder(scene);
    await setUpTheVaultAndFetchInvoices(scene);
    await fileABillOfflineAndWorkOvernight(scene);
    await unlockTheVaultAndImportALogin(scene);
    await openTheKeyboardOnEachScreen(scene);
  }
);
