import '~/global.css';

import type { ReactElement } from 'react';

import { Providers } from '~/components/shell/Providers';
import { RootStack } from '~/components/shell/RootStack';
import { useStartup } from '~/hooks/shell/useStartup';

export default function RootLayout(): ReactElement {
  const ready = useStartup();
  return <Providers>{ready && <RootStack />}</Providers>;
}
