import { expect, test } from 'vitest';

import { startWithUser } from '../support/drive';

test('a request is answered in the midst of an unbroken run of queries', async () => {
  const { server, user } = await startWithUser();
  let status: number | undefined;
  const reply = user.get('/me').then((answer) => (status = answer.status));

  for (let n = 0; n < 1_000_000 && !status; n++)
    await server.context.db.selectFrom('users').select('id').execute();

  expect(status).toBe(200);
  await reply;
});
