import type { Paper } from '@docvault/protocol';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { DateField, FormScreen, Input } from '~/components/common';
import { PaperLoading } from '~/components/papers/PaperLoading';
import { ReadingNotice } from '~/components/papers/ReadingNotice';
import { TypeField } from '~/components/papers/TypeField';
import { usePaperForm } from '~/hooks/papers/usePaperForm';
import { usePaper } from '~/hooks/papers/usePapers';
import { t } from '~/services/i18n';

// A credit note needs a minus sign, which iOS's decimal pad lacks.
const AMOUNT_KEYS = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const);

function Editor({ paper }: { paper: Paper }): ReactElement {
  const { form, change, errorOf, dirty, save } = usePaperForm(paper);
  return (
    <FormScreen
      title={t('papers.edit.title')}
      dirty={dirty}
      error={save.message}
      submit={{ label: t('common.save'), busy: save.busy, onPress: save.run }}>
      <ReadingNotice paper={paper} />
      <Input
        icon="tag"
        label={t('papers.fields.title')}
        error={errorOf('title')}
        value={form.title}
        onChangeText={(title) => change({ title })}
      />
      <TypeField value={form.type} onChange={(type) => change({ type })} />
      <Input
        icon="organization"
        label={t('papers.fields.issuer')}
        error={errorOf('issuer')}
        autoCapitalize="words"
        value={form.issuer}
        onChangeText={(issuer) => change({ issuer })}
      />
      <View className="flex-row gap-2">
        <View className="flex-[2]">
          <Input
            icon="credit-card"
            label={t('papers.fields.amount')}
            error={errorOf('amount')}
            keyboardType={AMOUNT_KEYS}
            value={form.amount}
            onChangeText={(amount) => change({ amount })}
          />
        </View>
        <View className="flex-1">
          <Input
            label={t('papers.fields.currency')}
            error={errorOf('currency')}
            autoCapitalize="characters"
            autoCorrect={false}
            value={form.currency}
            onChangeText={(currency) => change({ currency })}
          />
        </View>
      </View>
      {(['issuedOn', 'expiresOn'] as const).map((name) => (
        <DateField
          key={name}
          label={t(`papers.fields.${name}`)}
          error={name === 'expiresOn' ? errorOf(name) : undefined}
          value={form[name]}
          onChange={(date) => change({ [name]: date })}
        />
      ))}
    </FormScreen>
  );
}

export default function EditPaperScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { value: paper, ...loading } = usePaper(id);
  return paper ? <Editor paper={paper} /> : <PaperLoading {...loading} />;
}
