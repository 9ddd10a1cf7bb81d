import { expiryOf } from '@docvault/core/papers';
import type { Paper } from '@docvault/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '~/components/common';
import { t } from '~/services/i18n';
import { formatDate } from '~/utils/format';
import { today } from '~/utils/paperLooks';

export function ExpiryBadge({ paper }: { paper: Pick<Paper, 'expiresOn'> }): ReactElement | null {
  const expiry = expiryOf(paper, today());
  if (!expiry || !paper.expiresOn) return null;
  return (
    <View className="mt-1 flex-row">
      <Badge
        tone={expiry === 'soon' ? 'warning' : 'error'}
        icon={expiry === 'soon' ? 'clock' : 'alert'}
        label={t(`papers.expiry.${expiry}`, { date: formatDate(paper.expiresOn) })}
      />
    </View>
  );
}
