import type { ConnectorAccount, Obstacle } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ChallengePrompt } from './ChallengePrompt';
import { RunSteps } from './RunSteps';
import { stateLook } from './looks';

import { Banner, Button } from '~/components/common';
import { useConnectorActions } from '~/hooks/connectors/useConnectorActions';
import { useIsUnusable } from '~/hooks/connectors/useConnectors';
import { t } from '~/services/i18n';

type Remedy = 'edit' | 'run' | 'takeOver' | 'trust';

/** For the obstacles that taking over is not the first answer to. */
const REMEDIES: Partial<Record<Obstacle, Remedy[]>> = {
  otherDomain: ['trust', 'takeOver'],
  needsCode: ['run'],
  notEncrypted: ['run'],
};

/** What went wrong, if anything, and what to do now. */
export function NextStep({ account }: { account: ConnectorAccount }): ReactElement {
  const { id, state, lastError, challenge, progress } = account;
  const { fetchNow, edit } = useConnectorActions(account);
  const unusable = useIsUnusable()(account);

  if (challenge) return <ChallengePrompt challenge={challenge} fetchNow={fetchNow} />;
  if (state === 'disconnected')
    return <Button icon="plug" label={t('connectors.reconnect')} onPress={edit} />;
  const running = state === 'running';
  if (running && progress?.step === 'takenOver')
    return (
      <Button
        icon="browser"
        label={t('connectors.takeOver.resume')}
        onPress={() => router.push(`/connectors/${id}/take-over`)}
      />
    );
  if (running && progress) return <RunSteps progress={progress} />;

  const { step, obstacle, domain = '' } = progress ?? {};
  const cause = obstacle
    ? t(`connectors.obstacles.${obstacle}`, { domain })
    : lastError && t(`connectors.runErrors.${lastError}`);
  const problem = unusable ? t('connectors.unusable.message') : cause;
  const remedies: Record<Remedy, ComponentProps<typeof Button>> = {
    edit: { icon: 'pencil', label: t('connectors.edit'), onPress: edit },
    run: {
      icon: 'sync',
      label: t(running ? 'connectors.running' : 'connectors.runNow'),
      onPress: fetchNow.run,
    },
    takeOver: {
      icon: 'browser',
      label: t('connectors.takeOver.start'),
      onPress: () => fetchNow.run({ takeOver: true }),
    },
    trust: {
      icon: 'shield-check',
      label: t('connectors.trust', { domain }),
      onPress: () => fetchNow.run({ trustDomain: domain }),
    },
  };
  const offered: Remedy[] =
    state === 'loginFailed' || unusable
      ? ['edit']
      : obstacle
        ? (REMEDIES[obstacle] ?? ['takeOver', 'run'])
        : ['run'];
  return (
    <>
      {problem ? (
        <Banner
          tone={unusable ? 'error' : stateLook(account).tone}
          title={step && !unusable ? t(`connectors.stoppedAt.${step}`) : undefined}
          message={problem}
        />
      ) : null}
      <View className="gap-2">
        {offered.map((remedy, index) => (
          <Button
            key={remedy}
            {...remedies[remedy]}
            {...(index === 0 ? { busy: running || fetchNow.busy } : { variant: 'secondary' })}
          />
        ))}
      </View>
    </>
  );
}
