import { MINUTE } from '@docvault/protocol';
import { act, renderHook } from '@testing-library/react-native';

import { setAppState } from './support/appState';

import { useRenewedAddress } from '~/hooks/drive/useRenewedAddress';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const wait = (minutes: number) => act(() => jest.advanceTimersByTimeAsync(minutes * MINUTE));

test('a streamed video gets a new address within the hour, even if one request fails', async () => {
  const renew = jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue('second');
  const { result } = renderHook(() => useRenewedAddress('first', renew));
  await wait(45);
  expect(result.current).toBe('first');
  await wait(1);
  expect(result.current).toBe('second');
  await wait(40);
  expect(renew).toHaveBeenCalledTimes(2);
});

test('a video left in the background gets a new address on return', async () => {
  const { result } = renderHook(() => useRenewedAddress('first', async () => 'second'));
  setAppState('background');
  jest.setSystemTime(Date.now() + 120 * MINUTE);
  await act(async () => setAppState('active'));
  expect(result.current).toBe('second');
});
