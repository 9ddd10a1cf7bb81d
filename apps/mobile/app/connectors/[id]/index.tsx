import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountDetails } from '~/components/connectors/AccountDetails';
import { WithAccount } from '~/components/connectors/Lookup';

export default function ConnectorAccountScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithAccount id={id}>{(account) => <AccountDetails account={account} />}</WithAccount>;
}
