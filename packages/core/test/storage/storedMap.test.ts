import { expect, test, vi } from 'vitest';

import { createStoredMap } from '../../src/storage/storedMap';
import { createDevice, type TestDevice } from '../support/device';

const mapOn = ({ platform }: TestDevice) =>
  createStoredMap<unknown>({ storage: platform.storage, platform }, 'map', { prefix: 'loose/' });
const recordsOn = async (device: TestDevice) => [...(await mapOn(device).read())];

test('20,000 records keep their order, and changing one rewrites little', async () => {
  const device = createDevice();
  const map = mapOn(device);
  const records = Array.from({ length: 20_000 }, (_, n) => [`${20_000 - n}`, 'x'.repeat(200)]);
  await Promise.all(records.map((record) => map.write([record])));
  const set = vi.spyOn(device.platform.storage, 'set');
  await map.write([[records[7000][0], undefined]]);
  expect(set.mock.calls.map(([, value]) => value).join('').length).toBeLessThan(50_000);
  expect(await recordsOn(device)).toEqual(records.toSpliced(7000, 1));
});

test('a long value is cut into whole characters, in rows that Android can read', async () => {
  const device = createDevice();
  const long = `${'€'.repeat(900_001)}${'🥐'.repeat(300_000)}`;
  await mapOn(device).write([['long', long]]);
  for (const row of device.stored.values()) {
    expect(Buffer.byteLength(row)).toBeLessThan(1_500_000);
    expect(row.isWellFormed()).toBe(true);
  }
  expect((await mapOn(device).get('long')) === long).toBe(true);
});

test('two tabs keep what the other wrote', async () => {
  const device = createDevice();
  const [first, second] = [mapOn(device), mapOn(device)];
  await Promise.all([first.write([['a', 1]]), second.write([['b', 2]])]);
  await first.write([['c', 3]]);
  await second.write([['a', undefined]]);
  expect(await first.has('a')).toBe(false);
  expect(await recordsOn(device)).toEqual(Object.entries({ b: 2, c: 3 }));
});

test('a write that fails at any point leaves the records as they were, those of format 1 too', async () => {
  const before = Object.entries({ a: 'a'.repeat(40_000), b: 'b' });
  const after = Object.entries({ a: 'A'.repeat(40_000), b: 'B' });
  const device = createDevice();
  for (const [key, value] of before) device.stored.set(`loose/${key}`, JSON.stringify(value));
  const { storage } = device.platform;
  const { set } = storage;
  const map = mapOn(device);
  for (const allowed of [0, 1, 2]) {
    let writes = allowed;
    storage.set = (...row) => (writes-- > 0 ? set(...row) : Promise.reject(new Error('full')));
    await expect(map.write(after)).rejects.toThrow('full');
    expect([...(await map.read())]).toEqual(before);
    expect(device.stored.size).toBe(2);
  }
  storage.set = set;
  await map.write(after);
  expect(await recordsOn(device)).toEqual(after);
  await map.replace([]);
  expect([...device.stored.keys()]).toEqual(['map/head']);
});
