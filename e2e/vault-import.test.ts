import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp, type Phone } from './support/app';
import {
  fillLogin,
  MASTER_PASSWORD,
  openVaultSetting,
  setUpVault,
  unlockVault,
} from './support/vault';

const EXPORT = [
  'name,url,username,password,note',
  'Bank,https://bank.example,me, spaced ,',
  'Mail,https://mail.example,me,secret,',
  'Mail,https://mail.example,me,secret,',
  'Alarm,,,1.23457E+15,',
].join('\r\n');

async function choose(phone: Phone, contents: string) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.press('Choose a file'),
  ]);
  await chooser.setFiles({
    name: 'Passwords.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(contents),
  });
}

describe.skipIf(!hasBrowser)('Moving into Pass', () => {
  test('logins are imported once, and then outlast a reload, a lost network and a reset', async () => {
    const phone = await (await openPhone(await startApp())).signIn();
    const { page } = phone;
    const clipboard = () => page.evaluate('navigator.clipboard.readText()');
    await phone.tab('Pass');
    await setUpVault(phone);

    await phone.press('Import logins');
    await choose(phone, '{"encrypted":true}');
    await phone.see('This file is encrypted');
    await phone.screenshot('import-choose');
    await choose(phone, EXPORT);
    await phone.see('Entry 5 · Alarm');
    await phone.expectAccessible();
    await phone.screenshot('import-review');
    await phone.press('Import 2 logins');
    await phone.see('Now delete the file');
    await phone.press('Done');
    await openVaultSetting(phone, 'Import logins');
    await choose(phone, EXPORT);
    await phone.see('Nothing new to import');
    await phone.press('Done');

    await phone.press('Copy the password of Bank');
    await expect.poll(clipboard).toBe(' spaced ');
    await phone.press('Add a login');
    await fillLogin(phone, { name: 'Forum', password: 'not saved yet' });
    await phone.expectAccessible();
    page.once('dialog', (leaving) => leaving.accept());
    await page.clock.setSystemTime(Date.now() + 61_000);
    await phone.go('/pass');
    await unlockVault(phone);
    await expect.poll(clipboard).toBe('');
    await phone.see('A login was not saved');
    await phone.screenshot('vault-draft');
    await phone.press('Continue');
    expect(await page.getByLabel('Password', { exact: true }).inputValue()).toBe('not saved yet');
    await phone.press('Save');
    await phone.see('Forum');
    await phone.gone('A login was not saved');

    await phone.context.setOffline(true);
    await openVaultSetting(phone, 'Export logins');
    await phone.fill('Master password', MASTER_PASSWORD);
    await phone.press('Export');
    await phone.see('could not sync just now');
    await phone.press('Cancel');
    await phone.press('Back');
    await phone.context.setOffline(false);

    await phone.press('Reset vault');
    await phone.press('Send me a code');
    await phone.fill('6-digit code', '123456');
    await phone.press('Erase my vault');
    await phone.see('This device still has 3 logins');
    await phone.screenshot('vault-carry-over');
    for (const label of ['New master password', 'Type it again'])
      await phone.fill(label, 'another long password');
    await phone.press('Carry my logins over');
    for (const name of ['Bank', 'Mail', 'Forum']) await phone.see(name);
    await phone.gone('Not synced yet');
  });
});
