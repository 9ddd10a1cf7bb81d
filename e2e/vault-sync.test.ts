import { cp, rm } from 'node:fs/promises';
import { describe, test } from 'vitest';

import { hasBrowser, openPhone, startApp, type Phone } from './support/app';
import {
  addLogin,
  fillLogin,
  MASTER_PASSWORD,
  openVaultSetting,
  setUpVault,
  unlockVault,
} from './support/vault';
import { scratchFolder } from '../apps/server/test/support/server';

const NEW_PASSWORD = 'falaise violon cerise horizon';

async function twoPhones() {
  const server = await startApp();
  const [first, second] = await Promise.all([openPhone(server), openPhone(server)]);
  await (await first.signIn()).tab('Pass');
  await setUpVault(first);
  await (await second.signIn()).tab('Pass');
  await unlockVault(second);
  await addLogin(first, { name: 'Bank', username: 'original' });
  await second.see('original');
  return { server, first, second };
}

async function changeUsername(phone: Phone, username: string) {
  await phone.press(/^Bank/);
  await phone.press('Edit');
  await fillLogin(phone, { username });
  await phone.press('Save');
  await phone.gone('Edit login');
  await phone.press('Back');
}

describe.skipIf(!hasBrowser)('Pass in two browsers', () => {
  test('a login reaches the other, offline edits keep both, and a password change loses nothing', async () => {
    const { first, second } = await twoPhones();
    const both = [first, second];
    for (const { context } of both) await context.setOffline(true);
    await Promise.all([changeUsername(first, 'from-first'), changeUsername(second, 'from-second')]);
    await second.see('Not synced yet');
    for (const { context } of both) await context.setOffline(false);
    for (const phone of both)
      for (const words of [
        'from-first',
        'from-second',
        'Bank (conflict)',
        'changed on two devices',
      ])
        await phone.see(words);

    await second.context.setOffline(true);
    await addLogin(second, { name: 'Saved meanwhile' });
    await openVaultSetting(first, 'Change master password');
    await first.fill('Current master password', MASTER_PASSWORD);
    await first.fill('New master password', NEW_PASSWORD);
    await first.fill('Type it again', NEW_PASSWORD);
    await first.press('Change password');
    await first.see('Master password changed');
    await first.press('Back');

    await second.context.setOffline(false);
    await second.press('Enter the new password');
    await second.fill('New master password', NEW_PASSWORD);
    await second.press('Continue');
    await second.press('Done');
    for (const phone of both)
      for (const words of ['from-first', 'from-second', 'Saved meanwhile']) await phone.see(words);

    await second.press('Compare them');
    await second.see('This is where they differ');
    await second.expectAccessible();
    await second.screenshot('vault-compare');
    const [kept, dropped] = (
      await second.page
        .getByText(/^from-/)
        .filter({ visible: true })
        .allTextContents()
    ).reverse();
    await second.press('Keep the second');
    await second.press('Delete');
    for (const words of [dropped, 'Bank (conflict)']) await first.gone(words);
    await first.see(kept);
  });

  test('an older copy and damaged logins on the server are mended, and a reset elsewhere loses nothing', async () => {
    const { server, first, second } = await twoPhones();
    const backup = await scratchFolder();
    await server.restart(() => cp(server.dataDir, backup, { recursive: true }));
    await second.context.setOffline(true);
    await addLogin(first, { name: 'After the backup' });
    await first.gone('Not synced yet');
    await server.restart(async () => {
      await rm(server.dataDir, { recursive: true });
      await cp(backup, server.dataDir, { recursive: true });
    });

    await first.see('The server has an older vault');
    await first.press('See what to do');
    await first.expectAccessible();
    await first.press('Restore from this device');
    await first.press('Done');
    await second.context.setOffline(false);
    await second.see('After the backup');

    await server.context.db.deleteFrom('vaultItems').execute();
    await first.press('Lock now');
    await unlockVault(first);
    await first.see('2 logins are damaged on the server');
    await first.press('Restore from this device');
    await first.gone('Damaged');

    await first.press('Lock now');
    await first.press('Forgot your master password?');
    await first.press('Send me a code');
    await first.fill('6-digit code', '123456');
    await first.press('Erase my vault');
    await second.see('The server has no vault');
    await setUpVault(first, NEW_PASSWORD);
    await first.see('No logins yet');

    await second.press('Enter the new password');
    await second.fill('New master password', NEW_PASSWORD);
    await second.press('Continue');
    await second.see('Your vault was reset elsewhere');
    await second.press('Switch and copy my logins');
    await second.see('whoever chose its password can read them');
    await second.press('Yes, copy my logins');
    await first.see('After the backup');
  });
});
