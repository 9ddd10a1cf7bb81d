import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Comparison } from '~/components/vault/Comparison';
import { VaultGate } from '~/components/vault/VaultGate';

export default function CompareScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <VaultGate>
      <Comparison id={id} />
    </VaultGate>
  );
}
