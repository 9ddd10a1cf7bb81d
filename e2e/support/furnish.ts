import { DAY } from '@docvault/protocol';
import { readFile } from 'node:fs/promises';

import { connectService } from '../../apps/server/test/support/connectors';
import { createFolder, uploadFile } from '../../apps/server/test/support/drive';
import type { TestServer, TestUser } from '../../apps/server/test/support/server';
import { createNote, share } from '../../apps/server/test/support/sharing';

/** Gives an account something to show in every area but Pass, whose logins only a device can seal. */
export async function furnish(server: TestServer, user: TestUser) {
  const picture = await readFile('apps/mobile/assets/icon.png');
  const upload = (by: TestUser, name: string, folderId?: string) =>
    uploadFile(by, name, picture, { mime: 'image/png', folderId });

  await createFolder(user, 'Housing');
  await user.delete(`/files/${(await upload(user, 'Blurred scan.png')).id}`);
  const file = await upload(user, 'Passport.png');
  const expiresOn = new Date(server.clock.now() + 30 * DAY).toISOString().slice(0, 10);
  const paper = (await user.post('/papers', { fileId: file.id, type: 'identity', expiresOn })).body;
  const note = await createNote(user, 'Read the meters\nReturn the keys', 'Moving day');

  const guest = await server.signIn('guest@example.org');
  await share(user, 'file', file, guest.email);
  await share(user, 'file', file);
  const received = await createFolder(guest, 'Holidays');
  await upload(guest, 'Tickets.png', received.id);
  await share(guest, 'folder', received, user.email, 'editor');

  await (await connectService(server, user, 'demo-bank')).run();
  const banks = (await user.get('/banks')).body.items;
  const bankAccount = banks.find(({ label }) => label === 'Compte courant');
  return { file, paper, note, received, bankAccount };
}
