import fs from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { vi } from 'vitest';

import { scratchFolder } from './server';

const DATABASE = 'docvault.sqlite';
const LOG = `${DATABASE}-wal`;

/**
 * A data folder that can be replaced by what a crash at this instant would leave of it. A kill leaves
 * all that was written. A power cut leaves only the names and bytes that a finished sync covered.
 * The database's main file is taken as it is: SQLite writes and syncs it within one call.
 */
export async function watchDisk() {
  const disk = {
    folder: await scratchFolder(),
    kill: (stop: () => Promise<void>) => crash(stop, stateOf),
    powerCut: (stop: () => Promise<void>) => crash(stop, (entry) => synced.get(inodeOf(entry))),
  };
  const synced = new Map<number, ReturnType<typeof stateOf>>();
  const at = (entry: string) => path.join(disk.folder, entry);
  const inodeOf = (entry: string) => fs.statSync(at(entry), { throwIfNoEntry: false })?.ino;

  /** A folder's names, the log's bytes, or the length of a chunk, which only ever grows. */
  function stateOf(entry: string) {
    const stats = fs.statSync(at(entry));
    if (stats.isDirectory()) return fs.readdirSync(at(entry));
    return entry === LOG ? fs.readFileSync(at(entry)) : stats.size;
  }

  /** Gives what to call when the sync has finished. */
  function beginSync(descriptor: number) {
    const { ino, size } = fs.fstatSync(descriptor);
    const owners = inodeOf('chunks') ? fs.readdirSync(at('chunks')) : [];
    const entry = [LOG, '.', 'chunks', ...owners.map((id) => `chunks/${id}`)].find(
      (each) => inodeOf(each) === ino
    );
    const state = entry ? stateOf(entry) : size;
    return () => synced.set(ino, state);
  }

  async function crash(stop: () => Promise<void>, survivorOf: typeof stateOf) {
    const image = fs.mkdtempSync(path.join(images, 'after-'));
    const lengths = new Map<string, number>();
    const kept: string[] = [];
    function keep(entry: string) {
      if (!inodeOf(entry)) return;
      kept.push(entry);
      if (fs.statSync(at(entry)).isDirectory()) {
        fs.mkdirSync(path.join(image, entry));
        for (const name of survivorOf(entry) ?? []) keep(`${entry}/${name}`);
      } else {
        fs.linkSync(at(entry), path.join(image, entry));
        lengths.set(entry, survivorOf(entry) ?? 0);
      }
    }
    fs.copyFileSync(at(DATABASE), path.join(image, DATABASE));
    fs.writeFileSync(path.join(image, LOG), survivorOf(LOG) ?? '');
    if (survivorOf('.')?.includes('chunks')) keep('chunks');

    await stop();
    disk.folder = image;
    for (const [entry, length] of lengths) fs.truncateSync(at(entry), length);
    synced.clear();
    for (const entry of ['.', ...kept]) synced.set(inodeOf(entry), stateOf(entry));
  }

  const images = await scratchFolder();
  const handle = await open(import.meta.filename);
  await handle.close();
  const FileHandle = Object.getPrototypeOf(handle);
  // Nothing need reach the real disk, but a sync that is not awaited must finish too late.
  const sync = (descriptor: number, done: (error: null) => void) => {
    const finish = beginSync(descriptor);
    setTimeout(() => {
      finish();
      done(null);
    }, 3);
  };
  vi.spyOn(fs, 'fsync').mockImplementation(sync);
  vi.spyOn(FileHandle, 'datasync').mockImplementation(function () {
    return new Promise((resolve) => sync(this.fd, resolve));
  });

  const real = { open: fs.open, writeFile: fs.writeFile };
  const syncsOnWrite = new Map<number, boolean>();
  vi.spyOn(fs, 'open').mockImplementation((file, flags, mode, done) =>
    real.open(file, flags, mode, (error, descriptor) => {
      syncsOnWrite.set(descriptor, Boolean(flags & fs.constants.O_DSYNC));
      done(error, descriptor);
    })
  );
  vi.spyOn(fs, 'writeFile').mockImplementation((descriptor, bytes, done) =>
    real.writeFile(descriptor, bytes, (error) =>
      !error && syncsOnWrite.get(descriptor) ? sync(descriptor, done) : done(error)
    )
  );
  return disk;
}
