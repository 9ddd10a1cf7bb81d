import { SECOND } from '@docvault/protocol';
import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp, type Phone } from './support/app';
import { createNote } from '../apps/server/test/support/sharing';

const bodyOf = (phone: Phone) =>
  phone.page.getByLabel(phone.text.notes.text, { exact: true }).filter({ visible: true });
const textOn = (phone: Phone) => () => bodyOf(phone).inputValue();

describe.skipIf(!hasBrowser)('notes', () => {
  test('check 8: two browsers type in one note at once, and each sees the other', async () => {
    const server = await startApp();
    const [ben, ana] = await Promise.all([
      openPhone(server).then((phone) => phone.signIn('ben@example.org')),
      openPhone(server, { colorScheme: 'dark', locale: 'fr-FR' }).then((phone) =>
        phone.signIn('ana@example.org')
      ),
    ]);
    await ben.tab('Notes');
    await ben.screenshot('notes-empty');
    await ben.press('New note');
    await ben.fill('Title', 'Weekend in Lyon');
    await ben.fill('Note text', 'Saturday:\nSunday:');
    await ben.press('Share');
    await ben.fill('Invite by e-mail', ' Ana@example.org ');
    await ben.press('Can edit');
    await ben.press('Invite');
    await ben.see('Shared with ana@example.org');
    await ben.press('Back');

    await ana.tab(ana.text.common.areas.notes);
    await ana.press(/Weekend in Lyon/);
    await bodyOf(ana).press('Control+End');
    await bodyOf(ben).press('Control+Home');
    await bodyOf(ben).press('End');
    const saturday = ' market at nine, then the old town and its covered passageways 🥐';
    const sunday = ' picnic by the Rhône 🧺, then homecoming';
    await Promise.all([
      ben.page.keyboard.type(saturday, { delay: 15 }),
      ana.page.keyboard.type(sunday, { delay: 15 }),
    ]);

    const both = `Saturday:${saturday}\nSunday:${sunday}`;
    await Promise.all(
      [ben, ana].map((phone) => expect.poll(textOn(phone), { timeout: 2 * SECOND }).toBe(both))
    );
    await ben.see('ana@example.org is here');
    for (let count = 0; count < 7; count++) await ana.page.keyboard.press('ArrowLeft');
    // Her caret is now three letters into the last word, which must still wrap as a whole.
    const left = (await bodyOf(ben).boundingBox()).x;
    const caret = ben.page.getByTestId('cursor ana@example.org');
    await expect.poll(async () => (await caret.boundingBox()).x - left).toBeLessThan(40);
    await ben.screenshot('note-light');
    await ana.screenshot('note-dark');
    await ben.expectAccessible();

    await ben.press('Share');
    await ben.press('Actions for ana@example.org');
    await ben.see('Revoke access');
    await ben.page.getByText('Can view', { exact: true }).last().click();
    await ana.see(ana.text.notes.status.viewOnly);
    expect(await bodyOf(ana).isEditable()).toBe(false);
    await ben.press('Actions for ana@example.org');
    await ben.press('Revoke access');
    await ben.press('Revoke');
    await ana.see(ana.text.notes.gone.title);
  });

  test('the badge counts an unsent note, and tells no network from a failing server', async () => {
    const server = await startApp();
    const phone = await (await openPhone(server)).signIn();
    await phone.tab('Notes');
    await phone.see('Up to date');
    await phone.context.setOffline(true);
    await phone.press('New note');
    await phone.fill('Note text', 'bread');
    await phone.press('Back');
    await phone.press('Sync status: 1 waiting');
    await phone.see('This device has no network.');
    await phone.see('1 note has changes');

    await server.restart(async () => {
      await phone.context.setOffline(false);
      await phone.see('Your server is not answering');
      await phone.screenshot('server-failing');
    });
    await phone.see('Up to date');
  });

  test('N1: an offline edit that meets a newer version is kept in a copy', async () => {
    const server = await startApp();
    const owner = await server.signIn();
    const note = await createNote(owner, 'bread', 'Shopping');
    const [a, b] = await Promise.all([openPhone(server), openPhone(server)]);
    // An address has one code at a time, so its devices sign in one after the other.
    for (const phone of [a, b]) await phone.signIn();
    for (const phone of [a, b]) {
      await phone.go(`/notes/${note.id}`);
      await phone.see(/^Saved$|· Saved$/);
    }
    await a.context.setOffline(true);
    await a.see('Offline');
    await a.fill('Note text', 'bread, jam');
    await a.see('Saved on this device');
    await b.fill('Note text', 'bread, milk');
    await expect.poll(async () => (await owner.get(`/notes/${note.id}`)).body.version).toBe(2);
    await a.context.setOffline(false);

    await a.see('Your changes are in a copy');
    expect(await textOn(a)()).toBe('bread, milk');
    await a.screenshot('note-conflict');
    await b.go('/notes');
    await b.see('Shopping (conflict)');
    await b.see('bread, jam');
    await b.screenshot('notes-list');
    await b.expectAccessible();
    await b.press('Actions for Shopping (conflict)');
    await b.press('Delete');
    await b.see('It goes for good');
    await b.press('Delete');
    await b.gone('bread, jam');
  });
});
