import { MiB } from '@docvault/protocol';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp, type Phone } from './support/app';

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
    await phone.press('Actions for Bail signé.pdf');
    await phone.press('Delete');
    await phone.press('Move to the trash');
    await phone.see('No name matches');
    await phone.press('Close the search');
    await phone.press('Trash');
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
    await phone.see('You can still browse');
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

    await phone.press(/^beach\.png/);
    const image = phone.page.locator('img[alt="beach.png"]');
    await expect.poll(() => image.evaluate((shown) => shown.naturalWidth)).toBeGreaterThan(0);
  });
});
