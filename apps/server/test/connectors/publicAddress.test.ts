import { expect, test } from 'vitest';

import { createAddressGuard } from '../../src/features/connectors/kit/publicAddress';

// The guard only looks at addresses. Nothing here opens a connection.
const hosted = (...addresses: string[]) =>
  createAddressGuard({ mode: 'hosted' }, async () => addresses);
const PUBLIC = '93.184.215.14';

test.each([
  ['127.0.0.1'],
  ['0.0.0.0'],
  ['10.1.2.3'],
  ['192.168.1.1'],
  ['100.64.0.1'],
  ['169.254.10.10'],
  ['::1'],
  ['fe80::1'],
  ['fd00::1'],
  ['::ffff:10.1.2.3'],
  ['64:ff9b::a01:203'],
])('a hosted server refuses %s, named or resolved', async (address) => {
  const refusal = { code: 'forbiddenHost' };
  await expect(hosted(PUBLIC, address)('mail.example.org')).rejects.toMatchObject(refusal);
  await expect(hosted(PUBLIC)(address)).rejects.toMatchObject(refusal);
});

test('the connection gets the address that was checked, whatever the name says later', async () => {
  const answers = [[PUBLIC], ['10.1.2.3']];
  const lookup = await createAddressGuard({ mode: 'hosted' }, async () => answers.shift())(
    'a.example'
  );
  const given = await new Promise((resolve) =>
    lookup('a.example', {}, (_, found) => resolve(found))
  );
  expect(given).toBe(PUBLIC);
});

test('an unknown name is unreachable', async () => {
  await expect(hosted()('a.example')).rejects.toMatchObject({ code: 'unreachable' });
});
