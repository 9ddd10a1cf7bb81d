import type { ReactElement } from 'react';

import { RoundButton } from '~/components/common';
import type { Selection } from '~/hooks/selection/useSelection';
import { t } from '~/services/i18n';

/** Starts a selection for those who cannot hold a press, or do not know of it. */
export function SelectButton<Item>({ selection }: { selection: Selection<Item> }): ReactElement {
  return (
    <RoundButton
      icon="check-circle"
      variant="grey"
      label={t('selection.start')}
      disabled={selection.active}
      onPress={selection.start}
    />
  );
}
