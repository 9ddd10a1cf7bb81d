import { typingBetween } from '@docvault/core/connectors';
import type { SiteInput, SiteScreen } from '@docvault/protocol';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Input, RoundButton, Text, verbatim } from '~/components/common';
import { t } from '~/services/i18n';

interface Props {
  screen: SiteScreen;
  onInput(input: SiteInput): void;
}

/** The host is never cut short: its end is what tells a site from its imitation. */
export function AddressBar({ screen: { address, trusted }, onInput }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-1 rounded-card bg-card">
      <RoundButton
        icon="chevron-left"
        label={t('connectors.takeOver.back')}
        onPress={() => onInput({ kind: 'back' })}
      />
      <Icon name={trusted ? 'lock' : 'alert'} size={16} color={trusted ? 'muted' : 'warningText'} />
      <View className="ml-1 flex-1 py-1" aria-live="polite">
        <Text variant="label">{new URL(address).host}</Text>
        {!trusted && (
          <Text variant="small" tone="warning">
            {t('connectors.takeOver.elsewhere')}
          </Text>
        )}
      </View>
      <RoundButton
        icon="key"
        label={t('connectors.takeOver.fill')}
        onPress={() => onInput({ kind: 'fill' })}
      />
    </View>
  );
}

/** A picture cannot raise a phone's keyboard, so this field passes each key on. */
export function TypingField({ screen: { focus }, onInput }: Props): ReactElement {
  const [text, setText] = useState('');

  function change(next: string): void {
    onInput(typingBetween(text, next));
    setText(next);
  }

  return (
    <Input
      autoFocus
      {...verbatim}
      autoComplete="off"
      label={t('connectors.takeOver.type')}
      secret={focus === 'password'}
      enterKeyHint="go"
      maxLength={256}
      value={text}
      onChangeText={change}
      // What the site's field held before can be erased too.
      onKeyPress={({ nativeEvent: { key } }) => {
        if (key === 'Backspace' && text === '') onInput({ kind: 'type', erase: 1, text: '' });
      }}
      onSubmitEditing={() => onInput({ kind: 'enter' })}
    />
  );
}
