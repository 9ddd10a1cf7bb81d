import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp } from './support/app';
import { createFolder, namesAt, uploadFile } from '../apps/server/test/support/drive';
import { createNote, share } from '../apps/server/test/support/sharing';

describe.skipIf(!hasBrowser)('sharing', () => {
  test('check 9: a public link opens with no account, until it is revoked', async () => {
    const server = await startApp();
    const name = '<img src=x onerror=alert(1)> lease.pdf';
    await uploadFile(await server.signIn(), name, '%PDF-1.7', { mime: 'application/pdf' });
    const owner = await (await openPhone(server)).signIn();
    await owner.tab('Drive');
    await owner.press(`Actions for ${name}`);
    await owner.press('Share');
    await owner.fill('Invite by e-mail', 'not an address');
    await owner.press('Invite');
    await owner.see('Enter an address such as');
    await owner.fill('Invite by e-mail', 'ana@example.org');
    await owner.press('Invite');
    await owner.see('not signed in yet');
    await owner.press('Create link');
    await owner.press('Copy link');
    await owner.see('Link copied');
    const url = await owner.page.evaluate<string>('navigator.clipboard.readText()');
    await owner.screenshot('share');
    await owner.expectAccessible();

    const visitor = await openPhone(server);
    await visitor.page.goto(url);
    expect(await visitor.page.getByRole('heading').textContent()).toBe(name);
    await visitor.screenshot('link-file');
    await visitor.expectAccessible();
    const downloading = visitor.page.waitForEvent('download');
    await visitor.page.getByRole('link', { name: 'Download' }).click();
    expect(await (await downloading).failure()).toBeNull();

    await owner.press('Revoke link');
    await owner.press('Revoke');
    await owner.see('Link revoked');
    expect((await visitor.page.reload())?.status()).toBe(410);
    await visitor.see('no longer available');
    await visitor.screenshot('link-gone');
  });

  test('an invited editor adds, renames and trashes in a shared folder, until revoked or gone', async () => {
    const server = await startApp();
    const owner = await server.signIn();
    const folder = await createFolder(owner, 'Appartement');
    const inner = await createFolder(owner, 'Travaux', folder.id);
    await uploadFile(owner, 'devis.pdf', 'x', { folderId: inner.id, mime: 'application/pdf' });
    await uploadFile(owner, 'bail.pdf', 'x', { folderId: folder.id, mime: 'application/pdf' });
    const { id } = await share(owner, 'folder', folder, 'ana@example.org', 'editor');
    await share(owner, 'note', await createNote(owner, '', 'Déménagement'), 'ana@example.org');
    const ana = await openPhone(server, { colorScheme: 'dark', locale: 'fr-FR' });
    const { common, drive, sharing } = ana.text;
    const actionsFor = (name: string) => common.actionsFor.replace('%{name}', name);
    await ana.signIn('ana@example.org');
    await ana.tab(common.areas.notes);
    await ana.press(sharing.withMe.title);
    await ana.see('Appartement');
    await ana.screenshot('shared');
    await ana.press(/^Appartement/);
    await ana.press(/^Travaux/);

    await ana.press(common.add);
    const choosing = ana.page.waitForEvent('filechooser');
    await ana.press(drive.uploadFiles);
    const buffer = Buffer.from('plan');
    await (await choosing).setFiles({ name: 'plan.txt', mimeType: 'text/plain', buffer });
    await ana.press(actionsFor('plan.txt'));
    await ana.press(common.rename);
    await ana.fill(drive.name, 'plans.txt');
    await ana.press(common.save);
    await ana.see('plans.txt');
    await ana.screenshot('shared-folder');
    await ana.expectAccessible();
    await ana.press(actionsFor('devis.pdf'));
    await ana.press(common.delete);
    await ana.press(drive.delete.confirm);
    await expect.poll(() => namesAt(owner, '/trash')).toEqual(['devis.pdf']);
    expect(await namesAt(owner, `/files?folderId=${inner.id}`)).toEqual(['plans.txt']);

    await ana.press(/^plans\.txt/);
    await ana.see(drive.preview.openInTab);
    await owner.delete(`/shares/${id}`);
    await ana.see(common.unavailable);
    await ana.press(common.back);
    await ana.see(sharing.folder.goneTitle);

    await share(owner, 'folder', folder, 'ana@example.org', 'editor');
    await ana.go('/shared');
    await ana.press(actionsFor('Appartement'));
    await ana.see(sharing.leave.action);
    expect(await ana.page.getByRole('button', { name: common.delete }).count()).toBe(0);
    await ana.press(sharing.leave.action);
    await ana.see('Rien n’est supprimé');
    await ana.press(sharing.leave.action);
    await ana.see('Vous avez quitté');
    expect((await owner.get(`/shares?itemId=${folder.id}`)).body.items).toEqual([]);

    await ana.page.goto((await share(owner, 'folder', folder)).url);
    await ana.see('Partagé avec vous');
    await ana.screenshot('link-folder');
    await ana.page.getByRole('link', { name: 'Travaux' }).click();
    await ana.see('plans.txt');
  });
});
