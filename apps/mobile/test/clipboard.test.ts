import { SECOND } from '@docvault/protocol';

import { setAppState } from './support/appState';

import { copySecret, copyText, resumeClearing } from '~/services/clipboard';

let mockClipboard = '';
let mockModule: { copy: jest.Mock } | null = null;

jest.mock('expo-clipboard', () => ({
  async setStringAsync(text: string) {
    mockClipboard = text;
    return true;
  },
}));
jest.mock('expo', () => ({
  requireOptionalNativeModule: (name: string) => (name === 'ExpiringClipboard' ? mockModule : null),
}));

const wait = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * SECOND);

beforeEach(() => {
  jest.useFakeTimers();
  mockClipboard = '';
  mockModule = null;
});
afterEach(() => jest.useRealTimers());

test('with the native module, the system is given the password and its 60 seconds', async () => {
  mockModule = { copy: jest.fn(async () => {}) };
  await copySecret('hunter2');
  expect(mockModule.copy.mock.calls).toEqual([['hunter2', 60_000]]);
  expect(mockClipboard).toBe('');
});

describe('without the native module', () => {
  test('each copied password gets its own 60 seconds', async () => {
    await copySecret('first');
    await wait(30);
    await copySecret('second');
    await wait(59);
    expect(mockClipboard).toBe('second');
    await wait(1);
    expect(mockClipboard).toBe('');
  });

  test('a deadline that passed while timers were frozen is met on return', async () => {
    await copySecret('hunter2');
    for (const expected of ['hunter2', '']) {
      setAppState('background');
      jest.setSystemTime(Date.now() + 40 * SECOND);
      setAppState('active');
      await wait(0);
      expect(mockClipboard).toBe(expected);
    }
  });

  test('a restart keeps the deadline, and clears only once', async () => {
    await copySecret('hunter2');
    jest.clearAllTimers();
    await wait(20);
    await resumeClearing();
    await wait(39);
    expect(mockClipboard).toBe('hunter2');
    await wait(1);
    expect(mockClipboard).toBe('');

    mockClipboard = 'copied elsewhere';
    await resumeClearing();
    await wait(120);
    expect(mockClipboard).toBe('copied elsewhere');
  });

  test('a username copied afterwards stays', async () => {
    await copySecret('hunter2');
    await copyText('me@example.org');
    await wait(120);
    expect(mockClipboard).toBe('me@example.org');
  });
});
