import { build } from 'esbuild';
import { chmodSync, cpSync } from 'node:fs';
import path from 'node:path';

import manifest from '../package.json';

/**
 * `outdir` must be able to reach `node_modules`, for the root package's dependencies: they load
 * native code, WebAssembly or data from their own folders, so they are not bundled.
 */
export async function bundleServer(outdir: string): Promise<void> {
  await build({
    entryPoints: {
      docvault: 'apps/server/src/commands/docvault.ts',
      reader: 'apps/server/src/reading/reader.ts',
    },
    outdir,
    bundle: true,
    // Node keeps the source in memory. Names stay, for stack traces.
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'external',
    // What is behind `import()` then costs neither memory nor start-up time until it is used.
    splitting: true,
    chunkNames: '[name].[hash]',
    // Split off, its CommonJS build would have no named exports.
    alias: { 'pdf-lib': 'pdf-lib/es/index.js' },
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: [...Object.keys(manifest.dependencies), 'pg-native'],
    // Bundled CommonJS packages still call `require` for Node's own modules.
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);",
    },
  });
  chmodSync(path.join(outdir, 'docvault.js'), 0o755);
  cpSync('apps/server/src/features/connectors/woob/bridge', path.join(outdir, 'bridge'), {
    recursive: true,
  });
}
