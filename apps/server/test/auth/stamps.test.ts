import { stamps } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { startTestServer } from '../support/server';

test('a stamp is honoured until the database no longer reaches it', async () => {
  const server = await startTestServer();
  const user = await server.signIn();
  async function write(stamp: string) {
    const note = { title: '', content: '' };
    const { headers } = await user.send('POST', '/notes', note, { [stamps.header]: stamp });
    return headers.get(stamps.header);
  }
  const first = await write(stamps.none);
  const { db } = server.context;
  const backedUp = await db.selectFrom('stamps').selectAll().executeTakeFirstOrThrow();
  const later = await Promise.all([first, first, first].map(write));
  for (const stamp of later) expect(await write(stamp)).toContain(user.id);

  await db.updateTable('stamps').set(backedUp).execute();
  for (const stamp of later) expect(await write(stamp)).toBe(stamps.wentBack);
  expect((await user.get('/me')).headers.has(stamps.header)).toBe(false);
});
