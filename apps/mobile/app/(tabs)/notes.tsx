import type { ReactElement } from 'react';

import { Page, Title } from '~/components/common';
import { t } from '~/services/i18n';

export default function NotesScreen(): ReactElement {
  return (
    <Page>
      <Title title={t('common.areas.notes')} />
    </Page>
  );
}
