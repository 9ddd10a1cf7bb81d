import { filesApi, papersApi } from '@docvault/protocol';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { signUp } from './support/account';
import { setAppState } from './support/appState';
import { disk, write } from './support/withFiles';

import { redirectSystemPath } from '~/app/+native-intent';
import { Inbox } from '~/components/shell/Inbox';
import { useReceiving } from '~/hooks/inbox/useReceiving';
import { driveOf } from '~/services/drive';
import { paperDraftsOf } from '~/services/papers';
import { requireAccount, session } from '~/services/session';
import { dropFromInbox, readInbox, useInbox } from '~/stores/inbox';

const mockLink = 'docvault://dataUrl=docvaultShareKey#file';
/** What iOS's share extension has noted for the app. */
let mockNoted: object[] | undefined;
let mockGoBack: () => void;

jest.mock('expo-linking', () => ({ useLinkingURL: () => mockLink, createURL: () => mockLink }));
jest.mock('expo-share-intent/build/ExpoShareIntentModule', () => {
  const listeners = {};
  return {
    addListener(name, listener) {
      listeners[name] = listener;
      return { remove() {} };
    },
    clearShareIntent: () => (mockNoted = undefined),
    async getShareIntent() {
      const files = await mockNoted;
      if (files) listeners.onChange({ value: JSON.stringify({ files, type: 'file' }) });
    },
  };
});
jest.mock('expo-router', () => ({
  router: { navigate: jest.fn(), dismissTo: jest.fn() },
  usePathname: () => '/',
  useNavigation: () => ({ addListener: (_name, listener) => void (mockGoBack = listener) }),
}));
jest.mock('~/services/files/cameraRoll', () => ({}));

/** What the native code does before it opens the app. */
function share(mime: string, ...files: [name: string, content: string][]) {
  for (const [name, content] of files) {
    const id = randomUUID();
    if (Platform.OS === 'android') {
      write(`cache/Inbox/${id}/content`, content);
      write(`cache/Inbox/${id}/about.json`, JSON.stringify({ name, mime }));
    } else {
      const path = write(`group/${id}.pdf`, content);
      write(`group/screenshot_${id}.png`, content);
      mockNoted = [...(mockNoted ?? []), { path, fileName: name, mimeType: mime }];
    }
  }
}

async function coldStart(signedIn: boolean) {
  useInbox.setState(useInbox.getInitialState());
  render(<Inbox signedIn={signedIn} />);
  await act(async () => setAppState('active'));
}

async function saveAndSend(save: () => Promise<void>) {
  const account = requireAccount();
  await act(() => save().then(driveOf(account).sync));
  await paperDraftsOf(account).flush();
  const list = async (endpoint) => (await account.api.call(endpoint, { query: {} })).items;
  return { files: await list(filesApi.recent), papers: await list(papersApi.list) };
}

beforeEach(async () => {
  jest.mocked(router.navigate).mockClear();
  dropFromInbox(useInbox.getState().files);
  await signUp();
});
afterEach(() => act(session.signOut));

test('what is shared while signed out outlives a restart, and is offered after the sign-in', async () => {
  share('application/pdf', ['Bill.pdf', 'water']);
  await coldStart(false);
  screen.unmount();
  await coldStart(false);
  expect(router.navigate).not.toHaveBeenCalled();

  screen.rerender(<Inbox signedIn />);
  expect(router.navigate).toHaveBeenCalledWith('/files/receive');
  expect(useInbox.getState().files).toMatchObject([{ name: 'Bill.pdf', sizeBytes: 5 }]);
});

test('two bills of one name, shared with the open app, become two papers and leave no copy', async () => {
  await coldStart(true);
  await act(async () => setAppState('background'));
  share('application/pdf', ['../Bill #1.pdf', 'water'], ['../Bill #1.pdf', 'gas']);
  await act(async () => setAppState('active'));

  const { files, papers } = await saveAndSend(renderHook(useReceiving).result.current.saveAsPapers);
  expect(files.map(({ sizeBytes }) => sizeBytes).sort()).toEqual([3, 5]);
  expect(papers).toHaveLength(2);
  expect(disk.filesUnder('.')).toEqual([]);
});

test('photos go to the chosen folder, without the one that could not be copied', async () => {
  const holiday = await driveOf(requireAccount()).createFolder('Holiday', null);
  share('image/jpeg', ['Beach.jpg', 'sand'], ['Hill.jpg', 'grass']);
  write('cache/Inbox/cut/about.json', JSON.stringify({ name: 'Sea.jpg', mime: 'image/jpeg' }));
  await coldStart(true);

  const { result } = renderHook(useReceiving);
  expect(result.current).toMatchObject({ place: 'folder', lost: [{ name: 'Sea.jpg' }] });
  const { files, papers } = await saveAndSend(() => result.current.saveInFolder(holiday));
  expect([files.map(({ folderId }) => folderId), papers]).toEqual([[holiday, holiday], []]);
});

test('going back removes the copies, but not one that is still arriving', async () => {
  share('application/pdf', ['Bill.pdf', 'water']);
  write('cache/Inbox/arriving/content', 'ga');
  await coldStart(true);
  renderHook(useReceiving);
  act(mockGoBack);
  expect(disk.filesUnder('.')).toEqual(['content']);

  write('cache/Inbox/arriving/about.json', JSON.stringify({ name: 'Gas.pdf', mime: '' }));
  act(readInbox);
  expect(useInbox.getState().files).toMatchObject([{ name: 'Gas.pdf' }]);
});

test("the share extension's link leads to no screen of its own", () => {
  expect([
    redirectSystemPath({ path: mockLink, initial: true }),
    redirectSystemPath({ path: mockLink, initial: false }),
    redirectSystemPath({ path: 'docvault://papers', initial: false }),
  ]).toEqual(['/', '', 'docvault://papers']);
});

test('only iOS links expo-share-intent, which on Android writes wherever a sender says', () => {
  const platform = Platform.select({ ios: 'apple', android: 'android' });
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--json', '-p', platform];
  const { modules } = JSON.parse(String(execFileSync(process.execPath, command)));
  const linked = modules.map(({ packageName }) => packageName);
  expect(linked).toContain('local-files');
  expect(linked.includes('expo-share-intent')).toBe(Platform.OS === 'ios');
});
