import type { Transaction } from '@docvault/protocol';

import type { SealingKey } from '../../platform/keys/sealingKey';

type Wording = Pick<Transaction, 'label' | 'category'>;

export function sealWording(key: SealingKey, id: string, { label, category }: Wording): Buffer {
  return key.seal('transactions.wording', id, JSON.stringify({ label, category }));
}

export function openWording(key: SealingKey, row: { id: string; wording: Buffer }): Wording {
  return JSON.parse(key.openText('transactions.wording', row.id, row.wording)) as Wording;
}
