import { defaultRecipe, generatedLength, type CharacterClass } from '@docvault/core/passwords';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PasswordText } from './PasswordText';

import { Button, Chips, RoundButton, Text, Toggle, type IconName } from '~/components/common';
import { useGenerator } from '~/hooks/vault/useGenerator';
import { t } from '~/services/i18n';

const usualLengths = [12, 20, 32, 64].map((value) => ({ value, label: String(value) }));

interface GeneratorProps {
  take: { label: string; icon: IconName; onPress(password: string): unknown };
}

export function Generator({ take }: GeneratorProps): ReactElement {
  const { password, recipe, draw } = useGenerator();
  const { length, classes } = recipe;
  const include = (name: CharacterClass, on: boolean): void =>
    draw({ classes: on ? [...classes, name] : classes.filter((other) => other !== name) });
  return (
    <View className="gap-3">
      <View className="min-h-[92px] flex-row items-center gap-2 rounded-card bg-card py-3 pl-4 pr-1">
        <View className="flex-1">
          <PasswordText password={password} size={20} />
        </View>
        <RoundButton icon="sync" label={t('vault.generator.again')} onPress={() => draw()} />
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="strong" accessibilityLiveRegion="polite" className="flex-1">
          {t('vault.generator.length', { length })}
        </Text>
        <RoundButton
          variant="grey"
          icon="dash"
          label={t('vault.generator.shorter')}
          disabled={length <= generatedLength.min}
          onPress={() => draw({ length: length - 1 })}
        />
        <RoundButton
          variant="grey"
          icon="plus"
          label={t('vault.generator.longer')}
          disabled={length >= generatedLength.max}
          onPress={() => draw({ length: length + 1 })}
        />
      </View>
      <Chips
        wrap
        options={usualLengths}
        value={length}
        onChange={(next) => draw({ length: next })}
      />
      <View>
        {defaultRecipe.classes.map((name) => (
          <View
            key={name}
            className="min-h-12 flex-row items-center gap-2 border-b border-hairline">
            <Text className="flex-1">{t(`vault.generator.${name}`)}</Text>
            <Toggle
              label={t(`vault.generator.${name}`)}
              value={classes.includes(name)}
              disabled={classes.length === 1 && classes.includes(name)}
              onChange={(on) => include(name, on)}
            />
          </View>
        ))}
      </View>
      <View className="mt-2">
        <Button {...take} onPress={() => take.onPress(password)} />
      </View>
    </View>
  );
}
