import { GiB } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { disk } from './fileSystem';

// Imported before the app's code, it gives a test file the phone's file system.

jest.unmock('expo-file-system');
jest.mock('expo-file-system/src/ExpoFileSystem', () => ({
  __esModule: true,
  default: require('./fileSystem').FileSystem,
}));
jest.mock('expo-file-system/src/legacy/ExponentFileSystem', () => ({
  __esModule: true,
  default: require('./fileSystem').ExponentFileSystem,
}));
jest.mock('~/services/files/localFiles', () => ({
  localFiles: () => require('./fileSystem').LocalFiles,
}));

beforeEach(() => void (disk.freeBytes = 50 * GiB));
afterAll(() => fs.rmSync(disk.root, { recursive: true }));

export { disk };

/** A file as Android's picker gives it. */
export function picked(name: string, bytes: Buffer) {
  const uri = `content://documents/${randomUUID()}`;
  disk.provided.set(uri, bytes);
  return { name, mime: 'application/pdf', uri, sizeBytes: bytes.length };
}

export function write(name: string, text: string) {
  const file = path.join(disk.root, name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, text);
  return pathToFileURL(file).href;
}
