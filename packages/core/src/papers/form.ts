import { Currency, Issuer, PaperTitle, type Paper, type PaperFields } from '@docvault/protocol';

import { parseAmount } from './typedAmount';

/** A paper's fields as they stand in a form. */
export interface PaperForm extends Pick<Paper, 'type' | 'currency' | 'issuedOn' | 'expiresOn'> {
  title: string;
  issuer: string;
  amount: string;
}

export type FormFault = 'title' | 'issuer' | 'amount' | 'currency' | 'expiresOn';

/** The fields that differ from the paper's, so that another device's edit of the others stands. */
export function readForm(
  paper: Paper,
  form: PaperForm
): { changes: PaperFields; faults: FormFault[] } {
  const { type, issuedOn, expiresOn } = form;
  const title = PaperTitle.safeParse(form.title).data;
  const issuer = Issuer.safeParse(form.issuer).data;
  const amountCents = form.amount.trim() ? parseAmount(form.amount) : null;
  const currency = Currency.safeParse(form.currency).data;
  const faults: FormFault[] = [];
  if (title === undefined) faults.push('title');
  if (issuer === undefined) faults.push('issuer');
  if (amountCents === undefined) faults.push('amount');
  if (currency === undefined) faults.push('currency');
  if (issuedOn && expiresOn && expiresOn < issuedOn) faults.push('expiresOn');

  const texts = { title: title || null, issuer: issuer || null };
  const fields = { type, ...texts, amountCents, currency, issuedOn, expiresOn };
  const changed = Object.entries(fields).filter(
    ([name, value]) => value !== paper[name as keyof Paper]
  );
  return { changes: Object.fromEntries(changed), faults };
}
