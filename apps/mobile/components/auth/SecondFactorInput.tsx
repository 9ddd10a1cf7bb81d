import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Input, verbatim } from '~/components/common';
import { t } from '~/services/i18n';

export const oneTimeCode = { inputMode: 'numeric', autoComplete: 'one-time-code' } as const;

/** An authenticator's code takes the number pad; a recovery code needs letters too. */
export function SecondFactorInput(
  props: Omit<ComponentProps<typeof Input>, 'label'>
): ReactElement {
  const [recovery, setRecovery] = useState(false);
  return (
    <View className="gap-1">
      <Input
        key={String(recovery)}
        icon="shield-lock"
        label={t(recovery ? 'auth.totp.recoveryLabel' : 'auth.totp.label')}
        selectTextOnFocus
        {...(recovery ? verbatim : oneTimeCode)}
        {...props}
      />
      <View className="-ml-3 self-start">
        <Button
          variant="text"
          label={t(recovery ? 'auth.totp.useApp' : 'auth.totp.useRecovery')}
          onPress={() => setRecovery(!recovery)}
        />
      </View>
    </View>
  );
}
