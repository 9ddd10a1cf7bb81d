import { createPapers, openPayments } from '@docvault/core/papers';
import type { Paper, Payments } from '@docvault/protocol';

import { useFeature } from '../account/useAccount';
import { useAction, type Action } from '../common/useAction';
import { useOwnResource, type ResourceView } from '../common/useResource';

import { t } from '~/services/i18n';
import { toast } from '~/services/toast';

export interface PaymentsView extends ResourceView<Payments> {
  /** With null, it unlinks. */
  link: Action<[transactionId: string | null]>;
}

export function usePayments({ id, transactionId }: Paper): PaymentsView {
  const papers = useFeature(createPapers);
  const { value, ...payments } = useOwnResource((account) => openPayments(account, id), [id]);
  const link = useAction(async (transactionId: string | null) => {
    await papers.update(id, { transactionId });
    toast.success(t(transactionId ? 'papers.payment.linked' : 'papers.payment.unlinked'));
    await payments.refresh();
  });
  const isCurrent = (value?.linked?.id ?? null) === transactionId;
  return { ...payments, value: isCurrent ? value : undefined, link };
}
