import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { OpenSheet, type OpenSheetProps } from './OpenSheet';

interface SheetProps extends OpenSheetProps {
  visible: boolean;
}

export function Sheet({ visible, ...sheet }: SheetProps): ReactElement | null {
  return visible ? (
    <Portal>
      <OpenSheet {...sheet} />
    </Portal>
  ) : null;
}
