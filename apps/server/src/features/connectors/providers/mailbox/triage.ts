import type {
  FetchMessageObject,
  FetchQueryObject,
  MessageStructureObject,
  SearchObject,
} from 'imapflow';

import { fold } from '../../../../reading/basics/text';
import { worthOpening, type Part } from '../../../../reading/mail/parts';
import { announcesNoReceipt, BILL_IS_READY, speaksOfTrade } from '../../../../reading/mail/wording';

/** All that is fetched of every mail. */
export const OUTLINE: FetchQueryObject = {
  uid: true,
  size: true,
  envelope: true,
  bodyStructure: true,
  labels: true,
  headers: ['list-unsubscribe'],
};

/** Has the server find the receipts whose subject does not give them away. */
export const MENTIONS_A_SUM: SearchObject = {
  or: ['total', 'receipt', 'amount', 'montant'].map((body) => ({ body })),
};

const LONGEST_SUBJECT = 300;

const subjectOf = ({ envelope }: FetchMessageObject): string =>
  fold(envelope?.subject?.slice(0, LONGEST_SUBJECT) ?? '');

function partsOf(node: MessageStructureObject): Part[] {
  const { type, size = 0, id, disposition, childNodes = [] } = node;
  if (type.startsWith('multipart/')) return childNodes.flatMap(partsOf);
  const name = node.dispositionParameters?.filename ?? node.parameters?.name ?? '';
  const decoded = node.encoding === 'base64' ? (size * 3) / 4 : size;
  return [{ type, name, size: decoded, embedded: Boolean(id) && disposition !== 'attachment' }];
}

const hasEnclosure = (mail: FetchMessageObject): boolean =>
  worthOpening(mail.bodyStructure ? partsOf(mail.bodyStructure) : [], subjectOf(mail)).length > 0;

/** Whether a mail may hold a paper, going by its outline. `unsure` is for its body to settle. */
export function triage(mail: FetchMessageObject): 'likely' | 'unsure' | 'unlikely' {
  const { labels, envelope, headers } = mail;
  if (!labels?.has('\\Inbox') && (labels?.has('\\Sent') || labels?.has('\\Draft')))
    return 'unlikely';
  if (hasEnclosure(mail)) return 'likely';
  const subject = subjectOf(mail);
  if (announcesNoReceipt(subject)) return 'unlikely';
  const [mailbox = ''] = envelope?.from?.[0]?.address?.toLowerCase().split('@') ?? [];
  if (speaksOfTrade(`${subject} ${mailbox}`)) return 'likely';
  const isBulk = Boolean(headers?.toString().trim());
  return isBulk ? 'unlikely' : 'unsure';
}

/** The sender of a mail that says that a bill waits on its site, without attaching it. */
export function billerOf(mail: FetchMessageObject): string | undefined {
  return BILL_IS_READY.test(subjectOf(mail)) && !hasEnclosure(mail)
    ? mail.envelope?.from?.[0]?.address
    : undefined;
}
