import { startTransition, useState, type ReactElement } from 'react';

import { SearchField } from '~/components/common';
import { t } from '~/services/i18n';

/** It holds its own text, so that a letter shows without waiting for the results to be drawn. */
export function QueryField({ onWords }: { onWords(words: string): void }): ReactElement {
  const [text, setText] = useState('');
  function change(typed: string): void {
    setText(typed);
    startTransition(() => onWords(typed.trim()));
  }
  return <SearchField autoFocus label={t('search.field')} value={text} onChangeText={change} />;
}
