import { expect, test } from 'vitest';

import { createPhone, phoneAndServer } from './phone';
import { backUpServer } from '../support/backup';

test('a server that went back is sent what the devices still have, once, and the rest is named', async () => {
  const { phone, server, stored } = await phoneAndServer();
  const tablet = await createPhone(server.url);
  phone.photograph('old photo', Buffer.from('old photo'));
  await phone.backUp();
  const budget = await phone.upload('budget', Buffer.from('before'));
  const restore = await backUpServer(server);

  phone.photograph('new photo', Buffer.from('new photo'));
  const folderId = await phone.drive.createFolder('Taxes', null);
  await phone.upload('opened', Buffer.from('opened'), folderId);
  await phone.upload('never opened');
  await phone.drive.uploadVersion(budget, phone.file('budget', Buffer.from('budget')));
  await phone.drive.sync();
  await tablet.drive.sync();
  for (const name of ['budget', 'opened', 'new photo'])
    for (const { drive, tree } of name === 'new photo' ? [phone] : [phone, tablet])
      await drive.viewer.open(tree.all().find((entry) => entry.name === name)!);
  await restore();

  const names = ['budget', 'new photo', 'old photo', 'opened'];
  await expect
    .poll(async () => {
      await Promise.all([phone.drive.sync(), tablet.drive.sync()]);
      return [...phone.uploads, ...tablet.uploads, ...(await stored())].map(({ name }) => name);
    })
    .toEqual(names);
  const files = await stored();
  expect((await Promise.all(files.map(({ id }) => phone.download(id)))).map(String)).toEqual(names);
  await Promise.all([phone.drive.sync(), tablet.drive.sync()]);
  expect(phone.paths()).toEqual(tablet.paths());
  expect([phone.names(), phone.names(folderId)]).toEqual([
    ['Photos', 'Taxes', 'budget'],
    ['opened'],
  ]);
  expect(phone.notices).toEqual([{ kind: 'lost', count: 1, files: [{ name: 'never opened' }] }]);
});
