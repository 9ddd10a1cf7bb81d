import { createStrengthMeter, strengths, type Strength } from '@docvault/core/passwords';
import { MIN_PASSWORD_CHARACTERS } from '@docvault/core/vault';
import { useDeferredValue, useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Input, Text } from '~/components/common';
import type { Tone } from '~/constants/theme';
import { useAccount } from '~/hooks/account/useAccount';
import { useColors } from '~/hooks/common/useColors';
import type { PasswordForm } from '~/hooks/vault/usePasswordForm';
import { t } from '~/services/i18n';

/** Asks the system's and the browser's own password managers to keep out. */
export function SecretInput(props: ComponentProps<typeof Input>): ReactElement {
  return <Input secret icon="key" autoComplete="off" importantForAutofill="no" {...props} />;
}

const strengthTones: Record<Strength, Tone> = {
  veryWeak: 'error',
  weak: 'error',
  fair: 'warning',
  good: 'success',
  strong: 'success',
};

function StrengthMeter({ password }: { password: string }): ReactElement {
  const { email } = useAccount();
  const colors = useColors();
  const [meter] = useState(createStrengthMeter);
  const judged = useDeferredValue(password);
  const strength = useMemo(() => judged && meter.rate(judged, email), [meter, judged, email]);
  const lit = strength ? strengths.indexOf(strength) + 1 : 0;
  const tone = strength ? strengthTones[strength] : 'neutral';
  return (
    <View className="-mt-2 gap-1.5">
      <View className="flex-row gap-1">
        {strengths.map((level, place) => (
          <View
            key={level}
            className="h-1.5 flex-1 rounded-full"
            style={{ backgroundColor: colors[place < lit ? tone : 'hairline'] }}
          />
        ))}
      </View>
      <Text accessibilityLiveRegion="polite" variant="small" tone={strength ? tone : 'muted'}>
        {strength
          ? t(`vault.strength.${strength}`)
          : t('vault.master.advice', { minimum: MIN_PASSWORD_CHARACTERS })}
      </Text>
    </View>
  );
}

export function NewPasswordInputs({
  form,
  label,
}: {
  form: PasswordForm;
  label: string;
}): ReactElement {
  const next = form.field('next');
  return (
    <>
      <SecretInput label={label} {...next} />
      <StrengthMeter password={next.value} />
      <SecretInput label={t('vault.master.repeat')} {...form.field('repeated')} />
      <Banner
        tone="warning"
        title={t('vault.master.warningTitle')}
        message={t('vault.master.warning')}
      />
    </>
  );
}
