import { createHash, randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';

import { papersOf, trustDovecot } from '../../../../apps/server/test/support/connectors';
import {
  composeMail,
  MAIL_PASSWORD,
  startDovecot,
} from '../../../../apps/server/test/support/dovecot';
import { uploadFile } from '../../../../apps/server/test/support/drive';
import { numberedInvoice } from '../../../../apps/server/test/support/pdfs';
import { hasPrograms } from '../../../../apps/server/test/support/programs';
import { everyByteUnder, startTestServer } from '../../../../apps/server/test/support/server';
import { createConnectors } from '../../src/connectors';
import { createPapers } from '../../src/papers';
import { createDevice } from '../support/device';
import { MASTER_PASSWORD, setUpVault } from '../support/vault';

/** As it is, in hexadecimal, and in base64 at each of the three offsets that it could have. */
function spellings(secret: string | Buffer) {
  const bytes = Buffer.from(secret);
  const encoded = [0, 1, 2].flatMap((skip) =>
    (['base64', 'base64url'] as const).map((kind) =>
      bytes.subarray(skip).toString(kind).slice(0, -4)
    )
  );
  return [bytes, bytes.toString('hex'), ...encoded];
}

const foundIn = (haystack: Buffer, secrets: (string | Buffer)[]) =>
  secrets.filter((secret) => spellings(secret).some((spelling) => haystack.includes(spelling)));

test.skipIf(!hasPrograms('dovecot', 'openssl'))(
  'after the whole flow no password is kept anywhere, and the server shows no content, name or issuer',
  async () => {
    const dovecot = await startDovecot();
    onTestFinished(dovecot.stop);
    const mailbox = dovecot.addMailbox();
    const { pdf, expected } = await numberedInvoice(7);
    mailbox.deliver(await composeMail([{ filename: 'stationery-bill.pdf', content: pdf }]));
    const server = await startTestServer();
    trustDovecot(server, dovecot);
    const user = await server.signIn();
    const diary = Buffer.from('Nobody else should read this diary.');
    await uploadFile(user, 'private-diary.txt', diary);

    const phone = await createDevice().signIn(server.url);
    const connectors = createConnectors(phone.account, await setUpVault(phone));
    const target = { id: randomUUID(), slug: 'imap' };
    const mistyped = 'mistyped-secret-9Xw';
    await connectors.connect(target, { ...mailbox.credentials, password: mistyped });
    await server.context.runs.idle();
    await connectors.editCredentials(target, mailbox.credentials);
    await server.context.runs.idle();
    await connectors.accounts.refresh();
    await phone.account.feature(createPapers).refresh();
    expect(await papersOf(user)).toMatchObject([expected]);

    const onServer = Buffer.concat([
      await everyByteUnder(server.dataDir),
      Buffer.from(server.printed.join()),
    ]);
    const onPhone = Buffer.from([...phone.stored, ...phone.secrets].join());
    const passwords = [MASTER_PASSWORD, MAIL_PASSWORD, mistyped];
    const sha256 = createHash('sha256').update(pdf).digest();
    const contents = [diary, pdf.subarray(100, 160), sha256];
    const words = ['private-diary', 'stationery-bill', expected.issuer];
    expect(foundIn(onPhone, passwords)).toEqual([]);
    expect(foundIn(onServer, [...passwords, ...contents, ...words])).toEqual([]);
    // The search does find what is meant to be there.
    expect(foundIn(onServer, [user.email])).toHaveLength(1);
    expect(foundIn(onPhone, [expected.issuer])).toHaveLength(1);
  }
);
