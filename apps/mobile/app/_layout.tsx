import '~/global.css';

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { Providers } from '~/components/shell/Providers';
import { RouteGuard } from '~/components/shell/RouteGuard';
import { presentation, StackLayer } from '~/components/shell/StackLayer';
import { useColors } from '~/hooks/common/useColors';
import { useStartup } from '~/hooks/shell/useStartup';

export default function RootLayout(): ReactElement {
  const ready = useStartup();
  const { page } = useColors();
  return (
    <Providers>
      {ready && (
        <Stack
          screenOptions={{
            headerShown: false,
            presentation,
            contentStyle: { backgroundColor: page },
          }}
          screenLayout={(screen) => (
            <StackLayer>
              <RouteGuard {...screen} />
            </StackLayer>
          )}
        />
      )}
    </Providers>
  );
}
