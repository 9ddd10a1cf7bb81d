import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzipSync } from 'node:zlib';

import { bundleServer } from './bundleServer';
import { EXPO_ENVIRONMENT, EXPO_EXPORT, run } from './run';

const WEB_STAMP = 'dist/.web-sources';
const NOT_SOURCES = ['node_modules', 'test', 'android', 'ios', 'dist', 'expo-env.d.ts'];

function sourcesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !name.startsWith('.') && !NOT_SOURCES.includes(name))
    .flatMap((entry) =>
      entry.isDirectory()
        ? sourcesUnder(path.join(folder, entry.name))
        : [path.join(folder, entry.name)]
    );
}

/** Browsers ask for Brotli only over HTTPS or from their own machine. */
async function precompress(file: string): Promise<void> {
  const bytes = readFileSync(file);
  // The highest quality takes over twice as long, to save a seventieth.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  writeFileSync(`${file}.gz`, gzipSync(bytes));
}

async function buildWebApp(): Promise<void> {
  const hash = createHash('sha256');
  for (const file of [
    'package-lock.json',
    ...sourcesUnder('apps/mobile'),
    ...sourcesUnder('packages'),
  ])
    hash.update(file).update(readFileSync(file));
  const sources = hash.digest('hex');
  if (existsSync(WEB_STAMP) && readFileSync(WEB_STAMP, 'utf8') === sources) return;
  run('npx', [...EXPO_EXPORT, '--platform', 'web', '--output-dir', path.resolve('dist/web')], {
    cwd: 'apps/mobile',
    env: { ...EXPO_ENVIRONMENT, DOCVAULT_WEB_BASE: '/app' },
  });
  const compressible = sourcesUnder('dist/web').filter((file) => /\.(js|css|ttf|ico)$/.test(file));
  await Promise.all(compressible.map(precompress));
  writeFileSync(WEB_STAMP, sources);
}

await bundleServer('dist');
await buildWebApp();
