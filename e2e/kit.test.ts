import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp } from './support/app';
import { createFolder, uploadFile } from '../apps/server/test/support/drive';

const LONG =
  'Attestation de responsabilité civile pour la résidence principale, exemplaire 2026.txt';

describe.skipIf(!hasBrowser)('The shared kit', () => {
  test('lists survive being covered, a double tap opens one level, and long names keep their end', async () => {
    const server = await startApp();
    const owner = await server.signIn();
    const upload = (name: string, folderId?: string) =>
      uploadFile(owner, name, Buffer.from(name), { folderId });
    const outer = await createFolder(owner, 'Outer');
    const middle = await createFolder(owner, 'Middle', outer.id);
    await createFolder(owner, 'Inner', middle.id);
    await upload(LONG, middle.id);
    for (let count = 100; count < 220; count++) await upload(`scan ${count}.txt`, middle.id);
    for (const [name, type] of [
      ['Passport.txt', 'identity'],
      ['Water.txt', 'invoice'],
    ])
      await owner.post('/papers', { fileId: (await upload(name)).id, type });
    const phone = await (await openPhone(server)).signIn();
    const { page, text } = phone;
    const row = (name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });

    await phone.tab('Drive');
    await phone.press(/^Outer/);
    await row('Middle').dblclick({ delay: 30 });
    await phone.see(/^….*2026\.txt$/);
    await phone.screenshot('long-name');
    expect(page.url()).toContain(middle.id);

    await page.mouse.move(100, 500);
    await page.mouse.wheel(0, 6000);
    await row('scan 178').hover();
    const place = await row('scan 178').boundingBox();
    await row('scan 178').click();
    await page.getByRole('heading', { name: 'scan 178.txt' }).first().waitFor();
    await upload('scan 999.txt', middle.id);
    await phone.press(text.common.back);
    await expect.poll(() => row('scan 178').boundingBox()).toEqual(place);
    expect(await row('scan').count()).toBeLessThan(60);

    await phone.tab('Papers');
    await phone.press(text.papers.types.identity);
    await row('Water').waitFor({ state: 'detached' });
    await row('Passport').click();
    await phone.press(text.common.delete);
    await page.getByRole('dialog').getByRole('button').first().click();
    await phone.press(text.papers.filter.clear);
    await row('Water').click();
    await page.getByRole('heading', { name: /Water/ }).waitFor();
  });
});
