import { parseWebsite } from '@docvault/core/passwords';
import type { Draft } from '@docvault/core/vault';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Covered } from './Covered';
import { Generator } from './Generator';
import { SecretInput } from './PasswordInputs';

import { Button, FormScreen, Input, Screen, Sheet, verbatim } from '~/components/common';
import { useDrafts } from '~/hooks/vault/useDrafts';
import { useLoginForm } from '~/hooks/vault/useLoginForm';
import { t } from '~/services/i18n';

const unassisted = { ...verbatim, autoComplete: 'off' } as const;

function LoginFields({ id, draft }: { id?: string; draft?: Draft }): ReactElement {
  const { field, ...form } = useLoginForm(id, draft);
  const [generating, setGenerating] = useState(false);
  const { value: url } = field('url');
  const unopenable = /:/.test(url) && !/^\s*https?:\/{0,2}$/i.test(url) && !parseWebsite(url);

  function takeGenerated(password: string): void {
    field('password').onChangeText(password);
    setGenerating(false);
  }

  return (
    <FormScreen
      title={t(id ? 'vault.form.edit' : 'vault.form.new')}
      dirty={form.dirty}
      onDiscard={form.discard}
      error={form.error}
      submit={{ label: t('common.save'), onPress: form.save, busy: form.busy }}>
      <Input
        {...unassisted}
        autoCapitalize="sentences"
        label={t('vault.fields.name')}
        icon="tag"
        error={form.nameError}
        {...field('name')}
      />
      <Input
        {...unassisted}
        label={t('vault.fields.username')}
        icon="person"
        inputMode="email"
        {...field('username')}
      />
      <View>
        <SecretInput label={t('vault.fields.password')} {...field('password')} />
        <View className="-mb-2 -ml-2 self-start">
          <Button
            variant="text"
            icon="zap"
            label={t('vault.form.generate')}
            onPress={() => setGenerating(true)}
          />
        </View>
      </View>
      <Input
        {...unassisted}
        label={t('vault.fields.url')}
        icon="globe"
        inputMode="url"
        hint={unopenable ? t('vault.form.unopenable') : undefined}
        {...field('url')}
      />
      {/* Notes hold recovery codes and the like, which a keyboard must not learn. */}
      <Input {...unassisted} multiline label={t('vault.fields.notes')} {...field('notes')} />
      <Sheet
        visible={generating}
        onClose={() => setGenerating(false)}
        title={t('vault.generator.title')}>
        <Covered>
          <Generator
            take={{ label: t('vault.generator.use'), icon: 'check', onPress: takeGenerated }}
          />
        </Covered>
      </Sheet>
    </FormScreen>
  );
}

export function LoginEditor({ id }: { id?: string }): ReactElement {
  const drafts = useDrafts();
  if (!drafts) return <Screen>{null}</Screen>;
  return <LoginFields id={id} draft={drafts.find((draft) => draft.id === id)} />;
}
