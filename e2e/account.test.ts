import { MINUTE } from '@docvault/protocol';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { TOTP } from 'otpauth';
import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp, type Phone } from './support/app';
import { deleteAccount } from '../apps/server/test/support/account';
import { replaceFile, startUpload, uploadFile } from '../apps/server/test/support/drive';
import { hasPrograms } from '../apps/server/test/support/programs';

async function submitSecondFactor(phone: Phone, code: string) {
  await phone.fill('Two-factor code', code);
  await Promise.all([phone.page.waitForResponse('**/auth/verify'), phone.press('Sign in')]);
}

describe.skipIf(!hasBrowser)('the account', () => {
  test('check 1: a code opens an empty Home, and reopening the app asks for nothing', async () => {
    const phone = await openPhone(await startApp());
    await phone.fill('E-mail address', 'owner@example');
    await phone.press('Send me a code');
    await phone.see('Enter an address such as name@example.org.');
    await phone.expectAccessible();

    await phone.fill('E-mail address', ' Owner@Example.org ');
    await phone.press('Send me a code');
    await phone.see('The code is 123456.');
    await phone.fill('6-digit code', '654321');
    await phone.press('Sign in');
    await phone.see('This code is wrong or has expired.');
    await phone.fill('6-digit code', '123 456');
    await phone.press('Sign in');
    for (const state of ['No bank connected', 'No new invoices', 'No files yet'])
      await phone.see(state);
    await phone.expectAccessible();

    await phone.page.emulateMedia({ colorScheme: 'dark' });
    const title = phone.page.getByRole('heading', { name: 'At a glance' });
    await expect
      .poll(() => title.evaluate((node) => getComputedStyle(node).color))
      .toBe('rgb(230, 230, 230)');

    await phone.page.goto('about:blank');
    const [refresh] = await Promise.all([
      phone.page.waitForResponse('**/auth/refresh'),
      phone.go(),
    ]);
    expect(refresh.status()).toBe(200);
    await phone.see('No new invoices');
    expect(await phone.page.getByLabel('E-mail address').count()).toBe(0);
  });

  test('check 10: five wrong two-factor codes lock sign-in for 15 minutes', async () => {
    const server = await startApp();
    const first = await (await openPhone(server)).signIn();
    await first.press('Settings');
    await first.press(/^Two-factor authentication/);
    await first.press('Set up');
    const secret = await first.page.getByText(/^([A-Z2-7]{4} ){7}[A-Z2-7]{4}$/).innerText();
    const authenticator = new TOTP({ secret: secret.replaceAll(' ', '') });
    await first.expectAccessible();
    await first.fill('Two-factor code', authenticator.generate({ timestamp: server.clock.now() }));
    await first.press('Turn on');
    const unsaved = await first.page.getByText(/^[\da-f]{4}-/).innerText();
    await first.screenshot('recovery-codes');
    await first.page.goBack();
    await first.press(/^Two-factor authentication/);
    await first.see(unsaved);
    await first.press('Back');
    await first.see('Leave without saving the codes?');
    await first.press('Leave');

    await first.press(/^Two-factor authentication/);
    await server.advance(MINUTE);
    await first.fill('Two-factor code', authenticator.generate({ timestamp: server.clock.now() }));
    await first.screenshot('two-factor-on');
    await first.press('Make new recovery codes');
    const [file] = await Promise.all([
      first.page.waitForEvent('download'),
      first.press('Save as a file'),
    ]);
    const codes = readFileSync(await file.path(), 'utf8').split('\n');
    expect(codes.filter((code) => !unsaved.includes(code))).toHaveLength(10);
    await first.press('I have saved them');

    const second = await openPhone(server);
    await second.enterCode();
    for (let wrong = 1; wrong < 5; wrong++) {
      await submitSecondFactor(second, '00000');
      await second.see('This code is wrong or was already used.');
    }
    await submitSecondFactor(second, '00000');
    await second.page.clock.setFixedTime(server.clock.now());
    await second.see('Try again in 15:00.');
    expect(await second.page.getByRole('button', { name: 'Send me a code' }).isDisabled()).toBe(
      true
    );

    await server.advance(14 * MINUTE);
    await second.page.reload();
    await second.enterCode();
    await second.see('Sign-in is locked');

    await server.advance(MINUTE);
    await second.page.clock.setFixedTime(server.clock.now());
    await second.enterCode();
    await second.press('Use a recovery code');
    await second.fill('Recovery code', codes[0]);
    await second.press('Sign in');
    await second.see('At a glance');

    await first.press(/^Two-factor authentication/);
    await first.fill('Two-factor code', authenticator.generate({ timestamp: server.clock.now() }));
    await first.press('Turn off');
    await first.see('Two-factor is off');
  });

  test('check 12: deleting the account signs out, and signing in again is refused', async () => {
    const server = await startApp();
    const owner = await server.signIn();
    await uploadFile(owner, 'Lease.pdf', Buffer.from('A lease'));
    const phone = await (await openPhone(server)).signIn();
    await phone.see('Lease.pdf');
    await phone.press('Settings');
    await phone.press('Delete account');
    await phone.press('Send me a code');
    await phone.fill('6-digit code', '654321');
    await phone.press('Delete my account');
    await phone.press('Delete for good');
    await phone.see('This code is wrong or has expired.');
    await phone.fill('6-digit code', '123456');
    await phone.press('Delete my account');
    await phone.press('Delete for good');

    await phone.see('Your papers, in your own hands');
    await phone.enterCode();
    await phone.see('This account was deleted.');
    expect((await owner.get('/files')).code).toBe('accountDeleted');
  });

  test.skipIf(!hasPrograms('unzip'))(
    'Settings exports, signs out and changes language',
    async () => {
      const server = await startApp();
      const otherDevice = await server.signIn();
      const lease = await uploadFile(otherDevice, 'Lease.pdf', Buffer.alloc(512));
      await replaceFile(otherDevice, lease, Buffer.alloc(1536, 'a'));
      await startUpload(otherDevice, 'Unfinished.pdf', 1024);
      const phone = await (await openPhone(server, { colorScheme: 'dark' })).signIn();
      await phone.press('Settings');
      await phone.see('3 KB of 5 GB used');
      await phone.press('Manage storage');
      await phone.screenshot('storage');
      for (const part of [/^Earlier versions/, /^Reserved room/]) {
        await phone.press(part);
        await phone.press('Free the room');
      }
      await phone.see('1.5 KB of 5 GB used');
      await phone.press('Back');
      await phone.expectAccessible();

      await phone.press('Export my data');
      const [zip] = await Promise.all([
        phone.page.waitForEvent('download'),
        phone.press('Download'),
      ]);
      expect(String(spawnSync('unzip', ['-l', await zip.path()]).stdout)).toContain('Lease.pdf');

      await phone.press('Sign out other devices');
      await phone.press('Sign them out');
      await phone.see('Your other devices are signed out');
      expect((await otherDevice.get('/me')).status).toBe(401);

      await phone.press(/^Language/);
      await phone.page.getByRole('radio', { name: 'Français' }).click();
      await phone.see('1,5 Ko sur 5 Go');
      await phone.press('Se déconnecter');
      await phone.see('Se déconnecter de cet appareil');
      await phone.press('Se déconnecter');
      await phone.see('Vos papiers, entre vos mains');
      await phone.go('/settings');
      await phone.see('Vos papiers, entre vos mains');
    }
  );

  test('a link outlasts signing in, tabs follow each other, and a deleted account can be erased', async () => {
    const server = await startApp();
    const phone = await openPhone(server);
    await phone.go('/settings');
    await phone.enterCode('ana@example.org');
    await phone.see('Manage storage');
    const tab = await phone.context.newPage();
    await tab.goto(`${server.url}/app/settings`);
    await tab.getByText('ana@example.org').waitFor();

    await phone.press('Sign out');
    await phone.see('Sign out of this device?');
    await phone.press('Sign out');
    await tab.getByLabel('E-mail address').waitFor();
    await phone.signIn('ben@example.org');
    await tab.getByRole('button', { name: 'Settings' }).click();
    await tab.getByText('ben@example.org').waitFor();
    await tab.close();

    await deleteAccount(await server.signIn('ben@example.org'));
    await phone.see('This account was deleted.');
    await phone.screenshot('account-deleted');
    await phone.press('Erase from this device');
    await phone.press('Erase');
    await phone.see('Erased from this device');
    await phone.gone('is still on this device');
  });

  test('signing out warns of unsent work, and cancelling keeps it', async () => {
    const phone = await (await openPhone(await startApp())).signIn();
    await phone.tab('Drive');
    await phone.see('No files yet');
    await phone.context.setOffline(true);
    await phone.press('Add to Drive');
    const [chooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      phone.press('Upload files'),
    ]);
    await chooser.setFiles({
      name: 'Lease.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from('A lease'),
    });
    await phone.see('Lease.txt');

    await phone.press('Settings');
    await phone.press('Sign out');
    await phone.see('1 change has not reached your server.');
    await phone.press('Cancel');
    await phone.context.setOffline(false);
    await phone.see('7 B of 5 GB used');
  });
});
