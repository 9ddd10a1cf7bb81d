import type { ReactElement } from 'react';

import { EmptyState, ErrorState, Screen, Skeleton } from '~/components/common';
import { RecoveryCodes } from '~/components/settings/RecoveryCodes';
import { ManageStep, ScanStep } from '~/components/settings/TwoFactorSteps';
import { useAccount } from '~/hooks/account/useAccount';
import { useTwoFactor } from '~/hooks/account/useTwoFactor';
import { useResource } from '~/hooks/common/useResource';
import { t } from '~/services/i18n';

export default function TwoFactorScreen(): ReactElement {
  const { value: user, error, refresh } = useResource(useAccount().profile);
  const { enrolment, recoveryCodes, forgetCodes, start, turnOn, renewCodes, turnOff } =
    useTwoFactor();
  if (recoveryCodes) return <RecoveryCodes codes={recoveryCodes} onDone={forgetCodes} />;
  if (enrolment) return <ScanStep enrolment={enrolment} turnOn={turnOn} />;
  if (user?.mfaEnabled) return <ManageStep renewCodes={renewCodes} turnOff={turnOff} />;
  const waiting = error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton rows={2} />;
  return (
    <Screen scroll title={t('settings.twoFactor.title')}>
      {user ? (
        <EmptyState
          icon="shield-lock"
          title={t('settings.twoFactor.offTitle')}
          message={t('settings.twoFactor.offMessage')}
          action={{ label: t('settings.twoFactor.start'), onPress: start.run, busy: start.busy }}
        />
      ) : (
        waiting
      )}
    </Screen>
  );
}
