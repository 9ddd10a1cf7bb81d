import { Failure } from '@docvault/protocol';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { KEY_BYTES } from './sealingKey';
import type { Settings } from '../settings';

export function localKeyFile({ dataDir }: Settings): string {
  return path.join(dataDir, 'master.key');
}

async function readOrDrawLocalKey(settings: Settings): Promise<string> {
  const file = localKeyFile(settings);
  if (!existsSync(file)) {
    await writeFile(file, randomBytes(KEY_BYTES).toString('base64url'), {
      mode: 0o600,
      flag: 'wx',
      flush: true,
    });
  }
  return readFile(file, 'utf8');
}

export async function loadMasterKey(settings: Settings): Promise<Buffer> {
  const text = settings.masterKey ?? (await readOrDrawLocalKey(settings));
  const key = Buffer.from(text, 'base64');
  if (key.length !== KEY_BYTES) {
    throw new Failure(
      'badSettings',
      'The master key must be 32 bytes in base64, as from `openssl rand -base64 32`'
    );
  }
  return key;
}
