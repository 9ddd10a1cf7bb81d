import { SECOND } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { startWithUser, uploadFile } from '../support/drive';
import { numberedInvoice, textPdf } from '../support/pdfs';

test('files that read as papers are offered until they are accepted or dismissed', async () => {
  const { server, user } = await startWithUser();
  const [kept, unwanted] = await Promise.all([1, 2].map(numberedInvoice));
  const first = await uploadFile(user, 'a.pdf', kept.pdf);
  const second = await uploadFile(user, 'b.pdf', unwanted.pdf);
  await uploadFile(user, 'poem.pdf', await textPdf(['Le ciel est par-dessus le toit']));
  await server.advance(SECOND);
  const offered = async () =>
    (await user.get('/papers/offers')).body.items.map(({ fileName }) => fileName).sort();
  expect(await offered()).toEqual(['a.pdf', 'b.pdf']);

  const run = (kind: string, { id }) =>
    user.post('/bulk', { action: { kind }, items: [{ type: 'file', id }] });
  await run('filePaper', first);
  await run('dismissPaper', second);
  await user.post(`/files/${first.id}/copy`);
  expect(await offered()).toEqual([]);
  expect((await user.get('/papers')).body.items).toMatchObject([
    { ...kept.expected, type: 'invoice', reading: false },
  ]);
});
