import { Failure } from '@docvault/protocol';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { KEY_BYTES } from './sealingKey';
import type { Settings } from '../basics/settings';

export function localKeyFile({ dataDir }: Pick<Settings, 'dataDir'>): string {
  return path.join(dataDir, 'master.key');
}

async function readLocalKey(file: string, mayDraw: boolean): Promise<string> {
  if (!existsSync(file)) {
    if (!mayDraw)
      throw new Failure(
        'badSettings',
        `${file} is missing, and this data cannot be read without it.`
      );
    await writeFile(file, randomBytes(KEY_BYTES).toString('base64'), {
      mode: 0o600,
      flag: 'wx',
      flush: true,
    });
  }
  return readFile(file, 'utf8');
}

export async function loadMasterKey(
  settings: Settings,
  { mayDraw }: { mayDraw: boolean }
): Promise<Buffer> {
  const text = settings.masterKey ?? (await readLocalKey(localKeyFile(settings), mayDraw));
  const key = Buffer.from(text, /^[\da-f]{64}$/i.test(text) ? 'hex' : 'base64');
  if (key.length !== KEY_BYTES) {
    throw new Failure(
      'badSettings',
      'DOCVAULT_MASTER_KEY: must be 32 bytes in base64 or hex, as from `openssl rand -base64 32`'
    );
  }
  return key;
}
