import { appPasswordsApi, hasCode, limits, SecondFactor } from '@docvault/protocol';
import { useState, type ReactElement } from 'react';

import { SecondFactorInput } from '~/components/auth/SecondFactorInput';
import { Banner, FormScreen, Input } from '~/components/common';
import { Connection } from '~/components/settings/Connection';
import { useAccount } from '~/hooks/account/useAccount';
import { useAction } from '~/hooks/common/useAction';
import { useResource } from '~/hooks/common/useResource';
import { t } from '~/services/i18n';
import { goBack } from '~/utils/navigation';

export default function AppPasswordScreen(): ReactElement {
  const { api, profile } = useAccount();
  const needsCode = useResource(profile).value?.mfaEnabled;
  const [label, setLabel] = useState('');
  const [code, setCode] = useState('');
  const [password, setPassword] = useState<string>();
  const create = useAction(
    async () => {
      const body = {
        label: label.trim() || t('settings.computers.defaultName'),
        code: SecondFactor.safeParse(code).data,
      };
      setPassword((await api.call(appPasswordsApi.create, { body })).password);
    },
    { inline: true }
  );

  if (password)
    return (
      <FormScreen
        title={t('settings.computers.readyTitle')}
        subtitle={t('settings.computers.readySubtitle')}
        submit={{ label: t('settings.computers.done'), onPress: goBack }}>
        <Banner tone="warning" message={t('settings.computers.shownOnce')} />
        <Connection password={password} />
      </FormScreen>
    );

  const aboutCode = needsCode && hasCode(create.error, 'totpRequired', 'invalidTotp');
  return (
    <FormScreen
      dirty={label !== ''}
      title={t('settings.computers.add')}
      subtitle={t('settings.computers.addSubtitle')}
      error={aboutCode ? undefined : create.message}
      submit={{ label: t('settings.computers.make'), onPress: create.run, busy: create.busy }}>
      <Input
        icon="device-desktop"
        label={t('settings.computers.name')}
        placeholder={t('settings.computers.defaultName')}
        maxLength={limits.nameCharacters}
        value={label}
        onChangeText={setLabel}
      />
      {needsCode && (
        <SecondFactorInput
          value={code}
          onChangeText={setCode}
          error={aboutCode ? create.message : undefined}
        />
      )}
    </FormScreen>
  );
}
