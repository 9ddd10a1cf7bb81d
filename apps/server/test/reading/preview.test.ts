import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { formatOf } from '../../src/reading/basics/format';
import { preview } from '../../src/reading/preview';
import { drawPdf } from '../support/pages';

const plain = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

async function shown(bytes: Uint8Array, size: 'small' | 'large' = 'small', page?: number) {
  const { bytes: picture, ...rest } = await preview({ bytes, size, page });
  const { width, height, exif } = await sharp(picture).metadata();
  return { width, height, exif, ...rest };
}

test.each(['jpeg', 'png', 'webp', 'gif'] as const)(
  'a %s is scaled down, never up',
  async (type) => {
    const bytes = await plain(800, 400).toFormat(type).toBuffer();
    expect(await formatOf(bytes)).toMatchObject({ kind: 'picture', mime: `image/${type}` });
    expect(await shown(bytes)).toMatchObject({ width: 256, height: 128, pages: 1, takenAt: null });
    expect(await shown(bytes, 'large')).toMatchObject({ width: 800 });
  }
);

test.each([
  ['jpeg', { OffsetTimeOriginal: '+02:00' }, '2026-07-14T08:30:00Z'],
  ['webp', {}, '2026-07-14T10:30:00Z'],
] as const)('a %s comes upright, with its date and no metadata', async (type, zone, time) => {
  const bytes = await plain(800, 400)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD2: { DateTimeOriginal: '2026:07:14 10:30:00', ...zone } })
    .toFormat(type)
    .toBuffer();
  expect(await shown(bytes)).toMatchObject({
    width: 128,
    height: 256,
    exif: undefined,
    takenAt: Date.parse(time),
  });
});

test('each page of a PDF is drawn, also behind stray bytes', async () => {
  const bytes = Buffer.concat([Buffer.from('\0\x0bfacture.pdf\0\0'), await drawPdf('a --- b')]);
  expect(await shown(bytes, 'large', 2)).toMatchObject({ width: 1600, pages: 2 });
  await expect(shown(bytes, 'small', 3)).rejects.toMatchObject({ problem: 'noSuchPage' });
});

test('a damaged, huge or unknown picture is refused', async () => {
  const png = await plain(800, 400).png().toBuffer();
  const huge = Buffer.from(png);
  huge.writeUInt32BE(30_000, 16);
  huge.writeUInt32BE(30_000, 20);
  huge.writeUInt32BE(crc32(huge.subarray(12, 29)), 29);
  for (const [problem, bytes] of Object.entries({
    tooLarge: huge,
    unsupported: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
  }))
    await expect(shown(bytes)).rejects.toMatchObject({ problem });
  await expect(shown(png.subarray(0, 200))).rejects.toThrow('read error');
});

test('a HEIC photo comes upright, with its date', async () => {
  expect(
    await shown(readFileSync(new URL('../fixtures/sideways.heic', import.meta.url)))
  ).toMatchObject({
    width: 64,
    height: 128,
    takenAt: Date.parse('2026-07-14T10:30:00Z'),
  });
});
