import { createBankAccounts, openAccounts, totalBalances, type Total } from '@docvault/core/banks';
import { createConnectorAccounts } from '@docvault/core/connectors';
import { createPapers, newInvoices } from '@docvault/core/papers';
import type { Paper } from '@docvault/protocol';
import { useMemo } from 'react';

import { useAccount } from '../account/useAccount';
import { useNow } from '../common/useNow';
import { useResource } from '../common/useResource';

import { driveOf } from '~/services/drive';

interface Home {
  timeOfDay: 'morning' | 'afternoon' | 'evening';
  /** These two are undefined while loading. */
  invoices: Paper[] | undefined;
  banks: { count: number; totals: Total[] } | undefined;
  error: unknown;
  refresh(): Promise<unknown>;
}

function timeOfDay(now: number): Home['timeOfDay'] {
  const hour = new Date(now).getHours();
  if (hour >= 18 || hour < 5) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function useHome(): Home {
  const account = useAccount();
  const papers = useResource(account.feature(createPapers));
  const banks = useResource(account.feature(createBankAccounts));
  const now = useNow();
  return {
    timeOfDay: timeOfDay(now),
    invoices: useMemo(() => papers.value && newInvoices(papers.value, now), [papers.value, now]),
    banks: banks.value && {
      count: openAccounts(banks.value).length,
      totals: totalBalances(banks.value),
    },
    error: papers.error ?? banks.error,
    refresh: () =>
      Promise.allSettled(
        [papers, banks, account.feature(createConnectorAccounts), driveOf(account).listing].map(
          (source) => source.refresh()
        )
      ),
  };
}
