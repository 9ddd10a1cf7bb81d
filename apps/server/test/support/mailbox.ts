import { connectService, fetchedPapers, trustDovecot } from './connectors';
import { composeMail, type Dovecot } from './dovecot';
import { numberedInvoice } from './pdfs';
import { startTestServer } from './server';

export const attached = async (number: number, fields: object = {}) => ({
  filename: `invoice-${number}.pdf`,
  content: (await numberedInvoice(number)).pdf,
  ...fields,
});

export const invoiceMail = async (number: number, fields: object = {}) =>
  composeMail([await attached(number, fields)]);

/** A new server, whose user has connected a new mailbox. */
export async function connectMailbox(dovecot: Dovecot, options = {}, { trusted = true } = {}) {
  const server = await startTestServer();
  if (trusted) trustDovecot(server, dovecot);
  const user = await server.signIn();
  const mailbox = dovecot.addMailbox(options);
  const account = await connectService(server, user, 'imap', mailbox.credentials);
  const names = async () =>
    (await fetchedPapers(server, user)).map(({ originalName }) => originalName).sort();
  return { server, user, mailbox, account, names };
}
