import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LoginEditor } from '~/components/vault/LoginEditor';
import { VaultGate } from '~/components/vault/VaultGate';

export default function EditLoginScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <VaultGate>
      <LoginEditor id={id} />
    </VaultGate>
  );
}
