import { filesApi, GiB, MiB, uploadsApi } from '@docvault/protocol';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Linking, Platform } from 'react-native';

import { disk } from './support/fileSystem';

import '~/services/backgroundTask';
import { BackupSettings } from '~/components/drive/BackupSettings';
import { driveOf } from '~/services/drive';
import { createOutbox } from '~/services/files/outbox';
import { requireAccount, session } from '~/services/session';

let mockAssets: object[] = [];
let mockPrivileges = 'all';
const mockWatchers = new Set<() => void>();

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.unmock('expo-file-system');
jest.mock('expo-file-system/src/ExpoFileSystem', () => ({
  __esModule: true,
  default: require('./support/fileSystem').FileSystem,
}));
jest.mock('expo-file-system/src/legacy/ExponentFileSystem', () => ({
  __esModule: true,
  default: require('./support/fileSystem').ExponentFileSystem,
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-media-library/build/ExpoMediaLibrary', () => {
  const permission = async () => ({
    granted: mockPrivileges !== 'none',
    accessPrivileges: mockPrivileges,
  });
  return {
    MediaType: { photo: 'photo', video: 'video' },
    SortBy: { creationTime: 'creationTime' },
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    addListener(_event: string, watcher: () => void) {
      mockWatchers.add(watcher);
      return { remove: () => mockWatchers.delete(watcher) };
    },
    getAssetsAsync: async ({ mediaType }: { mediaType: string[] }) => ({
      assets: mockAssets.filter((asset) => mediaType.includes(Reflect.get(asset, 'mediaType'))),
      hasNextPage: false,
    }),
  };
});

const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');
const drive = () => driveOf(requireAccount());
const stored = async () => (await requireAccount().api.call(filesApi.recent, { query: {} })).items;
const runBackgroundTask = jest.mocked(defineTask).mock.calls[0]![1] as () => Promise<unknown>;
const onNetwork = jest.mocked(NetInfo.addEventListener).mock.calls[0]![0] as (
  state: object
) => void;

function picked(name: string, bytes: Buffer) {
  const uri = `content://documents/${randomUUID()}`;
  disk.provided.set(uri, bytes);
  return { name, mime: 'application/pdf', uri };
}

function film(filename: string, bytes: Buffer) {
  const id = String(mockAssets.length);
  const file = path.join(disk.root, filename);
  const uri = Platform.OS === 'ios' ? `ph://${id}/L0/001` : `file://${file}`;
  if (Platform.OS === 'ios') disk.provided.set(uri, bytes);
  else fs.writeFileSync(file, bytes);
  mockAssets.push({ id, filename, uri, mediaType: 'video', creationTime: 1, width: 4, height: 3 });
}

beforeEach(async () => {
  mockAssets = [];
  mockPrivileges = 'all';
  disk.freeBytes = 50 * GiB;
  onNetwork({ isConnected: true, type: 'wifi' });
  const [url, email] = [process.env.TEST_SERVER_URL!, `${randomUUID()}@example.org`];
  await session.restore();
  await session.sendCode(url, email);
  await session.signIn(url, { email, code: '123456' });
});
afterEach(() => session.signOut());
afterAll(() => fs.rmSync(disk.root, { recursive: true }));

test('a picked file goes up natively, a chunk at a time, and leaves no copy', async () => {
  const bytes = randomBytes(9 * MiB);
  const progress = new Set();
  drive().queue.state.subscribe(({ uploads }) => progress.add(uploads[0]?.sentBytes));
  const file = await drive().uploadNow(picked('scan.pdf', bytes), null);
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
  const { id } = await drive().uploadNow(picked('Été #1 100%.pdf', bytes), null);
  const { viewer } = drive();
  await viewer.open(await viewer.describe(id));
  const calls = jest.spyOn(requireAccount().api, 'call');
  const copy = fileURLToPath(await viewer.open(await viewer.describe(id)));
  expect(calls).not.toHaveBeenCalled();
  expect([path.basename(copy), sha256(fs.readFileSync(copy))]).toEqual([
    'Été _1 100_.pdf',
    sha256(bytes),
  ]);
  await session.signOut();
  expect(disk.filesUnder('cache')).toEqual([]);
});

test("signing out removes the pickers' own copies", async () => {
  for (const name of ['DocumentPicker', 'ImagePicker']) {
    const folder = path.join(disk.root, 'cache', name);
    fs.mkdirSync(folder, { recursive: true });
    fs.writeFileSync(path.join(folder, 'passport.jpg'), 'secret');
  }
  drive();
  expect(disk.filesUnder('cache')).toHaveLength(2);
  await session.signOut();
  expect(disk.filesUnder('cache')).toEqual([]);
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
  expect(await drive().uploadNow(picked('a.pdf', randomBytes(9)), null)).toMatchObject({
    sizeBytes: 9,
  });
});
