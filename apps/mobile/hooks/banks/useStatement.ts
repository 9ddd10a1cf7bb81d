import {
  createBankAccounts,
  openStatement,
  type OpenStatement,
  type Statement,
} from '@docvault/core/banks';
import { createPapers } from '@docvault/core/papers';
import type { BankAccount, Paper } from '@docvault/protocol';
import { useMemo, useRef } from 'react';

import { useFeature } from '../account/useAccount';
import { useOwnResource, useResource, type ResourceView } from '../common/useResource';

interface StatementView extends ResourceView<Statement> {
  bankAccount: BankAccount | undefined;
  papersById: Map<string | null, Paper>;
  showMore(): void;
}

export function useStatement(id: string): StatementView {
  const opened = useRef<OpenStatement>(undefined);
  const statement = useOwnResource(
    (account) => (opened.current = openStatement(account, id)),
    [id]
  );
  const accounts = useResource(useFeature(createBankAccounts));
  const { value: papers } = useResource(useFeature(createPapers));
  return {
    ...statement,
    bankAccount: accounts.value?.find((each) => each.id === id),
    papersById: useMemo(() => new Map(papers?.map((paper) => [paper.id, paper])), [papers]),
    showMore: () => opened.current?.showMore(),
    async refresh() {
      await Promise.all([statement.refresh(), accounts.refresh()]);
    },
  };
}
