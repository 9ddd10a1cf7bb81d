import type { ReactElement } from 'react';

import { Screen, Title } from '~/components/common';
import { Generator } from '~/components/vault/Generator';
import { VaultGate } from '~/components/vault/VaultGate';
import { useCopy } from '~/hooks/vault/useCopy';
import { t } from '~/services/i18n';

export default function GeneratorScreen(): ReactElement {
  const copy = useCopy();
  return (
    <VaultGate>
      <Screen scroll>
        <Title title={t('vault.generator.title')} />
        <Generator
          take={{ label: t('vault.detail.copyPassword'), icon: 'copy', onPress: copy.password }}
        />
      </Screen>
    </VaultGate>
  );
}
