import type { ReactElement } from 'react';

import { LoginList } from '~/components/vault/LoginList';
import { VaultGate } from '~/components/vault/VaultGate';

export default function PassScreen(): ReactElement {
  return (
    <VaultGate inTab>
      <LoginList />
    </VaultGate>
  );
}
