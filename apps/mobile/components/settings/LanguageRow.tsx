import type { ReactElement } from 'react';

import { SettingsRow } from '~/components/common';
import { t } from '~/services/i18n';
import { showMenu } from '~/stores/overlays';
import { savePreferences, usePreferences } from '~/stores/preferences';

const LANGUAGES = ['system', 'en', 'fr'] as const;

export function LanguageRow(): ReactElement {
  const chosen = usePreferences(({ language }) => language);
  const title = t('settings.language.title');
  const actions = LANGUAGES.map((language) => ({
    label: t(`settings.language.${language}`),
    selected: language === chosen,
    onPress: () => savePreferences({ language }),
  }));
  return (
    <SettingsRow
      icon="globe"
      title={title}
      subtitle={t(`settings.language.${chosen}`)}
      onPress={() => showMenu({ title, actions })}
    />
  );
}
