import { DAY } from '@docvault/protocol';
import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { hasHermes } from './support/android/hermes';
import { installOnAndroid, type Android } from './support/android/phone';
import { startApp } from './support/app';
import { routeFiles } from './support/routes';
import { MASTER_PASSWORD } from './support/vault';
import { en } from '../apps/mobile/locales/en';

const { auth, connectors, home, inbox, vault } = en;
const PDF = 'application/pdf';
const counted = (text: string, count: number) => text.replace('%{count}', String(count));

async function signIn(phone: Android, server: { url: string }) {
  await phone.fill(auth.email.label, 'owner@example.org');
  await phone.fill(auth.server.label, server.url);
  await phone.press(auth.email.submit);
  await phone.fill(auth.code.label, '123456');
  await phone.press(auth.signIn);
  await phone.gone(auth.code.title);
}

describe.skipIf(!hasHermes)('the Android bundle, under Hermes', () => {
  test('sets up and unlocks the vault, and fetches invoices in front and in the background', async () => {
    const server = await startApp();
    const owner = await server.signIn();
    const phone = await installOnAndroid(server);
    await phone.launch();
    await signIn(phone, server);

    await phone.follow('/connectors/connect/demo-telecom');
    await phone.fill(vault.master.label, MASTER_PASSWORD);
    await phone.fill(vault.master.repeat, MASTER_PASSWORD);
    await phone.press(vault.setUp.submit);
    await phone.fill('Login', 'customer');
    await phone.fill('Password', 'demo');
    await phone.press(connectors.form.connect);
    await phone.see(connectors.seeDocuments);
    await expect.poll(async () => (await owner.get('/papers')).body.items).toHaveLength(6);
    await server.context.runs.idle();

    await phone.kill();
    await server.advance(DAY);
    await phone.runInBackground();
    await server.context.runs.idle();
    expect((await owner.get('/connectors/accounts')).body.items).toMatchObject([
      { state: 'ok', lastRunAt: new Date(server.clock.now()).toISOString() },
    ]);

    await phone.launch();
    await phone.see(home.title);
    await phone.follow('/pass/import');
    await phone.fill(vault.master.label, MASTER_PASSWORD);
    await phone.press(vault.unlock.submit);
    const csv = 'name,url,username,password\nCrédit Agricole,https://example.org,léa,s3cret\n';
    await phone.willPick('From Excel.csv', Buffer.from(csv, 'latin1'));
    await phone.press(vault.import.choose);
    await phone.press(counted(vault.import.submit.one, 1));
    await phone.press(en.common.done);
    await phone.see('Crédit Agricole');
    expect(JSON.stringify(phone.tables.storage)).not.toMatch(/Agricole|Demo Telecom|owner@/);

    // A screen that needs what only browsers have would throw here.
    for (const file of await routeFiles()) {
      if (/[[+]|^auth/.test(file)) continue;
      await phone.follow(`/${file.replace(/\(tabs\)\/|index$/g, '')}`);
      expect([file, await phone.showKeyboard(), await phone.hideKeyboard()]).toEqual([file, 1, 0]);
      await phone.back();
    }
  });

  test('files what other apps share: signed out, at a cold start with no network, and while open', async () => {
    const server = await startApp();
    const owner = await server.signIn();
    const phone = await installOnAndroid(server);
    const [bill, photo] = [randomBytes(999), randomBytes(999)];
    const stored = async (path: string) => (await owner.get(path)).body.items;

    await phone.launch();
    await phone.see(auth.email.title);
    await phone.share('Facture d’été.pdf', PDF, bill);
    await phone.see(inbox.signInFirst.one);
    await signIn(phone, server);
    await phone.see('Facture d’été.pdf');

    await phone.launch({ online: false });
    await phone.press(inbox.savePapers.one);
    await phone.gone(inbox.title);
    await phone.runInBackground();
    const [paper] = await stored('/papers');
    expect((await owner.get(`/files/${paper.fileId}/content`)).bytes).toEqual(bill);

    await phone.launch();
    await phone.see(home.title);
    await phone.share('Declined.zip', 'application/zip', photo);
    await phone.see(inbox.saveHere);
    await phone.back();
    await phone.see(home.title);

    const { body: holiday } = await owner.post('/folders', { name: 'Holiday', parentId: null });
    await phone.share('Beach.jpg', 'image/jpeg', photo);
    await phone.press(inbox.places.folder);
    await phone.press('Holiday');
    await phone.press(inbox.saveHere);
    await expect
      .poll(() => stored('/files/recent'))
      .toContainEqual(expect.objectContaining({ name: 'Beach.jpg', folderId: holiday.id }));
    await phone.gone(inbox.title);
    await phone.see('Beach.jpg');
    expect(await stored('/files/recent')).toHaveLength(2);
    await expect.poll(() => Object.values(phone.tables.files).filter(Boolean)).toEqual([]);
  });
});
