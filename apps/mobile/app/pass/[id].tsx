import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LoginDetail } from '~/components/vault/LoginDetail';
import { VaultGate } from '~/components/vault/VaultGate';

export default function LoginScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <VaultGate>
      <LoginDetail id={id} />
    </VaultGate>
  );
}
