import { takeOverApi, type ConnectorAccount } from '@docvault/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Page, RoundButton, Screen } from '~/components/common';
import { WithAccount } from '~/components/connectors/Lookup';
import { RunSteps } from '~/components/connectors/RunSteps';
import { TakeOver } from '~/components/connectors/TakeOver';
import { useAccount } from '~/hooks/account/useAccount';
import { useAction } from '~/hooks/common/useAction';
import { t } from '~/services/i18n';

function Site({
  account: { id, name, state, progress },
}: {
  account: ConnectorAccount;
}): ReactElement {
  const { api } = useAccount();
  const cancel = useAction(() =>
    api.call(takeOverApi.act, { params: { id }, body: { kind: 'cancel' } })
  );
  const isOver =
    state !== 'running' || progress?.step === 'looking' || progress?.step === 'fetching';
  const isShown = !isOver && progress?.step === 'takenOver';
  useEffect(() => {
    if (isOver) router.dismissTo(`/connectors/${id}`);
  }, [id, isOver]);
  return (
    <Screen
      title={name}
      actions={
        isShown && (
          <RoundButton icon="x" label={t('connectors.takeOver.cancel')} onPress={cancel.run} />
        )
      }>
      {isShown ? (
        <TakeOver accountId={id} />
      ) : (
        <Page>
          <RunSteps progress={progress ?? { step: 'opening' }} />
        </Page>
      )}
    </Screen>
  );
}

export default function TakeOverScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithAccount id={id}>{(account) => <Site account={account} />}</WithAccount>;
}
