import { SECOND } from '@docvault/protocol';
import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp, type Phone } from './support/app';
import { createFolder, namesAt, uploadFile } from '../apps/server/test/support/drive';
import { textPdf } from '../apps/server/test/support/pdfs';
import { photo } from '../apps/server/test/support/pictures';
import { unzipped } from '../apps/server/test/support/unzip';

/** Waits for a picture that is larger than a thumbnail. */
const seePicture = ({ page }: Phone, name: string) =>
  expect
    .poll(() => page.locator(`img[alt="${name}"]`).evaluate((shown) => shown.naturalHeight))
    .toBeGreaterThan(256);

async function swipeLeft({ page: { mouse } }: Phone) {
  await mouse.move(320, 400);
  await mouse.down();
  await mouse.move(60, 400, { steps: 8 });
  await mouse.up();
}

describe.skipIf(!hasBrowser)('errands in Drive', () => {
  test('documents are found by their text, checked, sent, and kept for when there is no server', async () => {
    const server = await startApp();
    const owner = await server.signIn();
    const { id: folderId } = await createFolder(owner, 'Work');
    for (const month of ['April', 'May']) {
      const pdf = await textPdf(
        [
          `Salary for ${month}`,
          'Paid by transfer to your usual bank account, after tax and contributions',
        ],
        { pages: 2 }
      );
      await uploadFile(owner, `${month}.pdf`, pdf, { folderId });
      await server.advance(SECOND);
    }
    expect((await owner.get('/search?q=salary')).body.items).toHaveLength(2);
    const phone = await (await openPhone(server)).signIn();

    await phone.press('Search everything');
    await phone.fill('Search everything', 'salary');
    await phone.press(/^May\.pdf.*Drive › Work/s);
    await seePicture(phone, 'Page 1 of May.pdf');
    await phone.press('Next page');
    await seePicture(phone, 'Page 2 of May.pdf');
    await phone.expectAccessible();
    await swipeLeft(phone);
    await seePicture(phone, 'Page 1 of April.pdf');
    await phone.press('Back');
    await phone.press('Select');
    await phone.press('Select all');
    await phone.expectAccessible();
    await phone.press('Send');
    const [zip] = await Promise.all([
      phone.page.waitForEvent('download'),
      phone.press('Download a ZIP'),
    ]);
    expect((await unzipped(await readFile(await zip.path()))).names()).toEqual([
      'April.pdf',
      'May.pdf',
    ]);

    await phone.press('More');
    await phone.press('Keep on this device');
    await phone.see('Ready to open with no network');
    await expect
      .poll(() =>
        phone.page.evaluate(
          'navigator.serviceWorker.ready.then(() => caches.match("/app")).then(Boolean)'
        )
      )
      .toBe(true);
    await server.stop();
    await phone.go('/files/kept');
    await phone.press(/^April\.pdf/);
    await phone.press('Next page');
    await seePicture(phone, 'Page 2 of April.pdf');
  });

  test('photos swipe to the next, and several are deleted, undone and restored together', async () => {
    const server = await startApp();
    const owner = await server.signIn();
    for (const [name, mime] of [
      ['a.jpg', 'image/jpeg'],
      ['b.heic', 'image/heic'],
    ])
      await uploadFile(owner, name, await photo(), { mime });
    const phone = await (await openPhone(server)).signIn();
    await phone.tab('Drive');
    await phone.press('All photos');
    await phone.press('a.jpg');
    await seePicture(phone, 'a.jpg');
    await swipeLeft(phone);
    await seePicture(phone, 'b.heic');
    await phone.press('Back');

    async function deleteAll() {
      await phone.page.getByRole('button', { name: 'a.jpg', exact: true }).hover();
      await phone.page.mouse.down();
      await phone.see('1 selected');
      await phone.page.mouse.up();
      await phone.press('Select all');
      await phone.press('Delete');
      await phone.press('Move to the trash');
      await phone.see('No photos here');
    }
    await deleteAll();
    await phone.press('Undo');
    await phone.see('2 items restored');
    await deleteAll();
    await phone.go('/files/trash');
    await phone.press('Select');
    await phone.press('Select all');
    await phone.press('Restore');
    await phone.see('The trash is empty');
    expect(await namesAt(owner, '/files')).toEqual(['a.jpg', 'b.heic']);
  });
});
