import { parcelOf } from '@docvault/core/selections';
import { shareAsync } from 'expo-sharing';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { signUp } from './support/account';
import './support/withFiles';

import { driveOf } from '~/services/drive';
import { deliveries } from '~/services/files/deliveries';
import { requireAccount } from '~/services/session';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a ZIP reaches the share sheet under a safe name, and goes at the next hand-over', async () => {
  await signUp();
  const account = requireAccount();
  const name = 'Été #1';
  const id = await driveOf(account).createFolder(name, null);
  const table = { withTable: false, language: 'en' } as const;
  const parcel = await parcelOf(account, [{ type: 'folder', id, name }], table);
  const [toApp] = deliveries;

  await toApp.run(parcel);
  const sent = fileURLToPath(jest.mocked(shareAsync).mock.lastCall[0]);
  expect(sent).toMatch(/\/Été _1\.zip$/);
  expect(fs.readFileSync(sent, 'utf8')).toMatch(/^PK[^]*Été #1\//);

  const expired = toApp.run({ ...parcel, url: `${parcel.url}x` });
  await expect(expired).rejects.toMatchObject({ code: 'offline' });
  expect(fs.existsSync(sent)).toBe(false);
});
