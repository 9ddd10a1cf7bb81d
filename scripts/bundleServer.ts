import { build } from 'esbuild';
import { cpSync } from 'node:fs';
import path from 'node:path';

/** `outdir` must be able to reach `node_modules`, for the one native module. */
export async function bundleServer(outdir: string): Promise<void> {
  await build({
    entryPoints: {
      docvault: 'apps/server/src/docvault.ts',
      pdfReader: 'apps/server/src/reading/pdfReader.ts',
    },
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: ['better-sqlite3', 'pg-native'],
    // Bundled CommonJS packages still call `require` for Node's own modules.
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);",
    },
  });
  cpSync('apps/server/src/connectors/woob/bridge', path.join(outdir, 'bridge'), {
    recursive: true,
  });
}
