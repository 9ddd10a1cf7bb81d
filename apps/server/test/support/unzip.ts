import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { scratchFolder } from './server';

export async function unzipped(bytes: Buffer) {
  const folder = await scratchFolder();
  writeFileSync(path.join(folder, 'export.zip'), bytes);
  execFileSync('unzip', ['-q', 'export.zip', '-d', 'out'], {
    cwd: folder,
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
  const read = (entry: string) => readFileSync(path.join(folder, 'out', entry));
  const names = () => readdirSync(path.join(folder, 'out'), { recursive: true }).sort();
  return { folder, read, names, json: (entry: string) => JSON.parse(read(entry).toString()) };
}
