import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

import { TestClock } from '../support/clock';
import { sha256 } from '../support/drive';
import { scratchFolder, startTestServer } from '../support/server';

test('a data folder of format 1 opens whole', async () => {
  const dataDir = await scratchFolder();
  cpSync(path.join(import.meta.dirname, '../fixtures/data-format-1'), dataDir, { recursive: true });
  const { frozenAt, link, replies } = JSON.parse(
    readFileSync(path.join(dataDir, 'expected.json'), 'utf8')
  );
  const server = await startTestServer(
    { DOCVAULT_DATA_DIR: dataDir },
    { clock: new TestClock(frozenAt) }
  );
  const user = await server.signIn();

  for (const [route, reply] of Object.entries(replies))
    expect((await user.get(route)).body, route).toMatchObject(reply);
  const files = replies['/files/recent'].items;
  expect(files).toHaveLength(7);
  for (const file of files)
    expect(sha256((await user.get(`/files/${file.id}/content`)).bytes)).toBe(file.sha256);
  expect((await server.anonymous.get(`${link}/content`)).bytes).toEqual(Buffer.alloc(300_000, 'é'));
});
