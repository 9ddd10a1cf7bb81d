import { MINUTE, rcloneCommand } from '@docvault/protocol';
import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp } from './support/app';
import { davClient } from '../apps/server/test/support/dav';

test.runIf(hasBrowser)('a computer is connected, its changes show, and it is revoked', async () => {
  const server = await startApp();
  const phone = await openPhone(server);
  await phone.signIn();
  const user = await server.signIn();
  const totp = new TOTP({ secret: (await user.post('/me/totp')).body.secret });
  await user.post('/me/totp/confirm', { code: totp.generate({ timestamp: server.clock.now() }) });
  await server.advance(MINUTE);
  async function copied(button: string) {
    await phone.page.evaluate(() => navigator.clipboard.writeText(''));
    await phone.press(button);
    const read = () => phone.page.evaluate(() => navigator.clipboard.readText());
    await expect.poll(read).not.toBe('');
    return read();
  }

  await phone.go('/settings');
  await phone.press('Connect a computer');
  await phone.see(`${server.url}/dav/`);
  await phone.press('New app password');
  await phone.fill('Name of the computer', 'Study laptop');
  await phone.press('Make the password');
  await phone.see(phone.text.errors.totpRequired);
  await phone.fill('Two-factor code', totp.generate({ timestamp: server.clock.now() }));
  await phone.press('Make the password');
  const password = await copied('Copy the password');
  expect(await copied('Copy the command')).toBe(rcloneCommand(server.url, user.email, password));
  await phone.expectAccessible();
  await phone.press('Done');
  await phone.see('Not used yet');
  const computer = davClient(server.url, user.email, password);
  await computer.put('Lease.txt', 'signed');
  await phone.see(/^Used /);

  await phone.go('/drive');
  await phone.see('Lease.txt');
  await computer.move('Lease.txt', 'Contract.txt');
  await phone.see('Contract.txt');
  await computer.put('Keys.txt', 'two');
  await phone.see('Keys.txt');
  await computer.send('DELETE', 'Contract.txt');
  await phone.gone('Contract.txt');

  await phone.go('/settings/computers');
  await phone.press('Revoke Study laptop');
  await phone.press('Revoke');
  await phone.see('None yet.');
  expect((await computer.find('')).status).toBe(401);
});
