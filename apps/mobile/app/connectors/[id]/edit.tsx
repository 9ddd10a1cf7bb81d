import type { ConnectorAccount, ConnectorDef, FieldValues } from '@docvault/protocol';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CredentialForm } from '~/components/connectors/CredentialForm';
import { WithAccount, WithService } from '~/components/connectors/Lookup';
import { VaultGate } from '~/components/vault/VaultGate';
import { useConnectors, usePlainFields } from '~/hooks/connectors/useConnectors';
import { t } from '~/services/i18n';
import { goBack } from '~/utils/navigation';

function EditForm({
  account,
  service,
}: {
  account: ConnectorAccount;
  service: ConnectorDef;
}): ReactElement {
  const connectors = useConnectors();

  async function save(fields: FieldValues): Promise<void> {
    await connectors.editCredentials(account, fields);
    goBack();
  }

  return (
    <CredentialForm
      service={service}
      initial={usePlainFields(account, service)}
      submitLabel={t('connectors.form.save')}
      onSubmit={save}
    />
  );
}

export default function EditCredentialsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithAccount id={id}>
      {(account) => (
        <WithService slug={account.slug}>
          {(service) => (
            <VaultGate reason={t('connectors.form.vaultReason', { name: service.name })}>
              <EditForm account={account} service={service} />
            </VaultGate>
          )}
        </WithService>
      )}
    </WithAccount>
  );
}
