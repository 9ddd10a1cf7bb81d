import type { ConnectorAccount } from '@docvault/protocol';
import type { ReactElement } from 'react';

import { ChallengePrompt } from './ChallengePrompt';
import { stateLook } from './looks';

import { Banner, Button } from '~/components/common';
import { useConnectorActions } from '~/hooks/connectors/useConnectorActions';
import { useIsUnusable } from '~/hooks/connectors/useConnectors';
import { t } from '~/services/i18n';

/** What went wrong, if anything, and the one thing to do now. */
export function NextStep({ account }: { account: ConnectorAccount }): ReactElement {
  const { state, lastError, challenge } = account;
  const { fetchNow, edit } = useConnectorActions(account);
  const unusable = useIsUnusable()(account);

  if (challenge) return <ChallengePrompt challenge={challenge} fetchNow={fetchNow} />;
  if (state === 'disconnected')
    return <Button icon="plug" label={t('connectors.reconnect')} onPress={edit} />;
  const problem = unusable
    ? t('connectors.unusable.message')
    : lastError && t(`connectors.runErrors.${lastError}`);
  const running = state === 'running';
  return (
    <>
      {problem ? (
        <Banner tone={unusable ? 'error' : stateLook(account).tone} message={problem} />
      ) : null}
      {state === 'loginFailed' || unusable ? (
        <Button icon="pencil" label={t('connectors.edit')} onPress={edit} />
      ) : (
        <Button
          icon="sync"
          label={t(running ? 'connectors.running' : 'connectors.runNow')}
          busy={running || fetchNow.busy}
          onPress={fetchNow.run}
        />
      )}
    </>
  );
}
