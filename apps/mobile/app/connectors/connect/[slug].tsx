import { otherWayOf } from '@docvault/core/connectors';
import type { FieldValues } from '@docvault/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CredentialForm } from '~/components/connectors/CredentialForm';
import { WithService } from '~/components/connectors/Lookup';
import { VaultGate } from '~/components/vault/VaultGate';
import { useAccount } from '~/hooks/account/useAccount';
import { useConnectors } from '~/hooks/connectors/useConnectors';
import { t } from '~/services/i18n';

export default function ConnectScreen(): ReactElement {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  const connectors = useConnectors();
  const [id] = useState(useAccount().platform.randomId);

  async function connect(fields: FieldValues): Promise<void> {
    await connectors.connect({ id, slug }, fields);
    router.dismissTo('/connectors');
    router.push(`/connectors/${id}`);
  }

  return (
    <WithService slug={slug}>
      {(service, all) => (
        <VaultGate reason={t('connectors.form.vaultReason', { name: service.name })}>
          <CredentialForm
            service={service}
            otherWay={otherWayOf(service, all)}
            submitLabel={t('connectors.form.connect')}
            onSubmit={connect}
          />
        </VaultGate>
      )}
    </WithService>
  );
}
