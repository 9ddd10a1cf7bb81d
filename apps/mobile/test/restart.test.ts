import { createSession } from '@docvault/core';
import { MiB } from '@docvault/protocol';
import axios, { AxiosError } from 'axios';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { signUp } from './support/account';
import { ExponentFileSystem } from './support/fileSystem';
import { disk, picked } from './support/withFiles';

import { driveOf } from '~/services/drive';
import { platform } from '~/services/platform';
import { createLocks } from '~/services/platformParts';

jest.mock('~/services/files/cameraRoll', () => ({}));

const noNetwork = async (config) => Promise.reject(new AxiosError('', 'ERR_NETWORK', config));

/**
 * A new process on the same storage, keystore and disk. It has no timers and its network never
 * changes, so it does nothing more once the test has gone on to the next.
 */
async function launch({ online }: { online: boolean }) {
  const session = createSession({
    ...platform,
    clock: { now: Date.now, after: () => () => {} },
    exclusive: createLocks(),
    network: { current: () => ({ online, unmetered: online }), subscribe: () => () => {} },
    httpAdapter: online ? axios.getAdapter('http') : noNetwork,
  });
  await session.restore();
  return driveOf(session.state.getState().account ?? (await signUp(session)));
}

const namesIn = ({ listing }) =>
  listing.state
    .getState()
    .tree.list(null)
    .map(({ name }) => name);

/** Picks a film and some bills with no network, and dies halfway through copying the film. */
async function pickAndDie() {
  const film = picked('film.mov', randomBytes(9 * MiB));
  const bills = Array.from({ length: 12 }, (_, n) => picked(`bill ${n}.pdf`, randomBytes(99)));
  await launch({ online: true }).then(({ sync }) => sync());
  const drive = await launch({ online: false });
  const { copyAsync } = ExponentFileSystem;
  const copying = jest.spyOn(ExponentFileSystem, 'copyAsync');
  await new Promise<void>((died) => {
    copying.mockImplementation(({ from, to }) => {
      if (from !== film.uri) return copyAsync({ from, to });
      fs.writeFileSync(fileURLToPath(to), 'half');
      died();
      return new Promise(() => {});
    });
    drive.upload([film, ...bills], null, async () => 'keepBoth');
  });
  copying.mockRestore();
  // Leave to read what was picked ends with the process.
  for (const { uri } of bills) disk.provided.delete(uri);
  return { film, bills: bills.map(({ name }) => name) };
}

describe('after a kill during a large pick', () => {
  test('the small files arrive, and the large one is copied again whole', async () => {
    const { film, bills } = await pickAndDie();
    const drive = await launch({ online: true });
    await drive.sync();
    expect(namesIn(drive)).toEqual([...bills, film.name]);
    expect(drive.listing.state.getState().tree.search('film')[0].sizeBytes).toBe(film.sizeBytes);
    expect(disk.filesUnder('documents')).toEqual([]);
  });

  test('a large one that can no longer be read is named', async () => {
    const { film, bills } = await pickAndDie();
    disk.provided.delete(film.uri);
    const drive = await launch({ online: true });
    await drive.sync();
    expect(namesIn(drive)).toEqual(bills);
    expect(drive.queue.state.getState().uploads).toMatchObject([
      { name: film.name, state: 'failed', reason: 'sourceMissing' },
    ]);
  });
});

test('a cold start with no network lists the drive, and opens what was opened before', async () => {
  const lease = randomBytes(99);
  const before = await launch({ online: true });
  const [opened, unopened] = await before.queue.add(
    [picked('Lease.pdf', lease), picked('Tax.pdf', randomBytes(99))],
    null
  );
  await before.sync();
  await before.viewer.open(await before.viewer.describe(opened));

  const drive = await launch({ online: false });
  const open = async (id: string) => drive.viewer.open(await drive.viewer.describe(id));
  expect(fs.readFileSync(fileURLToPath(await open(opened)))).toEqual(lease);
  expect(namesIn(drive)).toEqual(['Lease.pdf', 'Tax.pdf']);
  await expect(open(unopened)).rejects.toMatchObject({ code: 'offline' });
});
