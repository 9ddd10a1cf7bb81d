import { MiB } from '@docvault/protocol';
import { randomBytes } from 'node:crypto';
import { mkdir, readFile, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp, type Phone } from './support/app';
import { scratchFolder } from '../apps/server/test/support/server';
import { share } from '../apps/server/test/support/sharing';

const picture = () => readFile(new URL('../apps/mobile/assets/icon.png', import.meta.url));

async function openDrive() {
  const server = await startApp();
  const phone = await (await openPhone(server)).signIn();
  await phone.tab('Drive');
  await phone.see('No files yet');
  return { server, phone, owner: await server.signIn() };
}

async function upload(phone: Phone, from: string, name: string, mimeType: string, buffer: Buffer) {
  await phone.press('Add to Drive');
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.press(from)]);
  await chooser.setFiles({ name, mimeType, buffer });
}

describe.skipIf(!hasBrowser)('Drive', () => {
  test('check 2: a 3 MB PDF appears as synced, then is renamed, moved, deleted and restored', async () => {
    const { phone, owner } = await openDrive();
    const bytes = randomBytes(3 * MiB);
    await upload(phone, 'Upload files', 'lease.pdf', 'application/pdf', bytes);
    await phone.see(/3\sMB · .+ · Synced/);
    await phone.see(/3\sMB of 5\sGB used/);
    expect((await owner.get('/me')).body.usedBytes).toBe(3 * MiB);
    const [{ id }] = (await owner.get('/files')).body.items;
    expect((await owner.get(`/files/${id}/content`)).bytes.equals(bytes)).toBe(true);
    await phone.expectAccessible();

    await owner.post('/folders', { name: 'Flat' });
    await phone.see('Flat');
    await phone.press('Actions for lease.pdf');
    await phone.press('Rename');
    const field = phone.page.locator('input:focus');
    await field.pressSequentially('Bail');
    expect(await field.inputValue()).toBe('Bail.pdf');
    await phone.fill('Name', 'a/b');
    await phone.press('Save');
    await phone.see('no “/”');
    await phone.fill('Name', 'Bail signé.pdf');
    await phone.press('Save');
    await phone.press('Actions for Bail signé.pdf');
    await phone.press('Move');
    await phone.see('Move here');
    await phone.press(/^Flat/);
    await phone.press('Move here');
    await phone.see('Moved');

    await phone.press('Search by name');
    await phone.fill('Search all folders', 'signe');
    await phone.see('Drive › Flat');
    await phone.press('Actions for Bail signé.pdf');
    await phone.press('Delete');
    await phone.press('Move to the trash');
    await phone.see('No name matches');
    await phone.press('Close the search');
    await phone.press('Trash');
    await phone.see(/3\sMB · Deleted/);
    await phone.press('Actions for Bail signé.pdf');
    await phone.press('Restore');
    await phone.see('The trash is empty');
    await phone.press('Back');
    await phone.press(/^Flat/);
    await phone.press(/^Bail signé/);
    const [opened] = await Promise.all([
      phone.context.waitForEvent('request', (request) => request.url().includes('/content/')),
      phone.press('Open or download'),
    ]);
    expect(Buffer.from(await (await fetch(opened.url())).arrayBuffer()).equals(bytes)).toBe(true);
  });

  test('check 3: a photo added offline is pending, survives a reload, syncs and previews', async () => {
    const { phone, owner } = await openDrive();
    const bytes = await picture();
    await phone.context.setOffline(true);
    await upload(phone, 'Upload photos or videos', 'beach.png', 'image/png', bytes);
    await phone.see(/KB · Pending/);
    await phone.press('Sync status: 1 waiting');
    await phone.see(phone.text.sync.noNetwork.message);
    await phone.expectAccessible();

    // The page itself comes from the server, so only the API stays out of reach.
    await phone.context.route(/^(?!.*\/app\/)/, (route) => route.abort());
    await phone.context.setOffline(false);
    await phone.page.reload();
    await phone.see(/KB · Pending/);
    expect((await owner.get('/files')).body.items).toEqual([]);

    await phone.context.setOffline(true);
    await phone.context.unrouteAll();
    await phone.context.setOffline(false);
    await phone.see(/· Synced/);
    const [{ id }] = (await owner.get('/files')).body.items;
    expect((await owner.get(`/files/${id}/content`)).bytes.equals(bytes)).toBe(true);

    await phone.context.route(/\/content\//, (route) => route.abort(), { times: 1 });
    await phone.press(/^beach\.png/);
    await phone.see('Check your connection');
    await phone.press('Try again');
    const image = phone.page.locator('img[alt="beach.png"]');
    await expect.poll(() => image.evaluate((shown) => shown.naturalWidth)).toBeGreaterThan(0);

    await phone.press('Actions for beach.png');
    await phone.press('Move');
    await phone.see('Move here');
    await owner.delete(`/files/${id}`);
    await phone.see('This item was deleted elsewhere');
    await phone.press('Back');
    await phone.see('is in the trash');
    await phone.screenshot('file-gone');
  });

  test('a dropped folder arrives whole, and picking it again replaces what changed', async () => {
    const { phone, owner } = await openDrive();
    const folder = path.join(await scratchFolder(), 'House');
    const budget = path.join(folder, 'Budget.txt');
    await mkdir(path.join(folder, 'Empty'), { recursive: true });
    for (const name of ['Budget.txt', 'Lease.txt', '.DS_Store'])
      await writeFile(path.join(folder, name), 'first');
    await utimes(budget, 0, new Date('2019-03-04T12:00:00Z'));
    const browser = await phone.context.newCDPSession(phone.page);
    const data = { items: [], files: [folder], dragOperationsMask: 1 };
    for (const type of ['dragEnter', 'dragOver', 'drop'] as const)
      await browser.send('Input.dispatchDragEvent', { type, x: 200, y: 400, data });
    await phone.see(/10\sB of 5\sGB used/);

    await writeFile(budget, 'later');
    await phone.press('Add to Drive');
    const choosing = phone.page.waitForEvent('filechooser');
    await phone.press('Upload a folder');
    await (await choosing).setFiles(folder);
    await phone.see('“Budget.txt” already exists');
    await phone.screenshot('name-taken');
    const leave = "dispatchEvent(new Event('beforeunload', { cancelable: true }))";
    expect(await phone.page.evaluate(leave)).toBe(false);
    await phone.press('Replace');
    await phone.see('1 file is already here');
    expect(await phone.page.evaluate(leave)).toBe(true);
    await phone.press(/^House/);
    await phone.see('Empty');
    await phone.gone('.DS_Store');

    await phone.press('Actions for Budget.txt');
    await phone.press('Versions');
    await phone.see(/4 Mar 2019/);
    await phone.screenshot('versions');
    await phone.press(/^Actions for 4 Mar 2019/);
    await phone.press('Restore');
    await phone.see('What it replaced is now a version');
    const [house] = (await owner.get('/folders')).body.items;
    const { items } = (await owner.get(`/files?folderId=${house.id}`)).body;
    expect(new Set(items.map(({ sha256 }) => sha256)).size).toBe(1);

    await share(owner, 'folder', house, 'ana@example.org', 'editor');
    await share(owner, 'folder', house);
    await phone.press('Back');
    await phone.press('Actions for Budget.txt');
    await phone.press('Make a copy');
    await phone.see('Copied to Drive › House as “Budget (2).txt”');
    await phone.press('Actions for Budget.txt');
    await phone.press('Share');
    await phone.see('Through the folder “House”');
    await phone.see('Anyone with the link');
    await phone.screenshot('share-inherited');
    await phone.expectAccessible();
  });
});
