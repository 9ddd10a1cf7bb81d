import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { backUp } from '../../../../apps/server/src/commands/backup';
import { scratchFolder, type TestServer } from '../../../../apps/server/test/support/server';

/** Backs a running server up as its operator would, and gives the function that restores it. */
export async function backUpServer(server: TestServer) {
  const copy = path.join(await scratchFolder(), 'backup');
  await backUp(server.context.settings, copy);
  return () =>
    server.restart(() => {
      rmSync(server.dataDir, { recursive: true });
      cpSync(copy, server.dataDir, { recursive: true });
    });
}
