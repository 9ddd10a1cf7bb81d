import { MINUTE } from '@docvault/protocol';
import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp, type Phone } from './support/app';
import {
  addLogin,
  fillLogin,
  MASTER_PASSWORD,
  openVaultSetting,
  setUpVault,
  unlockVault,
} from './support/vault';
import { everyByteUnder } from '../apps/server/test/support/server';

async function openPass(server: { url: string }) {
  const phone = await (await openPhone(server)).signIn();
  await phone.tab('Pass');
  return phone;
}

const setVisibility = ({ page }: Phone, state: 'hidden' | 'visible') =>
  page.evaluate(`
    Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));`);

const clipboard = ({ page }: Phone) => page.evaluate<string>('navigator.clipboard.readText()');

/** Every string in the props and hook state of both of React's trees. */
const stringsInReact = ({ page }: Phone) =>
  page.evaluate<string>(`{
    const root = document.getElementById('root');
    const seen = new Set([root[Object.keys(root).find((key) => key.startsWith('__reactContainer'))]]);
    for (const value of seen)
      if (typeof value === 'object' && value && !(value instanceof EventTarget))
        for (const part of value instanceof Map || value instanceof Set
          ? value.values()
          : Object.values(Object.getOwnPropertyDescriptors(value)).map((each) => each.value))
          seen.add(part);
    [...seen].filter((value) => typeof value === 'string').join('\\n');
  }`);

describe.skipIf(!hasBrowser)('Pass', () => {
  test('check 4: a generated password is saved and listed, and only ciphertext is stored', async () => {
    const server = await startApp();
    const phone = await openPass(server);
    const { page, text } = phone;
    await phone.see('A lost master password cannot be recovered');
    await phone.fill('Master password', 'password123');
    await phone.see(/Very weak/);
    await phone.press('Create my vault');
    await phone.see('Use at least 12 characters.');
    await phone.fill('Master password', MASTER_PASSWORD);
    await phone.press('Create my vault');
    await phone.see('The two passwords are not the same.');
    await phone.expectAccessible();
    await setUpVault(phone);

    await phone.press('Add a login');
    const login = { name: 'Électricité', username: 'meter-4471', url: 'volts.example/login' };
    await fillLogin(phone, login);
    await phone.press('Generate a password');
    await phone.see('20 characters');
    const password = await page.getByTestId('password').innerText();
    expect(password).toMatch(/^(?=.*[A-Z])(?=.*[a-z])(?=.*\d)(?=.*[\W_]).{20}$/);
    await phone.press('Use this password');
    await phone.press('Save');
    await addLogin(phone, { name: 'Bookmarklet', url: 'data:text/html,hello' });
    await phone.gone('Not synced yet');

    const rows = await server.context.db.selectFrom('vaultItems').selectAll().execute();
    expect(rows).toHaveLength(2);
    const onServer = await everyByteUnder(server.dataDir);
    const inBrowser = JSON.stringify(await phone.context.storageState({ indexedDB: true }));
    expect(inBrowser).toContain(rows[0].id);
    for (const secret of [...Object.values(login), password, MASTER_PASSWORD]) {
      expect(onServer.includes(secret)).toBe(false);
      expect(inBrowser + server.printed.join()).not.toContain(secret);
    }

    await phone.press(/^Bookmarklet/);
    await phone.see('data:text/html,hello');
    expect(await page.getByRole('button', { name: 'Open website' }).count()).toBe(0);
    await phone.press('Delete');
    await phone.press('Delete');
    await phone.gone('Bookmarklet');

    await phone.fill('Search logins', 'gas');
    await phone.see('No login matches');
    await phone.fill('Search logins', 'electricite');
    await phone.press(/^Électricité/);
    expect(await page.locator('body').innerText()).not.toContain(password);
    await phone.press('Reveal');
    expect(await page.getByTestId('password').innerText()).toBe(password);
    await phone.expectAccessible();
    await page.evaluate('window.open = (url) => { window.opened = url }');
    await phone.press('Open website');
    expect(await page.evaluate('window.opened')).toBe('https://volts.example/login');
    await phone.press('Back');

    await openVaultSetting(phone, 'Export logins');
    await phone.fill('Master password', 'not the right one');
    await phone.press('Export');
    await phone.see(text.vault.errors.wrongPassword);
    await phone.fill('Master password', MASTER_PASSWORD);
    const [download] = await Promise.all([page.waitForEvent('download'), phone.press('Export')]);
    expect(JSON.parse(await readFile(await download.path(), 'utf8')).items).toMatchObject([
      { name: login.name, login: { username: login.username, password } },
    ]);
  });

  test('check 5, V2: the vault locks in the background, and opens while the server hangs', async () => {
    const phone = await openPass(await startApp());
    const { page, context } = phone;
    await setUpVault(phone);
    const login = { name: 'Library', username: 'reader-0042', password: 'quiet-please' };
    await addLogin(phone, login);

    await page.clock.install();
    await phone.press('Copy the password of Library');
    await expect.poll(() => clipboard(phone)).toBe(login.password);
    await page.clock.fastForward(MINUTE);
    await expect.poll(() => clipboard(phone)).toBe('');

    await phone.press(/^Library/);
    await phone.press('Edit');
    await phone.fill('Notes', 'half a thought');
    for (const minutes of [4, 6]) {
      expect(await stringsInReact(phone)).toContain('half a thought');
      await setVisibility(phone, 'hidden');
      await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * MINUTE);
      await setVisibility(phone, 'visible');
    }
    await phone.see('Your vault is locked');
    const left = (await page.content()) + (await stringsInReact(phone));
    expect(
      [...Object.values(login), 'half a thought'].filter((secret) => left.includes(secret))
    ).toEqual([]);

    await context.route(
      ({ pathname }) => !pathname.startsWith('/app'),
      () => {}
    );
    await phone.go('/pass');
    await unlockVault(phone);
    await phone.see(login.username);
  });
});
