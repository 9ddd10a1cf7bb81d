import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { signUp } from './support/account';
import { disk, picked } from './support/withFiles';

import { driveOf } from '~/services/drive';
import { requireAccount, session } from '~/services/session';

jest.mock('~/services/files/cameraRoll', () => ({}));

test("a kept file and its picture are outside the phone's cache and backup, and go on signing out", async () => {
  await signUp();
  const { queue, viewer, kept } = driveOf(requireAccount());
  const bytes = fs.readFileSync(path.join(__dirname, '../assets/icon.png'));
  const [id] = await queue.add([{ ...picked('Card.png', bytes), mime: 'image/png' }], null);
  await queue.idle();
  const file = await viewer.describe(id!);
  await kept.keep([file]);
  await kept.sync();

  const copy = fileURLToPath(await viewer.open(file));
  const picture = fileURLToPath(await viewer.picture(file, { size: 'large', page: 1 }));
  expect(fs.readFileSync(copy).equals(bytes)).toBe(true);
  expect(fs.readFileSync(picture, 'hex')).toMatch(/^ffd8/);
  for (const each of [copy, picture].map((name) => fs.realpathSync(name))) {
    expect(each).toContain('/documents/');
    expect([...disk.outOfBackups].some((folder) => each.startsWith(folder))).toBe(true);
  }
  await session.signOut();
  expect(disk.filesUnder('documents')).toEqual([]);
});
