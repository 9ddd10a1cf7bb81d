import { Currency, Issuer, type Paper, type PaperFields } from '@docvault/protocol';

import { parseAmount } from './typedAmount';

/** A paper's fields as they stand in a form. */
export interface PaperForm extends Pick<Paper, 'type' | 'currency' | 'issuedOn' | 'expiresOn'> {
  issuer: string;
  amount: string;
}

export type FormFault = 'issuer' | 'amount' | 'currency' | 'expiresOn';

/** The fields that differ from the paper's, so that another device's edit of the others stands. */
export function readForm(
  paper: Paper,
  form: PaperForm
): { changes: PaperFields; faults: FormFault[] } {
  const { type, issuedOn, expiresOn } = form;
  const issuer = Issuer.safeParse(form.issuer).data;
  const amountCents = form.amount.trim() ? parseAmount(form.amount) : null;
  const currency = Currency.safeParse(form.currency).data;
  const faults: FormFault[] = [];
  if (issuer === undefined) faults.push('issuer');
  if (amountCents === undefined) faults.push('amount');
  if (currency === undefined) faults.push('currency');
  if (issuedOn && expiresOn && expiresOn < issuedOn) faults.push('expiresOn');

  const fields = { type, issuer: issuer || null, amountCents, currency, issuedOn, expiresOn };
  const changed = Object.entries(fields).filter(
    ([name, value]) => value !== paper[name as keyof Paper]
  );
  return { changes: Object.fromEntries(changed), faults };
}
