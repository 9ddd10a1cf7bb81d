import type { LocalFile } from '@docvault/core/drive';
import { filesApi, MiB, uploadsApi } from '@docvault/protocol';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { defineTask } from 'expo-task-manager';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Linking, Platform } from 'react-native';

import { signUp } from './support/account';
import { setNetwork } from './support/network';
import { disk, picked, write } from './support/withFiles';

import '~/services/backgroundTask';
import { BackupSettings } from '~/components/drive/BackupSettings';
import { driveOf, startDrive } from '~/services/drive';
import { handOvers } from '~/services/files/handOver';
import { createOutbox } from '~/services/files/outbox';
import { pickFolder } from '~/services/files/pickFolder';
import { pickPhotos } from '~/services/files/pickers';
import { requireAccount, session } from '~/services/session';

let mockAssets: object[] = [];
const mockScreen: string[] = [];
let mockPrivileges = 'all';
const mockWatchers = new Set<() => void>();

jest.mock('expo-image-picker', () => ({
  // On iOS it rejects the whole pick for one video that is only in iCloud.
  launchImageLibraryAsync: async () =>
    require('react-native').Platform.select({
      android: { assets: require('./support/fileSystem').disk.pickedMedia },
    }),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => mockScreen.push('on'),
  deactivateKeepAwake: async () => mockScreen.push('may sleep'),
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-media-library/build/ExpoMediaLibrary', () => {
  const permission = async () => ({
    granted: mockPrivileges !== 'none',
    accessPrivileges: mockPrivileges,
  });
  return {
    MediaType: { photo: 'photo', video: 'video' },
    SortBy: { default: 'default' },
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    addListener(_event: string, watcher: () => void) {
      mockWatchers.add(watcher);
      return { remove: () => mockWatchers.delete(watcher) };
    },
    getAssetsAsync: async ({ mediaType }: { mediaType: string[] }) => ({
      assets: mockAssets.filter((asset) => mediaType.includes(Reflect.get(asset, 'mediaType'))),
      hasNextPage: false,
      totalCount: mockAssets.length,
    }),
  };
});

const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');
const drive = () => driveOf(requireAccount());
const stored = async () => (await requireAccount().api.call(filesApi.recent, { query: {} })).items;
const runBackgroundTask = jest.mocked(defineTask).mock.calls[0]![1] as () => Promise<unknown>;

async function upload(file: LocalFile) {
  const [id] = await drive().queue.add([file], null);
  await drive().queue.idle();
  return drive().viewer.describe(id!);
}

function film(filename: string, bytes: Buffer) {
  const id = String(mockAssets.length);
  const file = path.join(disk.root, filename);
  const uri = Platform.OS === 'ios' ? `ph://${id}/L0/001` : `file://${file}`;
  if (Platform.OS === 'ios') disk.provided.set(uri, bytes);
  else fs.writeFileSync(file, bytes);
  mockAssets.unshift({
    id,
    filename,
    uri,
    mediaType: 'video',
    creationTime: 1,
    width: 4,
    height: 3,
  });
}

beforeEach(async () => {
  mockAssets = [];
  mockPrivileges = 'all';
  setNetwork('wifi');
  await signUp();
});
afterEach(() => session.signOut());

test('a picked file goes up natively, a chunk at a time, and leaves no copy', async () => {
  const bytes = randomBytes(9 * MiB);
  const progress = new Set();
  drive().queue.state.subscribe(({ uploads }) => progress.add(uploads[0]?.sentBytes));
  const file = await upload(picked('scan.pdf', bytes));
  expect(file.sha256).toBe(sha256(bytes));
  expect(progress).toContain(4 * MiB);
  expect([disk.largestRead, disk.filesUnder('documents')]).toEqual([8 * MiB, []]);
});

test("the server's refusal of a chunk keeps its code", async () => {
  const outbox = createOutbox('someone');
  await outbox.keep('a', picked('a', randomBytes(10)));
  const sending = requireAccount().api.call(
    uploadsApi.putChunk,
    { params: { id: randomUUID(), n: 0 } },
    { ...(await outbox.slice('a', 0, 10)), headers: { 'Content-Type': 'application/octet-stream' } }
  );
  await expect(sending).rejects.toMatchObject({ code: 'notFound' });
  await outbox.clear();
});

test('F3, F8: a full phone is told from a missing file', async () => {
  const outbox = createOutbox('someone');
  disk.freeBytes = 5;
  const failures = [
    outbox.keep('a', picked('a', randomBytes(10))),
    outbox.keep('b', { uri: 'ph://removed' }),
    outbox.slice('c', 0, 10),
  ].map((attempt) => attempt.catch(({ code }) => code));
  expect(await Promise.all(failures)).toEqual(['deviceFull', 'sourceMissing', 'sourceMissing']);
});

test('an opened file keeps its name, and opens again without the server', async () => {
  const bytes = randomBytes(100);
  const { id } = await upload(picked('Été #1 100%.pdf', bytes));
  const { viewer } = drive();
  await viewer.open(await viewer.describe(id));
  const calls = jest.spyOn(requireAccount().api, 'call');
  const copy = fileURLToPath(await viewer.open(await viewer.describe(id)));
  expect(calls).not.toHaveBeenCalled();
  expect([path.basename(copy), sha256(fs.readFileSync(copy))]).toEqual([
    'Été _1 100_.pdf',
    sha256(bytes),
  ]);
  await drive().rename({ type: 'file', id }, 'Summer.pdf');
  expect(await viewer.open(await viewer.describe(id))).toMatch(/Summer\.pdf$/);
  await session.signOut();
  expect(disk.filesUnder('cache')).toEqual([]);
});

test("the pickers' own copies go once uploaded or skipped, at a launch, and on signing out", async () => {
  write('cache/DocumentPicker/abandoned.pdf', 'secret');
  const exif = { DateTimeOriginal: '2019:07:14 18:30:00' };
  for (const name of ['uploaded', 'skipped']) {
    await drive().sync();
    disk.pickedMedia = [
      { uri: write(`cache/ImagePicker/${name}`, 'photo'), fileName: 'a.jpg', exif },
    ];
    await drive().upload(await pickPhotos(), null, async () => 'keepBoth');
    expect(disk.filesUnder('cache')).toEqual([]);
  }
  await drive().sync();
  expect(await stored()).toMatchObject([{ modifiedAt: new Date(2019, 6, 14, 18, 30).toJSON() }]);

  write('cache/ImagePicker/passport.jpg', 'secret');
  await session.signOut();
  expect(disk.filesUnder('cache')).toEqual([]);
});

test("a queued file is outside the phone's backup, and format 1's copy is read only if whole", async () => {
  write('documents/outbox/someone/whole/content', 'all of it');
  write('documents/outbox/someone/cut/content', 'hal');
  disk.outOfBackups.clear();
  const outbox = createOutbox('someone');
  expect([...disk.outOfBackups]).toEqual([
    fs.realpathSync(path.join(disk.root, 'documents/outbox')),
  ]);
  expect((await outbox.slice('whole', 0, 9)).data).toMatch(/content$/);
  expect(await outbox.keep('cut', picked('a', Buffer.from('half and half')))).toBe(13);
  await outbox.clear();
});

test('a picked folder gives its tree, with dates and empty folders', async () => {
  expect(await pickFolder()).toEqual([]);
  fs.utimesSync(new URL(write('Été 100%/Tax/a #1.txt', 'abc')), 1000, 1000);
  fs.mkdirSync(path.join(disk.root, (disk.pickedFolder = 'Été 100%'), 'Empty'));
  expect(await pickFolder()).toMatchObject([
    { name: 'Empty', path: ['Été 100%'], isFolder: true },
    { name: 'a #1.txt', path: ['Été 100%', 'Tax'], sizeBytes: 3, modifiedAt: 1_000_000 },
  ]);
});

test('Android offers to view a file as well as to send it', async () => {
  const isAndroid = Platform.OS === 'android';
  expect(handOvers.map(({ kind }) => kind)).toEqual(isAndroid ? ['openIn', 'sendTo'] : ['openIn']);
  if (!isAndroid) return;
  const file = await upload(picked('a.pdf', randomBytes(9)));
  await handOvers[0]!.run(file, await drive().viewer.open(file));
  expect(startActivityAsync).toHaveBeenCalledWith(
    'android.intent.action.VIEW',
    expect.objectContaining({ type: 'application/pdf', flags: 1 })
  );
});

test('a backup waits out a hotspot, and then keeps the screen on until it is done', async () => {
  startDrive(requireAccount());
  const { backup } = drive();
  setNetwork('hotspot');
  for (const name of ['a.mov', 'b.mov', 'c.mov']) film(name, randomBytes(9));
  await backup!.turnOn('all').then(backup!.run);
  expect([backup!.state.getState().pause, mockScreen]).toEqual(['wifi', []]);

  setNetwork('wifi');
  await backup!.run();
  expect([(await stored()).length, mockScreen]).toEqual([3, ['on', 'may sleep']]);
});

test('the camera roll is watched only once backup is on, since watching asks for access', async () => {
  const { backup } = drive();
  await backup!.run();
  expect(mockWatchers.size).toBe(0);
  await backup!.turnOn('all');
  await backup!.run();
  await backup!.run();
  expect(mockWatchers.size).toBe(1);
  await session.signOut();
  expect(mockWatchers.size).toBe(0);
});

test('the background task backs up a new video, under limited access too', async () => {
  mockPrivileges = 'limited';
  const { backup } = drive();
  await backup!.turnOn('all');
  await backup!.run();
  const bytes = randomBytes(100);
  film('Clip #1.MOV', bytes);
  await runBackgroundTask();
  expect(await stored()).toMatchObject([
    { name: 'Clip #1.MOV', mime: 'video/quicktime', source: 'cameraBackup', sha256: sha256(bytes) },
  ]);
  expect(backup!.state.getState().access).toBe('limited');
});

test.each([
  ['none', 'Photo access is off'],
  ['limited', 'Photo access is limited'],
])('photo access "%s" is explained, with the way to the system settings', async (access, title) => {
  mockPrivileges = access;
  const { backup } = drive();
  render(<BackupSettings backup={backup!} />);
  await act(() => backup!.turnOn('all').then(backup!.run));
  expect(screen.getByText(title)).toBeOnTheScreen();
  jest.mocked(Linking.openSettings).mockClear();
  fireEvent.press(screen.getByRole('button', { name: 'Open the settings' }));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  screen.unmount();
  expect(await upload(picked('a.pdf', randomBytes(9)))).toMatchObject({
    sizeBytes: 9,
  });
});
